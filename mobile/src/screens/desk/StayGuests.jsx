import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Icon,
  Inline,
  Row,
  RowGroup,
  SectionHeading,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { NeedsSummary } from '../../components/dietary/NeedsSummary';
import { colors, radii, sizes, spacing } from '../../theme';

function StayGuest({ stay, guest }) {
  const { t } = useTranslation();
  const facts = [
    guest === stay.guests[0] && t('identity.stay.lead'),
    guest.isChild ? t('identity.party.child') : !guest.maySignIn && t('identity.stay.noSignIn'),
    guest.email,
    guest.phone,
  ];

  return (
    <Stack gap="sm">
      <Row
        icon={guest.isChild ? 'account-child-outline' : 'account-outline'}
        title={guest.name}
        subtitle={facts.filter(Boolean).join(' · ')}
        onPress={() => router.push(`/staff/desk/${stay.id}/guest?guestId=${guest.id}`)}
      />
      <Touchable onPress={() => router.push(`/staff/needs/${guest.id}`)} style={styles.needs}>
        <Inline>
          <Stack gap="xs" grow>
            <Text variant="smallStrong">{t('identity.stay.needs')}</Text>
            <NeedsSummary person={guest} />
          </Stack>
          <Icon name="pencil-outline" size={16} color="muted" />
        </Inline>
      </Touchable>
    </Stack>
  );
}

export function StayGuests({ stay }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('identity.stay.guests')} />
      <RowGroup>
        {stay.guests.map((guest) => (
          <StayGuest key={guest.id} stay={stay} guest={guest} />
        ))}
        <Button
          variant="link"
          icon="plus"
          label={t('identity.stay.addGuest')}
          onPress={() => router.push(`/staff/desk/${stay.id}/guest`)}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  needs: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.ground,
  },
});
