import { canCancel, isOpen, linesOf } from '@concierge/rules/orderStatus';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCancelOrder } from '../../api/orders';
import { Button, Card, confirm, Inline, Screen, Text, toast, toastError } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useStayEnded } from '../../stores/session';
import { spacing } from '../../theme';
import { OrderAgain } from './OrderAgain';
import { OrderSummary } from './OrderSummary';
import { Timeline } from './Timeline';
import { useDestinationName } from './useDestinationName';

function CancelButton({ order }) {
  const { t } = useTranslation();
  const cancel = useCancelOrder(order.id);
  if (!canCancel(order)) return null;

  async function ask() {
    const isSure = await confirm({
      title: t('menu.order.cancelTitle'),
      message: t('menu.order.cancelMessage'),
      confirmLabel: t('menu.order.cancelYes'),
      cancelLabel: t('menu.order.cancelNo'),
      destructive: true,
    });
    if (!isSure) return;
    cancel.mutate(undefined, {
      onError: (error) =>
        error.error === 'wrong_status' ? toast(t('menu.order.tooLate'), 'info') : toastError(error),
    });
  }

  return (
    <Button
      variant="link"
      label={t('menu.order.cancel')}
      loading={cancel.isPending}
      onPress={ask}
    />
  );
}

function Actions({ order }) {
  const { t } = useTranslation();
  return (
    <>
      <Inline wrap>
        {isOpen(order) ? (
          <Button
            variant="secondary"
            icon="map-marker-outline"
            label={t('menu.order.moved')}
            onPress={() => router.navigate(`/scan?order=${order.id}`)}
            style={styles.action}
          />
        ) : (
          <OrderAgain order={order} style={styles.action} />
        )}
        <Button
          variant="secondary"
          icon="message-outline"
          label={t('common.departments.kitchen')}
          aria-label={t('menu.order.messageKitchen')}
          onPress={() => router.navigate('/thread/kitchen')}
          style={styles.action}
        />
      </Inline>
      <CancelButton order={order} />
    </>
  );
}

export function PlacedOrder({ order, onRefresh }) {
  const { t } = useTranslation();
  const format = useFormat();
  const stayEnded = useStayEnded();
  const nameOf = useDestinationName();
  const parts = order.tickets.map((ticket) => ({ ...ticket, lines: linesOf(order, ticket) }));

  return (
    <Screen
      title={t('menu.order.title', { number: order.number })}
      subtitle={[nameOf(order), order.destination.area].filter(Boolean).join(' · ')}
      onRefresh={onRefresh}
    >
      <Card style={styles.progress}>
        <Inline spread wrap>
          <Text variant="title" role="heading" aria-level={2} aria-live="polite">
            {t(`menu.headline.${order.status}`)}
          </Text>
          {!isOpen(order) && <Text variant="small">{format.relativeDay(order.createdAt)}</Text>}
        </Inline>
        <Timeline order={order} />
      </Card>
      <OrderSummary
        parts={parts}
        total={order.status === 'cancelled' ? t('menu.notCharged') : format.money(order.totalIdr)}
      />
      {!stayEnded && <Actions order={order} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.lg, padding: spacing.xl },
  action: { flexGrow: 1, minWidth: '40%' },
});
