import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api/describeError';
import { Input, Notice, Stack, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { joined, preferenceOf } from '../words';
import { guestsInFull } from './guestsInFull';

export function WhichBooking({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="none">
      <Text variant="strong">{guestsInFull(t, booking)}</Text>
      <Text color="muted">
        {joined(booking.resourceName, format.dateTime(booking.start), preferenceOf(t, booking))}
      </Text>
    </Stack>
  );
}

export function ReasonInput(props) {
  const { t } = useTranslation();
  return (
    <Input
      label={t('bookings.calendar.reason')}
      hint={t('bookings.calendar.reasonHint')}
      maxLength={200}
      {...props}
    />
  );
}

export const Refused = ({ error }) =>
  error && <Notice role="alert" tone="danger" message={describeError(error)} />;
