import { agreedPrice, hasStarted, isOpen } from '@concierge/rules/bookings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetBookingStatus } from '../../../api/bookings';
import { useResort } from '../../../api/resort';
import { Button, Card, Inline, Stack, Text, toastError } from '../../../components';
import { MessageGuestButton } from '../../../components/staff/MessageGuestButton';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { BookingStatus } from '../BookingStatus';
import { joined, preferenceOf } from '../words';
import { guestsInFull } from './guestsInFull';
import { CancelSheet } from './CancelSheet';
import { MoveSheet } from './MoveSheet';

const SHEETS = { move: MoveSheet, cancel: CancelSheet, noShow: CancelSheet };

function nextStep(booking, now) {
  if (booking.status === 'requested') return 'confirmed';
  return hasStarted(booking, now) ? 'completed' : undefined;
}

/** `inDeparture` leaves out the time and the name, which its sheet gives once for all. */
export function CalendarCard({ booking, showDay, inDeparture }) {
  const { t } = useTranslation();
  const format = useFormat();
  const change = useSetBookingStatus(booking.id);
  const [action, setAction] = useState(null);
  const next = nextStep(booking, useNow());
  const { start, end, resourceName, staffName, note, cancelReason } = booking;
  const guests = guestsInFull(t, booking);
  const actions = ['move', 'cancel', ...(next === 'completed' ? ['noShow'] : [])];
  const { chargeBookings } = useResort();
  const toCharge = next === 'completed' && chargeBookings ? agreedPrice(booking) : 0;
  const ActionSheet = SHEETS[action];

  return (
    <Card tabIndex={-1} role="group" aria-label={`${format.time(start)} ${guests}`}>
      {showDay && <Text variant="smallStrong">{format.relativeDay(start)}</Text>}
      <Inline spread wrap>
        <Text
          variant={inDeparture ? 'strong' : 'heading'}
          color={isOpen(booking) ? 'navy' : 'muted'}
        >
          {inDeparture ? guests : `${format.time(start)}–${format.time(end)}`}
        </Text>
        <BookingStatus status={booking.status} isNoShow={booking.isNoShow} />
      </Inline>
      {!inDeparture && (
        <Stack gap="none">
          <Text variant="strong">{guests}</Text>
          <Text variant="small">
            {joined(resourceName, staffName, preferenceOf(t, booking), cancelReason)}
          </Text>
        </Stack>
      )}
      {note ? <Text>“{note}”</Text> : null}
      {isOpen(booking) && (
        <Inline wrap>
          {next && (
            <Button
              compact
              label={t(`bookings.calendar.mark.${next}`)}
              detail={toCharge > 0 ? format.money(toCharge) : undefined}
              loading={change.isPending}
              onPress={() => change.mutate({ status: next }, { onError: toastError })}
              style={styles.main}
            />
          )}
          {actions.map((each) => (
            <Button
              key={each}
              compact
              variant="secondary"
              label={t(`bookings.calendar.${each}`)}
              onPress={() => setAction(each)}
              style={styles.action}
            />
          ))}
          <MessageGuestButton guestId={booking.guestId} style={styles.action} />
        </Inline>
      )}
      {ActionSheet && (
        <ActionSheet
          booking={booking}
          isNoShow={action === 'noShow'}
          onClose={() => setAction(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  main: { width: '100%' },
  action: { flexGrow: 1, minWidth: '45%' },
});
