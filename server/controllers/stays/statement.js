import { hasStarted, isOpen } from '@concierge/rules/bookings';

import { bookingsOfStay } from '../../models/bookings/bookings.js';
import { openOrdersOfStay } from '../../models/orders/orders.js';
import { describeStatement } from '../charges/statement.js';

/** A stay's bill, with the orders and the started bookings that are still open, and so may yet change it. */
export async function describeStayStatement(ctx, { id }) {
  const statement = await describeStatement(ctx, { id });
  const openOrders = await openOrdersOfStay(ctx.db, id);
  const bookings = await bookingsOfStay(ctx.db, { stayId: id });
  return {
    ...statement,
    openOrders: openOrders
      .map((order) => ({ id: order.id, number: order.number }))
      .sort((a, b) => a.number - b.number),
    unsettledBookings: bookings
      .filter((booking) => isOpen(booking) && hasStarted(booking, ctx.now()))
      .map(({ id, resourceName, start }) => ({ id, resourceName, start })),
  };
}
