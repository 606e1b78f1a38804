import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Inline, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { router } from '../../navigation';
import { spacing } from '../../theme';
import { guestLabel } from '../../utils/guestLabel';
import { StandingBadge } from './StandingBadge';
import { datesOf } from './stayViews';

export function StayRow({ stay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const villa = t('common.villa', { number: stay.villaNumber });

  return (
    <Card onPress={() => router.push(`/staff/desk/${stay.id}`)} style={styles.card}>
      <Stack gap="xxs">
        <Inline spread wrap>
          <Text variant="eyebrow">{villa}</Text>
          <StandingBadge stay={stay} />
        </Inline>
        <Text variant="heading">{guestLabel(t, stay.guests[0] ?? stay)}</Text>
        <Text variant="small">
          {datesOf(stay, format)} · {t('stays.guestCount', { count: stay.guests.length })}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: spacing.md },
});
