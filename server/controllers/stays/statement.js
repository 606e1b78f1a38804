import { openOrdersOfStay } from '../../models/orders/orders.js';
import { describeStatement } from '../charges/postings.js';

/** A stay's bill, with the orders that are still open and so may yet change it. */
export async function describeStayStatement(ctx, { id }) {
  const statement = await describeStatement(ctx, { id });
  const openOrders = await openOrdersOfStay(ctx.db, id);
  return {
    ...statement,
    openOrders: openOrders
      .map((order) => ({ id: order.id, number: order.number }))
      .sort((a, b) => a.number - b.number),
  };
}
