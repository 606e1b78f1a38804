import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card, Icon, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { router } from '../../navigation';
import { usePerson } from '../../stores/session';
import { spacing } from '../../theme';
import { BookingStatus } from './BookingStatus';
import { ResourcePicture } from './ResourcePicture';
import { useUpcomingAndPast } from './useUpcomingAndPast';
import { companyOf, joined } from './words';

export function UpcomingStrip() {
  const { t } = useTranslation();
  const format = useFormat();
  const readerId = usePerson()?.id;
  const { upcoming } = useUpcomingAndPast();
  if (upcoming.length === 0) return null;

  const cards = upcoming.map(({ id, resourceName, start, status, ...booking }) => (
    <Card
      key={id}
      onPress={() => router.navigate('/bookings')}
      style={[styles.card, upcoming.length > 1 && styles.oneOfSeveral]}
    >
      <ResourcePicture of={booking} size={56} />
      <Stack gap="xxs" grow>
        <Text variant="strong" numberOfLines={2}>
          {resourceName}
        </Text>
        <Text variant="small">
          {joined(format.relativeTime(start), companyOf(t, booking, readerId))}
        </Text>
        {status === 'requested' && <BookingStatus status={status} />}
      </Stack>
      <Icon name="chevron-right" size={20} color="muted" />
    </Card>
  ));

  if (upcoming.length === 1) return cards;
  return (
    <ScrollView
      horizontal
      aria-label={t('bookings.comingUp')}
      role="group"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.strip}
    >
      {cards}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The margins let the strip reach the screen's edges, and leave room for the cards' shadows.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.xl, marginBottom: -spacing.lg },
  strip: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  oneOfSeveral: { width: 300 },
});
