import { hasEnded, isOpen } from '@concierge/rules/bookings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseSlots, useReopenSlots } from '../../../api/bookings';
import { Button, Notice, Row, RowGroup, Sheet, Text, toast } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { joined } from '../words';
import { guestsInFull } from './guestsInFull';
import { CalendarCard } from './CalendarCard';
import { ReasonInput, Refused } from './sheetParts';

function ClosingSheet({ departure: { id, bookings }, when, onClose }) {
  const { t } = useTranslation();
  const closing = useCloseSlots();
  const [reason, setReason] = useState('');
  const toCancel = bookings.filter(isOpen);

  function close() {
    const closure = { slotIds: [id], reason, seenBookingIds: toCancel.map((each) => each.id) };
    closing.mutate(closure, { onSuccess: onClose });
  }

  const footer = (
    <>
      <Refused error={closing.error} />
      <Button
        variant="danger"
        label={t('bookings.departure.cancelNow')}
        disabled={!reason.trim()}
        loading={closing.isPending}
        onPress={close}
      />
    </>
  );

  return (
    <Sheet visible title={t('bookings.departure.cancel')} onClose={onClose} footer={footer}>
      <Text variant="strong">{when}</Text>
      <Text color="muted">
        {t(`bookings.departure.${toCancel.length > 0 ? 'willCancel' : 'nobody'}`)}
      </Text>
      {toCancel.length > 0 && (
        <RowGroup>
          {toCancel.map((booking) => (
            <Row key={booking.id} title={guestsInFull(t, booking)} />
          ))}
        </RowGroup>
      )}
      <ReasonInput label={t('bookings.departure.reason')} value={reason} onChangeText={setReason} />
    </Sheet>
  );
}

/** Who is on a departure, for its guide and the desk. */
export function DepartureSheet({ departure, onBook, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const reopening = useReopenSlots();
  const [isClosing, setClosing] = useState(false);
  const isOver = hasEnded(departure, useNow());
  const { id, resourceName, start, staffName, closedReason, hasRoom, bookings } = departure;
  const when = format.dateTime(start);

  const reopen = () =>
    reopening.mutate(
      { slotIds: [id] },
      { onSuccess: () => toast(t('bookings.calendar.reopened')) },
    );

  const footer = !isOver && (
    <>
      <Refused error={reopening.error} />
      {hasRoom && <Button label={t('bookings.departure.add')} onPress={onBook} />}
      {closedReason ? (
        <Button
          variant="navy"
          label={t('bookings.calendar.reopen')}
          loading={reopening.isPending}
          onPress={reopen}
        />
      ) : (
        <Button
          variant="danger"
          label={t('bookings.departure.cancel')}
          onPress={() => setClosing(true)}
        />
      )}
    </>
  );

  return (
    <Sheet visible title={resourceName} onClose={onClose} footer={footer}>
      <Text variant="strong">{joined(when, staffName)}</Text>
      {closedReason ? (
        <Notice tone="warning" title={t('bookings.status.cancelled')} message={closedReason} />
      ) : (
        bookings.length === 0 && <Text color="muted">{t('bookings.departure.nobody')}</Text>
      )}
      {bookings.map((booking) => (
        <CalendarCard key={booking.id} booking={booking} inDeparture />
      ))}
      {isClosing && (
        <ClosingSheet
          departure={departure}
          when={joined(resourceName, when)}
          onClose={() => setClosing(false)}
        />
      )}
    </Sheet>
  );
}
