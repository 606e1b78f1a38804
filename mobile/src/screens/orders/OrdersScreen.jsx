import { isOpen, unvoided, voided } from '@concierge/rules/orders/status';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOrders, useUnsentOrders } from '../../api/orders/orders';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  Inline,
  QueryState,
  Row,
  Screen,
  Text,
  toastError,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { router } from '../../navigation';
import { isOnline } from '../../stores/connection';
import { sizes, spacing } from '../../theme';
import { OrderAgain } from './OrderAgain';
import { OpenOrderCard, UnsentOrderCard } from './OrderCards';
import { StatusBadge } from './StatusBadge';
import { dishList } from './wording';

function Dishes({ lines }) {
  const { t } = useTranslation();
  const [kept, lost] = [unvoided(lines), voided(lines)];
  return (
    <>
      {kept.length > 0 && (
        <Text variant="small" color="ink" numberOfLines={3}>
          {dishList(kept)}
        </Text>
      )}
      {lost.length > 0 && (
        <Text variant="smallStrong" color="red" numberOfLines={3}>
          {t('orders.order.notBrought', { dishes: dishList(lost) })}
        </Text>
      )}
    </>
  );
}

function PastOrder({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, number, createdAt, deliverAt, status, lines } = order;

  return (
    <Card style={styles.past}>
      <Row
        title={t('orders.order.title', { number })}
        subtitle={format.relativeTime(deliverAt ?? createdAt)}
        trailing={<StatusBadge status={status} />}
        onPress={() => router.navigate(`/orders/${id}`)}
      />
      <Dishes lines={lines} />
      <Divider />
      <Inline spread wrap style={styles.foot}>
        <Text variant="strong">
          {status === 'cancelled' ? t('orders.notCharged') : format.money(order.totalIdr)}
        </Text>
        <OrderAgain order={order} variant="link" flush />
      </Inline>
    </Card>
  );
}

export function OrdersScreen() {
  const { t } = useTranslation();
  const query = useOrders();
  const unsent = useUnsentOrders();

  async function showEarlier() {
    const { error } = isOnline() ? await query.fetchNextPage() : { error: { error: 'offline' } };
    if (error) toastError(error);
  }

  return (
    <Screen title={t('orders.list.title')} onRefresh={query.refetch}>
      {unsent.map((entry) => (
        <UnsentOrderCard key={entry.id} entry={entry} />
      ))}
      <QueryState
        query={query}
        isEmpty={({ orders }) => orders.length + unsent.length === 0}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={t('orders.list.empty')}
            message={t('orders.cart.emptyHint')}
            action={{ label: t('orders.browse'), onPress: () => router.dismissTo('/order') }}
          />
        }
      >
        {({ orders, hasMore }) => (
          <>
            {orders.filter(isOpen).map((order) => (
              <OpenOrderCard key={order.id} order={order}>
                <Dishes lines={order.lines} />
              </OpenOrderCard>
            ))}
            {orders.map((order) => !isOpen(order) && <PastOrder key={order.id} order={order} />)}
            {hasMore && (
              <Button
                variant="secondary"
                label={t('orders.list.earlier')}
                loading={query.isFetchingNextPage}
                onPress={showEarlier}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  past: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  foot: { minHeight: sizes.touch, marginTop: -spacing.xs },
});
