import { isPastCutoff } from '@concierge/rules/bookings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCancelBooking } from '../../api/bookings';
import { Button, Card, Inline, Notice, Stack, Text, toast, toastError } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { now } from '../../services/clock';
import { useStayEnded } from '../../stores/session';
import { spacing } from '../../theme';
import { BookingStatus } from './BookingStatus';
import { confirmCancellation } from './confirmCancellation';
import { ResourcePicture } from './ResourcePicture';
import { useDeskAction } from './useDeskAction';

export function BookingCard({ booking, mayCancel }) {
  const { t } = useTranslation();
  const format = useFormat();
  const stayEnded = useStayEnded();
  const cancellation = useCancelBooking();
  const deskAction = useDeskAction(booking.type);
  const [isTooLate, setTooLate] = useState(false);

  const { resourceName: name, start, end, partySize, unitPriceIdr, staffName, note } = booking;
  const details = [
    unitPriceIdr > 0 && booking.status !== 'cancelled' && format.money(unitPriceIdr * partySize),
    partySize > 1 && t('bookings.guests', { count: partySize }),
  ].filter(Boolean);

  async function cancel() {
    if (isPastCutoff(booking, now())) return setTooLate(true);
    const isSure = await confirmCancellation(booking, format.dateTime(start));
    if (!isSure) return;
    try {
      await cancellation.mutateAsync(booking.id);
      toast(t('bookings.done.cancelled'));
    } catch (failure) {
      if (failure.error === 'cutoff_passed') setTooLate(true);
      else toastError(failure);
    }
  }

  return (
    <Card style={styles.card}>
      <Inline gap="md">
        <ResourcePicture of={booking} size={64} />
        <Stack gap="xxs" grow>
          <Text variant="strong">{name}</Text>
          <Text variant="smallStrong" color="navy">
            {format.relativeDay(start)} · {format.time(start)}–{format.time(end)}
          </Text>
          {details.length > 0 && <Text variant="small">{details.join(' · ')}</Text>}
          {staffName ? (
            <Text variant="small">{t('bookings.with', { name: staffName })}</Text>
          ) : null}
        </Stack>
      </Inline>
      {note ? <Text variant="small">“{note}”</Text> : null}
      <Inline spread wrap gap="none">
        <BookingStatus status={booking.status} />
        {mayCancel && !stayEnded && !isTooLate && (
          <Button
            variant="link"
            label={t('bookings.cancel.label')}
            loading={cancellation.isPending}
            onPress={cancel}
            flush
            style={styles.cancel}
          />
        )}
      </Inline>
      {mayCancel && isTooLate && (
        <Notice
          role="alert"
          tone="warning"
          title={t('errors.cutoff_passed')}
          message={t('bookings.cancel.tooLate')}
          action={deskAction}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  cancel: { marginVertical: -spacing.xs },
});
