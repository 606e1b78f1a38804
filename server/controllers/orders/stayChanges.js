// What a change to a stay does to its open orders. `stay` is the stay as it will be.
import { isWithinStay } from '@concierge/rules/orders/later';

import { findVillaOfStay } from '../../models/orders/destinations.js';
import { openOrdersOfStay } from '../../models/orders/orders.js';
import { villaDestination } from './destination.js';
import { toReply } from './reply.js';
import { reviseOrder } from './revise.js';

const NOT_BEGUN = ['placed', 'accepted', 'cancelled'];

/** One that an outlet has begun, or that is already late, is for staff to deliver or void. */
function isBeyondStay({ now, resort }, order, stay, removedIds) {
  const time = Date.parse(order.deliverAt);
  const isAhead = time > now() && order.tickets.every(({ status }) => NOT_BEGUN.includes(status));
  if (!isAhead) return false;
  return removedIds.includes(order.guestId) || !isWithinStay(time, stay, resort.utcOffset);
}

/** The orders for later that `followStay` would cancel. */
export const ordersBeyondStay = async (ctx, stay, removedIds = []) =>
  (await openOrdersOfStay(ctx.db, stay.id))
    .filter((order) => isBeyondStay(ctx, order, stay, removedIds))
    .map(toReply);

/** Once the stay is saved: refunds what it no longer covers, and sends the rest to its villa. */
export async function followStay(tx, stay, removedIds = []) {
  const { number } = await findVillaOfStay(tx.db, { reservationId: stay.id });
  for (const order of await openOrdersOfStay(tx.db, stay.id)) {
    if (isBeyondStay(tx, order, stay, removedIds)) {
      await reviseOrder(tx, order, { kind: 'cancellation', reason: { code: 'stayEnded' } });
    } else if (!order.spotId && order.destination.villaNumber !== number) {
      const place = { destination: villaDestination(number) };
      await reviseOrder(tx, order, { kind: 'move', place, from: order.destination });
    }
  }
}
