import { hasStarted } from '@concierge/rules/bookings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendarDay } from '../../api/bookings';
import {
  ChipRow,
  EmptyState,
  Inline,
  QueryState,
  SectionHeading,
  Stack,
  StaffScreen,
  Text,
} from '../../components';
import { DayPicker } from '../../components/DayPicker';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { useNow } from '../../hooks/useNow';
import { usePerson } from '../../stores/session';
import { spacing } from '../../theme';
import { InboxButton } from '../inbox/InboxButton';
import { CalendarCard } from './CalendarCard';
import { MoveSheet } from './MoveSheet';

const NARROWEST_LANE = 300;

/** A lane for each resource or member of staff, the busy ones first. */
function lanesOf({ bookings, freeSlots }, by, now) {
  const free = freeSlots.filter((slot) => !hasStarted(slot, now));
  const names = new Set([...bookings, ...free].map((record) => record[by]));
  return [...names].map((name) => ({
    name,
    bookings: bookings.filter((booking) => booking[by] === name),
    freeStarts: [...new Set(free.filter((slot) => slot[by] === name).map(({ start }) => start))],
  }));
}

function Lane({ title, bookings, freeStarts = [], ...cardProps }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width } = useLayout();
  const perRow = Math.max(1, Math.floor((width - spacing.xl) / NARROWEST_LANE));

  return (
    <Stack gap="sm" style={[styles.lane, { width: `${100 / perRow}%` }]}>
      <SectionHeading title={title} />
      {bookings.map((booking) => (
        <CalendarCard key={booking.id} booking={booking} {...cardProps} />
      ))}
      {freeStarts.length > 0 && (
        <Text variant="small">
          {t('bookings.calendar.free', { times: freeStarts.map(format.time).join(', ') })}
        </Text>
      )}
    </Stack>
  );
}

export function CalendarScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const isSpa = usePerson()?.department === 'spa';
  const [chosenDate, setDate] = useState(null);
  const [by, setBy] = useState(isSpa ? 'staffName' : 'resourceName');
  const [moving, setMoving] = useState(null);
  const date = chosenDate ?? format.today();
  const query = useCalendarDay(date);

  const groupings = ['resourceName', 'staffName'].map((value) => ({
    value,
    label: t(`bookings.${isSpa ? 'treatment' : 'experience'}.by.${value}`),
  }));

  function drawDay(day) {
    const lanes = lanesOf(day, by, now);
    const otherDaysRequests = day.requests.filter(
      ({ id }) => !day.bookings.some((each) => each.id === id),
    );
    return (
      <>
        <View style={styles.lanes}>
          {otherDaysRequests.length > 0 && (
            <Lane
              title={t('bookings.calendar.toConfirm')}
              bookings={otherDaysRequests}
              showDay
              onMove={setMoving}
            />
          )}
          {lanes.map(({ name, ...lane }) => (
            <Lane
              key={name}
              title={name ?? t('bookings.calendar.unassigned')}
              onMove={setMoving}
              {...lane}
            />
          ))}
        </View>
        {lanes.length === 0 && (
          <EmptyState icon="calendar-blank-outline" title={t('bookings.calendar.empty')} />
        )}
      </>
    );
  }

  return (
    <StaffScreen
      wide
      action={<InboxButton />}
      title={t('common.staff.tools.calendar')}
      onRefresh={query.refetch}
    >
      <Inline spread wrap gap="md">
        <View style={styles.day}>
          <DayPicker date={date} onChange={setDate} />
        </View>
        <ChipRow wrap options={groupings} value={by} onChange={setBy} />
      </Inline>
      <QueryState query={query}>{drawDay}</QueryState>
      {moving && <MoveSheet booking={moving} onClose={() => setMoving(null)} />}
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  day: { width: 280 },
  lanes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
  },
  lane: { paddingHorizontal: spacing.sm },
});
