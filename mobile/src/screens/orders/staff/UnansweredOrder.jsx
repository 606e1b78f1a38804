import { useTranslation } from 'react-i18next';
import { Button, confirm, Notice, Screen, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useGuest } from '../../../stores/guest';
import { forgetUnanswered } from '../../../stores/unansweredOrders';
import { useSendCart } from '../cart/useCheckout';
import { dishList } from '../wording';
import { useForWhom } from './useForWhom';

/** Stands in for the menu and cart, since changing an order that may have arrived would make two. */
export function UnansweredOrder({ order, clientId, sentAt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, cart } = useGuest();
  const sending = useSendCart();

  async function discard() {
    const isSure = await confirm({
      title: t('orders.take.discard'),
      message: t('orders.take.discardHint'),
      confirmLabel: t('orders.take.discard'),
      destructive: true,
    });
    if (!isSure) return;
    cart.startAfresh();
    forgetUnanswered(id);
  }

  return (
    <Screen
      title={t('orders.take.title')}
      subtitle={useForWhom()}
      footer={
        <Button
          label={t('orders.take.sendAgain')}
          loading={sending.isPending}
          onPress={() => sending.mutate({ order, clientId })}
        />
      }
    >
      <Notice
        role="alert"
        tone="warning"
        icon="sync"
        title={t('orders.take.unanswered')}
        message={t('orders.take.unansweredHint')}
      />
      <Text variant="strong">{dishList(order.lines)}</Text>
      <Text variant="small">{format.dateTime(sentAt)}</Text>
      <Button
        variant="secondary"
        label={t('orders.take.discard')}
        disabled={sending.isPending}
        onPress={discard}
      />
    </Screen>
  );
}
