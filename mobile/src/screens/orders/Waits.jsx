import { waitFor } from '@concierge/rules/menu/pace';
import { isOpen } from '@concierge/rules/orders/status';
import { useTranslation } from 'react-i18next';
import { Icon, Inline, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';

function Wait({ children }) {
  return (
    <Inline gap="xs">
      <Icon name="clock-outline" size={18} color="muted" />
      <Text color="muted">{children}</Text>
    </Inline>
  );
}

/** How long these lines would take if they were ordered now. */
export function CartWait({ lines }) {
  const { t } = useTranslation();
  const { duration } = useFormat();
  const minutes =
    !lines.some(({ problem }) => problem) && waitFor(lines.map(({ outlet }) => outlet));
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
