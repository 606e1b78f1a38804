import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';

const TONES = {
  requested: 'warning',
  confirmed: 'success',
  cancelled: 'neutral',
  completed: 'info',
};

export function BookingStatus({ status, isNoShow }) {
  const { t } = useTranslation();
  return (
    <Badge tone={TONES[status]} label={t(`bookings.status.${isNoShow ? 'missed' : status}`)} />
  );
}
