import { canCancel, isOpen, linesOf, voided } from '@concierge/rules/orders/status';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Inline, Notice, Screen, Text } from '../../components';
import { UnsentNeeds } from '../../components/dietary';
import { useFormat } from '../../hooks/useFormat';
import { router } from '../../navigation';
import { useStayEnded } from '../../stores/session';
import { spacing } from '../../theme';
import { AllergyQuestion } from './AllergyQuestion';
import { OrderAgain } from './OrderAgain';
import { OrderSummary } from './OrderSummary';
import { Timeline } from './Timeline';
import { useAskToCancel } from './useAskToCancel';
import { useDestinationName } from './useDestinationName';
import { ExpectedTime } from './Waits';
import { takenByLabel } from './wording';

function Actions({ order }) {
  const { t } = useTranslation();
  const cancel = useAskToCancel(order);
  return (
    <>
      <Inline wrap>
        {isOpen(order) ? (
          <Button
            variant="secondary"
            icon="map-marker-outline"
            label={t('orders.order.moved')}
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
          aria-label={t('orders.order.messageKitchen')}
          onPress={() => router.navigate('/thread/kitchen')}
          style={styles.action}
        />
      </Inline>
      {canCancel(order) && <Button variant="link" label={t('orders.order.cancel')} {...cancel} />}
    </>
  );
}

const headlineOf = ({ status, lines }) =>
  status === 'delivered' && voided(lines).length > 0 ? 'partly' : status;

function ForLater({ order: { deliverAt, cancelCode } }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!deliverAt) return null;
  return (
    <Notice
      icon="clock-outline"
      title={format.relativeTime(deliverAt)}
      message={cancelCode === 'stayEnded' && t('orders.later.stayEnded')}
    />
  );
}

export const PlacedOrder = memo(function PlacedOrder({ order, onRefresh }) {
  const { t } = useTranslation();
  const format = useFormat();
  const stayEnded = useStayEnded();
  const nameOf = useDestinationName();
  const parts = order.tickets.map((ticket) => ({ ...ticket, lines: linesOf(order, ticket) }));

  return (
    <Screen
      title={t('orders.order.title', { number: order.number })}
      subtitle={[nameOf(order), order.destination.area, takenByLabel(t, order)]
        .filter(Boolean)
        .join(' · ')}
      onRefresh={onRefresh}
    >
      <AllergyQuestion order={order} />
      {isOpen(order) && <UnsentNeeds />}
      <Card style={styles.progress}>
        <Inline spread wrap>
          <Text variant="title" role="heading" aria-level={2} aria-live="polite">
            {t(`orders.headline.${headlineOf(order)}`)}
          </Text>
          {!isOpen(order) && <Text variant="small">{format.relativeDay(order.createdAt)}</Text>}
        </Inline>
        <ForLater order={order} />
        <ExpectedTime order={order} />
        <Timeline order={order} />
      </Card>
      <OrderSummary
        parts={parts}
        total={order.status === 'cancelled' ? t('orders.notCharged') : format.money(order.totalIdr)}
      />
      {!stayEnded && <Actions order={order} />}
    </Screen>
  );
});

const styles = StyleSheet.create({
  progress: { gap: spacing.lg, padding: spacing.xl },
  action: { flexGrow: 1, minWidth: '40%' },
});
