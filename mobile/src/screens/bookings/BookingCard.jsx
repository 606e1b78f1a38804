import { agreedPrice, concerns, isPastCutoff } from '@concierge/rules/bookings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCancelBooking } from '../../api/bookings';
import {
  Button,
  Card,
  confirm,
  Inline,
  Notice,
  Stack,
  Text,
  toast,
  toastError,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { now } from '../../services/clock';
import { usePerson, useStayEnded } from '../../stores/session';
import { spacing } from '../../theme';
import { BookingStatus } from './BookingStatus';
import { ResourcePicture } from './ResourcePicture';
import { useDeskAction } from './useDeskAction';
import { companyOf, joined, preferenceOf } from './words';

export function BookingCard({ booking, mayCancel }) {
  const { t } = useTranslation();
  const format = useFormat();
  const readerId = usePerson()?.id;
  const stayEnded = useStayEnded();
  const cancellation = useCancelBooking();
  const deskAction = useDeskAction(booking.type);
  const [isTooLate, setTooLate] = useState(false);

  const { resourceName: name, start, end, staffName, note } = booking;
  const price = agreedPrice(booking);
  const details = joined(
    companyOf(t, booking, readerId),
    price > 0 && booking.status !== 'cancelled' && format.money(price),
  );
  const host = joined(
    staffName && t('bookings.with', { name: staffName }),
    preferenceOf(t, booking),
  );

  async function cancel() {
    if (isPastCutoff(booking, now())) return setTooLate(true);
    const isSure = await confirm({
      title: t('bookings.cancel.question', { name }),
      message: joined(format.dateTime(start), companyOf(t, booking, readerId)),
      confirmLabel: t('bookings.cancel.yes'),
      cancelLabel: t('bookings.cancel.no'),
      destructive: true,
    });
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
          {details ? <Text variant="small">{details}</Text> : null}
          {host ? <Text variant="small">{host}</Text> : null}
        </Stack>
      </Inline>
      {note ? <Text variant="small">“{note}”</Text> : null}
      {booking.cancelReason ? <Text variant="small">{booking.cancelReason}</Text> : null}
      <Inline spread wrap gap="none">
        <BookingStatus status={booking.status} isNoShow={booking.isNoShow} />
        {mayCancel && concerns(booking, readerId) && !stayEnded && !isTooLate && (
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
