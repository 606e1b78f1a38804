import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoveBooking, useSlotsToMoveTo } from '../../api/bookings';
import { describeError } from '../../api/describeError';
import {
  Button,
  EmptyState,
  Notice,
  QueryState,
  Sheet,
  Stack,
  Text,
  toast,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { TimePicker } from './TimePicker';

const timesOf = (slots) =>
  slots
    .map(({ id, start, staffName }) => ({ value: id, start, detail: staffName }))
    .sort((a, b) => `${a.start} ${a.detail}`.localeCompare(`${b.start} ${b.detail}`));

export function MoveSheet({ booking, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useSlotsToMoveTo(booking.id);
  const move = useMoveBooking(booking.id);
  const [slotId, setSlotId] = useState(null);

  function save() {
    move.mutateAsync(slotId).then(
      ({ start }) => {
        toast(t('bookings.calendar.moved', { when: format.dateTime(start) }));
        onClose();
      },
      () => setSlotId(null),
    );
  }

  const footer = (
    <>
      {move.error && <Notice role="alert" tone="danger" message={describeError(move.error)} />}
      <Button
        label={t('bookings.calendar.moveHere')}
        disabled={!query.data?.some(({ id }) => id === slotId)}
        loading={move.isPending}
        onPress={save}
      />
    </>
  );

  return (
    <Sheet visible title={t('bookings.calendar.moveTitle')} onClose={onClose} footer={footer}>
      <Stack gap="none">
        <Text variant="strong">{booking.guestName}</Text>
        <Text color="muted">
          {booking.resourceName} · {format.dateTime(booking.start)}
        </Text>
      </Stack>
      <QueryState
        query={query}
        isEmpty={(slots) => slots.length === 0}
        empty={
          <EmptyState icon="calendar-remove-outline" title={t('bookings.calendar.nowhereToMove')} />
        }
      >
        {(slots) => <TimePicker times={timesOf(slots)} value={slotId} onChange={setSlotId} />}
      </QueryState>
    </Sheet>
  );
}
