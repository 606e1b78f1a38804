import { useTranslation } from 'react-i18next';
import { StaffScreen } from '../../../components';
import { GuestPicker } from '../../../components/staff/GuestPicker';
import { router, useParams } from '../../../navigation';

/** Asks whom an order is for: anyone in house or, with `?stay=`, someone on that stay. */
export function NewOrderScreen() {
  const { t } = useTranslation();
  const { stay } = useParams();

  return (
    <StaffScreen title={t('orders.take.title')} subtitle={t('orders.take.who')}>
      <GuestPicker
        stayId={stay}
        onPick={({ id }) => router.push(`/staff/order/${id}`, stay && { stay })}
      />
    </StaffScreen>
  );
}
