import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';

const TONES = { on_the_way: 'success', delivered: 'success', cancelled: 'danger' };

export function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status] ?? 'info'} label={t(`orders.status.${status}`)} />;
}
