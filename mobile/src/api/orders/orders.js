import { isAllergy } from '@concierge/rules/dietary/needs';
import { possibleNeedsOf } from '@concierge/rules/dietary/verdict';
import { onceEach } from '@concierge/rules/onceEach';
import { withOrder } from '@concierge/rules/orders/list';
import { isOpen, newerOrder } from '@concierge/rules/orders/status';
import { replaceEqualDeep, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useTranslating } from '../../stores/glossary';
import { useOutboxEntries } from '../../stores/outbox';
import { api } from '../client';
import { useParty } from '../dietary/guest';
import { refetch, updateCached } from '../queryClient';
import { checkedSpot, destinationFields } from './spots';

// Not `orders`: a phone may still have an unpaged list saved under that key.
const ORDERS = ['orderPages'];
export const ORDER_CONFLICTS = ['orderConflicts'];
const orderKey = (id) => ['order', id];

export const fetchOrders = async (params) => (await api.get('/orders', { params })).data;

const ordersIn = ({ pages }) => pages.flatMap(({ orders }) => orders);

/** Takes in a copy of an order, from a reply or an event. */
export function receiveOrder(order) {
  updateCached(ORDERS, (held) => {
    const known = ordersIn(held).find(({ id }) => id === order.id);
    return { ...held, pages: withOrder(held.pages, replaceEqualDeep(known, order)) };
  });
  updateCached(orderKey(order.id), (held) => newerOrder(held, order));
  refetch([...ORDER_CONFLICTS, order.id]);
}

/** An order keeps the resort's names as they were when it was placed. */
const translateOrder = (order, resortText) => ({
  ...order,
  destination: { ...order.destination, area: resortText(order.destination.area) },
  tickets: order.tickets.map((each) => ({ ...each, outletName: resortText(each.outletName) })),
  lines: order.lines.map((line) => ({
    ...line,
    name: resortText(line.name, line.itemId),
    modifiers: line.modifiers.map((option) => ({
      ...option,
      name: resortText(option.name, option.id),
    })),
  })),
});

const translatorFor = onceEach((resortText) =>
  onceEach((order) => translateOrder(order, resortText)),
);

const joinPages = (held, resortText) => ({
  orders: ordersIn(held).map(translatorFor(resortText)),
  hasMore: held.pages.at(-1).hasMore,
});

/** `{ orders, hasMore }`, newest first. */
export const useOrders = () =>
  useInfiniteQuery({
    queryKey: ORDERS,
    queryFn: ({ pageParam }) => fetchOrders({ before: pageParam }),
    initialPageParam: null,
    getNextPageParam: ({ orders, hasMore }) => (hasMore ? orders.at(-1).id : null),
    select: useTranslating(joinPages),
    // It matches by position, so a new order would make a new object, and a new card, of every other.
    structuralSharing: false,
  });

/** The outbox's orders, newest first, less any that an event has shown to have arrived. */
export function useUnsentOrders() {
  const placed = useOrders().data?.orders ?? [];
  return useOutboxEntries('order')
    .filter((entry) => !placed.some(({ clientId }) => clientId === entry.id))
    .reverse();
}

/** The query for a placed order, by its own id or by the `clientId` that it was sent under. */
export function useOrder(id) {
  const list = useOrders();
  const listed = list.data?.orders.find((order) => [order.id, order.clientId].includes(id));
  const isElsewhere = Boolean(list.data) && !listed && !list.isFetching;
  const alone = useQuery({
    queryKey: orderKey(id),
    queryFn: async () => (await api.get(`/orders/${encodeURIComponent(id)}`)).data,
    enabled: isElsewhere,
    select: useTranslating(translateOrder),
  });
  return isElsewhere ? alone : { ...list, data: listed ?? alone.data };
}

/** The allergy conflicts that have arisen since an order was placed, until the guest accepts them. */
export function useUnansweredConflicts(order) {
  const hasAllergies = useParty().flatMap(possibleNeedsOf).some(isAllergy);
  const enabled = hasAllergies && isOpen(order);
  const { data } = useQuery({
    queryKey: [...ORDER_CONFLICTS, order.id],
    queryFn: async () => (await api.get(`/orders/${order.id}/conflicts`)).data,
    enabled,
  });
  return enabled && data ? data.conflicts : [];
}

function useOrderChange(send) {
  return useMutation({
    mutationFn: async (change) => (await send(change)).data,
    onSuccess: receiveOrder,
    onError({ error }) {
      if (error === 'wrong_status') refetch(ORDERS);
      if (error === 'dietary_conflict') refetch(ORDER_CONFLICTS);
    },
  });
}

export const useCancelOrder = (id) => useOrderChange(() => api.post(`/orders/${id}/cancel`, {}));

export const useAcceptConflicts = (id) =>
  useOrderChange((acceptedConflicts) =>
    api.post(`/orders/${id}/conflicts/accept`, { acceptedConflicts }),
  );

/** Takes a spot, or null for the villa. */
export const useMoveOrder = (id) =>
  useOrderChange(async (spot) =>
    api.patch(
      `/orders/${encodeURIComponent(id)}/destination`,
      destinationFields(await checkedSpot(spot)),
    ),
  );
