import { isOpenAt } from '@concierge/rules/menu/hours';
import { isPausedAt, waitFor } from '@concierge/rules/menu/pace';
import { isOpen } from '@concierge/rules/orders/status';
import { useTranslation } from 'react-i18next';
import { Badge, Icon, Inline, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useCart } from '../../stores/guest';
import { useOrderMoment } from './later/useOrderTime';
import { hoursLabel } from './wording';

function Wait({ children }) {
  return (
    <Inline gap="xs">
      <Icon name="clock-outline" size={18} color="muted" />
      <Text color="muted">{children}</Text>
    </Inline>
  );
}

const useIsForNow = () => useCart((cart) => !cart.deliverAt);

/** An outlet's hours, or its pause or present wait, for its head on the menu. */
export function OutletWait({ outlet, color }) {
  const { t } = useTranslation();
  const { time, duration } = useFormat();
  const at = useOrderMoment();
  const isForNow = useIsForNow();
  const hours = hoursLabel(t, outlet, time(at));

  if (!isOpenAt(outlet, time(at)))
    return <Badge tone="warning" icon="clock-outline" label={hours} />;
  if (isPausedAt(outlet, at)) {
    const paused = t('orders.wait.paused', { time: time(outlet.pausedUntil) });
    return <Badge tone="warning" icon="pause-circle" label={paused} />;
  }
  return (
    <Text variant="small" color={color}>
      {isForNow && outlet.waitMin
        ? t('orders.wait.menu', { wait: duration(outlet.waitMin) })
        : hours}
    </Text>
  );
}

/** How long these lines would take if they were ordered now. */
export function CartWait({ lines }) {
  const { t } = useTranslation();
  const { duration } = useFormat();
  const isForNow = useIsForNow();
  const minutes =
    isForNow && !lines.some(({ problem }) => problem) && waitFor(lines.map(({ outlet }) => outlet));
  return minutes ? <Wait>{t('orders.wait.cart', { wait: duration(minutes) })}</Wait> : null;
}

export function ExpectedTime({ order }) {
  const { t } = useTranslation();
  const { time } = useFormat();
  const now = useNow();
  if (!order.expectedAt || !isOpen(order)) return null;

  const isLate = now > Date.parse(order.expectedAt);
  return (
    <Wait>
      {t(isLate ? 'orders.wait.late' : 'orders.wait.expected', { time: time(order.expectedAt) })}
    </Wait>
  );
}
