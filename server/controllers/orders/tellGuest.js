import { notifyGuests } from '../notices/notices.js';

const NOTICES = { void: 'dishes_voided', cancellation: 'order_cancelled' };

/** Leaves the guest a notice of the `lines` that someone else's change took off their order. */
export async function tellGuest(tx, order, { kind, reason }, lines) {
  if (lines.length === 0) return;
  await notifyGuests(tx, [order.guestId], {
    kind: NOTICES[kind],
    details: {
      orderId: order.id,
      number: order.number,
      deliverAt: order.deliverAt,
      dishes: lines.map(({ qty, name }) => ({ qty, name })),
      reason,
    },
  });
}
