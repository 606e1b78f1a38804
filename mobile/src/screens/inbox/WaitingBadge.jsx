import { isOverdue } from '@concierge/rules/messages';
import { MINUTE } from '@concierge/rules/resortTime';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';
import { useFormat } from '../../hooks/useFormat';

/** A card's `tone` for something that has waited since then, if at all. */
export const waitingTone = (since, now) => (since && isOverdue(since, now) ? 'alert' : undefined);

export function WaitingBadge({ since, now }) {
  const { t } = useTranslation();
  const { duration } = useFormat();
  const minutes = Math.floor((now - Date.parse(since)) / MINUTE);
  const label = minutes < 1 ? t('messaging.inbox.now') : duration(minutes);

  return isOverdue(since, now) ? (
    <Badge
      tone="alert"
      icon="clock-alert-outline"
      label={t('messaging.inbox.overdue', { label })}
    />
  ) : (
    <Badge label={label} />
  );
}
