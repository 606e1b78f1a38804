import { isOpen } from '@concierge/rules/orders/status';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { menuQuery } from '../../api/menu';
import { useOrders, useUnsentOrders } from '../../api/orders/orders';
import { ChosenSpotCard } from './cart/ChosenSpotCard';
import { OpenOrderCard, UnsentOrderCard } from './OrderCards';

export function OpenOrders() {
  const unsent = useUnsentOrders();
  const orders = useOrders().data?.orders ?? [];

  // Fetched from Home, so that the menu is on the phone before the guest walks out of range.
  const queryClient = useQueryClient();
  useEffect(() => {
    queryClient.prefetchQuery(menuQuery);
  }, [queryClient]);

  return [
    ...unsent.map((entry) => <UnsentOrderCard key={entry.id} entry={entry} />),
    ...orders.filter(isOpen).map((order) => <OpenOrderCard key={order.id} order={order} />),
    <ChosenSpotCard key="spot" />,
  ];
}
