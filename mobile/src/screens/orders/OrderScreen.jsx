import { useTranslation } from 'react-i18next';
import { useOrder, useUnsentOrders } from '../../api/orders/orders';
import { QueryState, Screen } from '../../components';
import { useParams } from '../../navigation';
import { PlacedOrder } from './PlacedOrder';
import { UnsentOrder } from './UnsentOrder';

function SentOrder({ id }) {
  const { t } = useTranslation();
  const query = useOrder(id);
  if (query.data) return <PlacedOrder order={query.data} onRefresh={query.refetch} />;
  return (
    <Screen title={t('orders.unsent.title')}>
      <QueryState query={query} />
    </Screen>
  );
}

/** Follows an order from the outbox to delivery at one address: `id` may be its `clientId`. */
export function OrderScreen() {
  const { id } = useParams();
  const entry = useUnsentOrders().find((each) => each.id === id);
  return entry ? <UnsentOrder entry={entry} /> : <SentOrder id={id} />;
}
