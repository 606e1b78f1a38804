import { isMatterOfTime } from '@concierge/rules/menu/availability';
import { repricedLines } from '@concierge/rules/orders/cart';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useCart, useGuest } from '../../../stores/guest';
import { priceChangeList, problemList } from '../wording';

function NewPrices({ lines }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { cart } = useGuest();
  const count = lines.length;
  if (count === 0) return null;

  return (
    <Notice
      role="alert"
      tone="warning"
      icon="tag-outline"
      title={t('orders.prices.title', { count })}
      message={priceChangeList(lines, { t, format })}
      action={{
        label: t('orders.prices.accept', { count }),
        onPress: () => cart.acceptPrices(lines),
      }}
    />
  );
}

/** What a refill left out, and what stands in the way of placing the order. */
export function CartNotices({ lines, onChooseTime }) {
  const { t } = useTranslation();
  const { cart } = useGuest();
  const leftOut = useCart((state) => state.leftOut);
  const blocked = lines.filter((line) => line.problem);
  const count = blocked.length;

  return (
    <>
      {leftOut.length > 0 && (
        <Notice
          role="status"
          tone="warning"
          icon="information-outline"
          title={t('orders.cart.leftOut')}
          message={problemList(t, leftOut)}
        />
      )}
      {count > 0 && (
        <Notice
          role="alert"
          tone="danger"
          icon="alert-outline"
          title={t('orders.cart.blocked', { count })}
          message={[...new Set(blocked.map(({ name }) => name))].join(', ')}
          action={{
            label: t('orders.cart.removeBlocked', { count }),
            onPress: () => cart.remove(blocked.map(({ key }) => key)),
          }}
        >
          {blocked.some(({ problem }) => isMatterOfTime(problem)) && (
            <Button
              compact
              variant="navy"
              label={t('orders.later.choose')}
              onPress={onChooseTime}
            />
          )}
        </Notice>
      )}
      <NewPrices lines={repricedLines(lines)} />
    </>
  );
}
