import { hasStarted, placesLeft } from '@concierge/rules/bookings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Grid, SectionHeading, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { colors, radii, spacing } from '../../theme';
import { CalendarCard } from './CalendarCard';

/** A lane for each `resource` or member of `staff`, the busy ones first. */
function lanesOf({ bookings, freeSlots }, by, now) {
  const free = freeSlots.filter((slot) => !hasStarted(slot, now));
  const idOf = (record) => record[`${by}Id`];
  const names = new Map([...bookings, ...free].map((each) => [idOf(each), each[`${by}Name`]]));
  return [...names].map(([id, name]) => ({
    id,
    name,
    bookings: bookings.filter((booking) => idOf(booking) === id),
    freeSlots: free.filter((slot) => idOf(slot) === id),
  }));
}

function FreeTimes({ slots }) {
  const { t } = useTranslation();
  const format = useFormat();
  const describe = (slot) =>
    slot.booked > 0
      ? `${format.time(slot.start)} (${t('bookings.left', { left: placesLeft(slot) })})`
      : format.time(slot.start);

  return (
    <View style={styles.free}>
      <Text variant="small">
        {t('bookings.calendar.free', { times: [...new Set(slots.map(describe))].join(', ') })}
      </Text>
    </View>
  );
}

function Lane({ name, bookings, freeSlots = [], ...cardProps }) {
  const { t } = useTranslation();
  const title = name ?? t('bookings.calendar.unassigned');

  return (
    <Stack gap="sm" role="group" aria-label={title}>
      <SectionHeading title={title} />
      {bookings.map((booking) => (
        <CalendarCard key={booking.id} booking={booking} {...cardProps} />
      ))}
      {freeSlots.length > 0 && <FreeTimes slots={freeSlots} />}
    </Stack>
  );
}

export function CalendarLanes({ day, by, onMove }) {
  const { t } = useTranslation();
  const lanes = lanesOf(day, by, useNow());
  const otherDaysRequests = day.requests.filter(
    ({ id }) => !day.bookings.some((each) => each.id === id),
  );

  return (
    <>
      <Grid narrowest={280} gap={spacing.lg}>
        {otherDaysRequests.length > 0 && (
          <Lane
            name={t('bookings.calendar.toConfirm')}
            bookings={otherDaysRequests}
            showDay
            onMove={onMove}
          />
        )}
        {lanes.map(({ id, ...lane }) => (
          <Lane key={id} by={by} onMove={onMove} {...lane} />
        ))}
      </Grid>
      {lanes.length === 0 && (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('bookings.calendar.empty')}
          message={t('bookings.calendar.emptyHint')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  free: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
});
