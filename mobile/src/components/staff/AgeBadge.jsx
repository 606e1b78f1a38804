import { MINUTE } from '@concierge/rules/resortTime';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Badge } from '../Badge';

export const minutesSince = (instant, now) => Math.floor((now - Date.parse(instant)) / MINUTE);

/** How long a ticket, thread or request has been with staff, after its `number` if it has one. */
export function AgeBadge({ number, minutes, overdue }) {
  const { t } = useTranslation();
  const { duration } = useFormat();
  const age = minutes < 1 ? t('orders.board.justNow') : duration(minutes);
  const numbered = (words) => (number ? `${number} · ${words}` : words);

  return overdue ? (
    <Badge
      tone="alert"
      icon="clock-alert-outline"
      label={numbered(t('orders.board.waiting', { age }))}
    />
  ) : (
    <Badge label={numbered(age)} />
  );
}
