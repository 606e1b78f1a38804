import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoveBooking, useSlotsToMoveTo } from '../../../api/bookings';
import { Button, EmptyState, QueryState, Sheet, toast } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { TimePicker } from '../TimePicker';
import { useSecondThoughts } from '../useSecondThoughts';
import { ReasonInput, Refused, WhichBooking } from './sheetParts';

const timesOf = (slots) =>
  slots
    .map(({ id, start, staffName }) => ({ value: id, start, detail: staffName }))
    .sort((a, b) => `${a.start} ${a.detail}`.localeCompare(`${b.start} ${b.detail}`));

export function MoveSheet({ booking, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useSlotsToMoveTo(booking.id);
  const move = useMoveBooking(booking.id, useSecondThoughts());
  const [slotId, setSlotId] = useState(null);
  const [reason, setReason] = useState('');
  const slot = query.data?.find(({ id }) => id === slotId);

  function save() {
    move.mutateAsync({ slotId, reason }).then(
      (moved) => {
        if (!moved) return;
        toast(t('bookings.calendar.moved', { when: format.dateTime(moved.start) }));
        onClose();
      },
      () => setSlotId(null),
    );
  }

  const footer = (
    <>
      <Refused error={move.error} />
      <Button
        label={
          slot
            ? t('bookings.calendar.moveTo', { when: format.dateTime(slot.start) })
            : t('bookings.chooseTime')
        }
        disabled={!slot}
        loading={move.isPending}
        onPress={save}
      />
    </>
  );

  return (
    <Sheet visible title={t('bookings.calendar.moveTitle')} onClose={onClose} footer={footer}>
      <WhichBooking booking={booking} />
      <QueryState
        query={query}
        isEmpty={(slots) => slots.length === 0}
        empty={
          <EmptyState icon="calendar-remove-outline" title={t('bookings.calendar.nowhereToMove')} />
        }
      >
        {(slots) => (
          <>
            <TimePicker
              times={timesOf(slots)}
              around={booking.start}
              value={slotId}
              onChange={setSlotId}
            />
            <ReasonInput value={reason} onChangeText={setReason} />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
