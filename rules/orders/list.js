import { newerOrder } from './status.js';

const newestFirst = (a, b) => b.createdAt.localeCompare(a.createdAt) || b.number - a.number;

/** The pages of `GET /orders` that a client holds, once it has heard of `order`. */
export function withOrder(pages, order) {
  const isSame = ({ id }) => id === order.id;
  // Taking in an order from a page not yet fetched would make the next page skip those between.
  const home = pages.find(
    ({ orders, hasMore }) =>
      !hasMore || orders.some(isSame) || newestFirst(orders.at(-1), order) >= 0,
  );
  if (!home) return pages;

  const others = home.orders.filter((each) => !isSame(each));
  const orders = [newerOrder(home.orders.find(isSame), order), ...others].sort(newestFirst);
  return pages.map((page) => (page === home ? { ...page, orders } : page));
}
