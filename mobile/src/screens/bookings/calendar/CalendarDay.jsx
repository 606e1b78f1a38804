import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Grid, RowGroup, SectionHeading, Sheet, Stack } from '../../../components';
import { useLayout } from '../../../hooks/useLayout';
import { useNow } from '../../../hooks/useNow';
import { router } from '../../../navigation';
import { useCloseOnLeave } from '../../../navigation/useCloseOnLeave';
import { spacing } from '../../../theme';
import { CalendarCard } from './CalendarCard';
import { DepartureSheet } from './DepartureSheet';
import { LaneList } from './LaneList';
import { departuresOf, lanesOf } from './lanes';
import { TimeGrid } from './TimeGrid';
import { TimeOffRow } from './TimeOff';

function Cards({ title, bookings, showDay }) {
  if (bookings.length === 0) return null;
  return (
    <Stack gap="sm" role="group" aria-label={title}>
      <SectionHeading title={title} />
      <Grid narrowest={280} gap={spacing.md}>
        {bookings.map((booking) => (
          <CalendarCard key={booking.id} booking={booking} showDay={showDay} />
        ))}
      </Grid>
    </Stack>
  );
}

export function CalendarDay({ date, day, type }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const now = useNow();
  const [openId, setOpenId] = useState(null);
  const lanes = lanesOf(day, type, now);
  const departure = departuresOf(day, now).find(({ id }) => id === openId);
  const appointment = day.bookings.find(({ id }) => id === openId);
  const close = () => setOpenId(null);
  useCloseOnLeave(close);

  function book({ start, staffId, resourceId, resourceIds = [resourceId] }) {
    router.push('/staff/book', { type, start, staffId: staffId ?? '', among: resourceIds.join() });
  }
  const onPress = (block) => (block.kind === 'opening' ? book(block) : setOpenId(block.id));

  const isAmong = (bookings, { id }) => bookings.some((each) => each.id === id);
  // The grid marks its own day's in red, where a phone lists them all first.
  const toMove = day.toMove.filter((booking) => !isWide || !isAmong(day.bookings, booking));
  const requests = day.requests.filter((each) => !isAmong([...day.bookings, ...toMove], each));
  const cancelled = day.bookings.filter(
    (each) => each.status === 'cancelled' && each.type === type,
  );
  const timeOffRows = lanes.flatMap(({ name, timeOff }) =>
    timeOff.map((each) => <TimeOffRow key={each.id} name={name} timeOff={each} />),
  );
  const listedLanes = lanes
    .map((lane) => ({ ...lane, blocks: lane.blocks.filter((block) => !isAmong(toMove, block)) }))
    .filter(({ blocks }) => blocks.length > 0);

  return (
    <>
      <Cards title={t('bookings.calendar.moveOrCancel')} bookings={toMove} showDay />
      <Cards title={t('bookings.calendar.otherDays')} bookings={requests} showDay />
      {lanes.length === 0 && (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('bookings.calendar.empty')}
          message={t('bookings.calendar.emptyHint')}
        />
      )}
      {isWide
        ? lanes.length > 0 && <TimeGrid date={date} day={day} lanes={lanes} onPress={onPress} />
        : listedLanes.map((lane) => (
            <LaneList key={lane.id} day={day} lane={lane} onPress={onPress} />
          ))}
      {timeOffRows.length > 0 && <RowGroup>{timeOffRows}</RowGroup>}
      <Cards title={t('bookings.status.cancelled')} bookings={cancelled} />

      {departure && (
        <DepartureSheet departure={departure} onBook={() => book(departure)} onClose={close} />
      )}
      {appointment && (
        <Sheet visible title={appointment.resourceName} onClose={close}>
          <CalendarCard booking={appointment} showDay />
        </Sheet>
      )}
    </>
  );
}
