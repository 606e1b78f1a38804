import { isOpen } from '@concierge/rules/orders/status';
import { HOUR } from '@concierge/rules/resortTime';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { menuQuery } from '../../api/menu';
import { useOrders, useUnsentOrders } from '../../api/orders/orders';
import { useNow } from '../../hooks/useNow';
import { OpenOrderCard, UnsentOrderCard } from './OrderCards';

// An order that the kitchen cancelled must not simply vanish while the guest waits for it.
const wasJustVoided = ({ times, lines }, now) =>
  now - Date.parse(times.cancelled) < HOUR && lines.every((line) => line.voidReason);

export function OpenOrders() {
  const now = useNow();
  const unsent = useUnsentOrders();
  const orders = useOrders().data?.orders ?? [];

  // Fetched from Home, so that the menu is on the phone before the guest walks out of range.
  const queryClient = useQueryClient();
  useEffect(() => {
    queryClient.prefetchQuery(menuQuery);
  }, [queryClient]);

  return [
    ...unsent.map((entry) => <UnsentOrderCard key={entry.id} entry={entry} />),
    ...orders
      .filter((order) => isOpen(order) || wasJustVoided(order, now))
      .map((order) => <OpenOrderCard key={order.id} order={order} />),
  ];
}
