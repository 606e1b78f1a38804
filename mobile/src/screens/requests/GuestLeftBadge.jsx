import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';
import { useFormat } from '../../hooks/useFormat';

/** Only a check-out closes a request, and the villa that this one names may have other guests by now. */
export function GuestLeftBadge({ request: { checkOut } }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!(checkOut < format.today())) return null;
  return <Badge tone="warning" label={t('inbox.stayEnded', { day: format.day(checkOut) })} />;
}
