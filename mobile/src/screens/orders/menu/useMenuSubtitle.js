import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useCart } from '../../../stores/guest';
import { useCartSpot } from '../cart/useCartSpot';
import { useForWhom } from '../staff/useForWhom';
import { spotLabel } from '../wording';

/** Whatever makes this order other than the guest's own, to the villa, now. */
export function useMenuSubtitle() {
  const { t } = useTranslation();
  const format = useFormat();
  const { spot, isUnknown } = useCartSpot();
  const deliverAt = useCart((cart) => cart.deliverAt);

  return [
    useForWhom(),
    spot && !isUnknown && t('orders.spot.orderingTo', { place: spotLabel(t, spot) }),
    deliverAt && format.relativeTime(deliverAt),
  ]
    .filter(Boolean)
    .join(' · ');
}
