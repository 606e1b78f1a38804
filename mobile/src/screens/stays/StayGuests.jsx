import { NEEDS_KEEPERS } from '@concierge/rules/dietary/needs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, RowGroup, SectionHeading, Stack, Text, Touchable } from '../../components';
import { NeedsSummary } from '../../components/dietary/NeedsSummary';
import { router } from '../../navigation';
import { usePerson } from '../../stores/session';
import { colors, radii, sizes, spacing } from '../../theme';
import { guestLabel } from '../../utils/guestLabel';
import { languageName } from '../../utils/languageName';
import { BadgedRow } from '../dietary/BadgedRow';

/** An admin from another department reads these, but can't change them. */
function Needs({ guest }) {
  const { t } = useTranslation();
  const mayEdit = NEEDS_KEEPERS.includes(usePerson().department);
  const summary = (
    <Stack gap="xs" grow>
      <Text variant="smallStrong">{t('dietary.title')}</Text>
      <NeedsSummary person={guest} />
    </Stack>
  );
  if (!mayEdit) return <View style={styles.needs}>{summary}</View>;

  return (
    <Touchable onPress={() => router.push(`/staff/needs/${guest.id}`)} style={styles.needs}>
      {summary}
      <Icon name="pencil-outline" size={16} color="muted" />
    </Touchable>
  );
}

function StayGuest({ stay, guest }) {
  const { t } = useTranslation();
  const standing = [
    guest === stay.guests[0] && t('stays.stay.lead'),
    guest.isChild ? t('stays.party.child') : !guest.maySignIn && t('stays.stay.noSignIn'),
    languageName(t, guest.language),
  ];
  const facts = [
    standing.filter(Boolean).join(' · '),
    guest.email,
    !guest.mayUseEmail && t('stays.stay.noEmailSignIn'),
    guest.phone,
  ].filter(Boolean);

  return (
    <Stack gap="sm">
      <BadgedRow
        title={guestLabel(t, guest)}
        onPress={() => router.push(`/staff/desk/${stay.id}/guest?guestId=${guest.id}`)}
      >
        {facts.map((fact) => (
          <Text key={fact} variant="small" numberOfLines={1}>
            {fact}
          </Text>
        ))}
      </BadgedRow>
      <Needs guest={guest} />
    </Stack>
  );
}

export function StayGuests({ stay }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('stays.stay.guests')} />
      <RowGroup>
        {stay.guests.map((guest) => (
          <StayGuest key={guest.id} stay={stay} guest={guest} />
        ))}
        <Button
          variant="link"
          icon="plus"
          label={t('stays.stay.addGuest')}
          onPress={() => router.push(`/staff/desk/${stay.id}/guest`)}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  needs: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.ground,
  },
});
