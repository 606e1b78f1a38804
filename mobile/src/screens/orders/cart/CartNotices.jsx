import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useCart, useGuest } from '../../../stores/guest';
import { problemList } from '../wording';

/** What a refill left out, and what stands in the way of placing the order. */
export function CartNotices({ lines }) {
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
        />
      )}
    </>
  );
}
