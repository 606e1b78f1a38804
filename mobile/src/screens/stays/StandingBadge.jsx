import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { standingOf } from './stayViews';

const TONES = {
  booked: 'info',
  arriving: 'warning',
  in_house: 'success',
  leaving: 'warning',
  overdue: 'danger',
  checked_out: 'neutral',
  cancelled: 'neutral',
};

export function StandingBadge({ stay }) {
  const { t } = useTranslation();
  const standing = standingOf(stay, useFormat().today());
  return <Badge tone={TONES[standing]} label={t(`stays.desk.status.${standing}`)} />;
}
