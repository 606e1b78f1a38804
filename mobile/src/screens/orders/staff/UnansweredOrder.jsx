import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, Text } from '../../../components';
import { useSendCart } from '../cart/useCheckout';
import { dishList } from '../wording';
import { useForWhom } from './useForWhom';

/** Stands in for the menu and cart, since changing an order that may have arrived would make two. */
export function UnansweredOrder({ order, clientId }) {
  const { t } = useTranslation();
  const sending = useSendCart();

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
    </Screen>
  );
}
