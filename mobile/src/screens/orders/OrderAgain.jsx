import { doubtAbout, priceLines, toCartLine } from '@concierge/rules/orders/cart';
import { useTranslation } from 'react-i18next';
import { useMenu } from '../../api/menu';
import { Button } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { router } from '../../navigation';
import { now } from '../../services/clock';
import { ownCart } from '../../stores/cart';
import { useStayEnded } from '../../stores/session';

/** Refills the cart from a past order, at today's prices. The cart names what was left out. */
export function OrderAgain({ order, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const menu = useMenu().data;
  if (useStayEnded()) return null;

  function refill() {
    const lines = priceLines(order.lines.map(toCartLine), menu, format.time(now())).map(
      (line, index) => ({ ...line, problem: doubtAbout(order.lines[index]) ?? line.problem }),
    );
    ownCart.refill(
      lines.filter(({ problem }) => !problem).map(toCartLine),
      lines.filter(({ problem }) => problem).map(({ name, problem }) => ({ name, ...problem })),
    );
    router.navigate('/cart');
  }

  return (
    <Button
      icon="repeat"
      label={t('orders.order.again')}
      disabled={!menu}
      onPress={refill}
      {...props}
    />
  );
}
