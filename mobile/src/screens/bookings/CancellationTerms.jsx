import { cancelDeadline, isPastCutoff } from '@concierge/rules/bookings';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';

export function CancellationTerms({ resource, start, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const booking = { ...resource, start };

  return isPastCutoff(booking, now) ? (
    <Text variant="smallStrong" color="amber" center>
      {t('bookings.insideCutoff')}
    </Text>
  ) : (
    <Text variant="small" center>
      {t('bookings.cancelUntil', { when: format.dateTime(cancelDeadline(booking)) })}
    </Text>
  );
}
