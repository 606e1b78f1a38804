import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { router } from '../../../navigation';

/** Starts an order for someone on this stay, and comes back to the stay afterwards. */
export function NewOrderButton({ stayId }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon="silverware-fork-knife"
      label={t('orders.take.title')}
      onPress={() => router.push('/staff/order', { stay: stayId })}
    />
  );
}
