import { newerOrder } from './status.js';

const newestFirst = (a, b) => b.createdAt.localeCompare(a.createdAt) || b.number - a.number;

/** The pages of `GET /orders` that a client holds, once it has heard of `order`. */
export function withOrder({ orders, hasMore }, order) {
  const held = orders.find(({ id }) => id === order.id);
  // Taking in an order from a page not yet fetched would make the next page skip those between.
  if (!held && hasMore && newestFirst(orders.at(-1), order) < 0) return { orders, hasMore };

  const others = orders.filter((each) => each !== held);
  return { orders: [newerOrder(held, order), ...others].sort(newestFirst), hasMore };
}
