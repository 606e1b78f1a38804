import { useTranslation } from 'react-i18next';
import { StaffScreen } from '../../../components';
import { GuestPicker } from '../../../components/staff/GuestPicker';
import { router } from '../../../navigation';

export function NewOrderScreen() {
  const { t } = useTranslation();

  return (
    <StaffScreen title={t('orders.take.title')} subtitle={t('orders.take.who')}>
      <GuestPicker onPick={({ id }) => router.push(`/staff/order/${id}`)} />
    </StaffScreen>
  );
}
