import { hasStarted, isOpen } from '@concierge/rules/bookings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetBookingStatus } from '../../api/bookings';
import { Button, Card, Inline, Stack, Text, toastError } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { guestLabel } from '../../utils/guestLabel';
import { BookingStatus } from './BookingStatus';
import { confirmCancellation } from './confirmCancellation';

function nextStep(booking, now) {
  if (booking.status === 'requested') return 'confirmed';
  return hasStarted(booking, now) ? 'completed' : undefined;
}

/** `by` says what its lane is named after, which the card need not repeat. */
export function CalendarCard({ booking, by, showDay, onMove }) {
  const { t } = useTranslation();
  const format = useFormat();
  const change = useSetBookingStatus(booking.id);
  const next = nextStep(booking, useNow());
  const { start, end, villaNumber, partySize, resourceName, staffName, note } = booking;
  const guestName = guestLabel(t, { name: booking.guestName, isErased: booking.isGuestErased });
  const details = [
    by !== 'resource' && resourceName,
    t('stays.guestCount', { count: partySize }),
    by !== 'staff' && staffName,
  ];

  const setStatus = (status) => change.mutate(status, { onError: toastError });
  async function cancel() {
    const isSure = await confirmCancellation(booking, `${guestName} · ${format.dateTime(start)}`);
    if (isSure) setStatus('cancelled');
  }

  return (
    <Card tabIndex={-1} role="group" aria-label={`${format.time(start)} ${guestName}`}>
      {showDay && <Text variant="smallStrong">{format.relativeDay(start)}</Text>}
      <Inline spread wrap>
        <Text variant="heading" color={isOpen(booking) ? 'navy' : 'muted'}>
          {format.time(start)}–{format.time(end)}
        </Text>
        <BookingStatus status={booking.status} />
      </Inline>
      <Stack gap="none">
        <Text variant="strong">
          {guestName} · {t('common.villa', { number: villaNumber })}
        </Text>
        <Text variant="small">{details.filter(Boolean).join(' · ')}</Text>
      </Stack>
      {note ? <Text>“{note}”</Text> : null}
      {isOpen(booking) && (
        <Inline wrap>
          {next && (
            <Button
              compact
              label={t(`bookings.calendar.mark.${next}`)}
              loading={change.isPending}
              onPress={() => setStatus(next)}
              style={styles.main}
            />
          )}
          <Button
            compact
            variant="secondary"
            label={t('bookings.calendar.move')}
            onPress={() => onMove(booking)}
            style={styles.action}
          />
          <Button
            compact
            variant="secondary"
            label={t('bookings.calendar.cancel')}
            onPress={cancel}
            style={styles.action}
          />
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  main: { width: '100%' },
  action: { flexGrow: 1, minWidth: '45%' },
});
