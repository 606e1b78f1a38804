import { USUAL_VOID_REASONS } from '@concierge/rules/orders/words';

import { ordersOfGuests, updateOrder } from '../../models/orders/orders.js';

// A reason for a void is staff's free text, and may speak of the guest.
const withoutWords = (line) => ({
  ...line,
  note: null,
  voidReason: line.voidReason && USUAL_VOID_REASONS.erased,
});

/** Removes what these guests' finished orders say about them, and keeps what was sold. */
export async function eraseOrderDetails({ db }, { guestIds }) {
  for (const order of await ordersOfGuests(db, guestIds)) {
    const record = { ...order, lines: order.lines.map(withoutWords) };
    await updateOrder(db, { id: order.id, record });
  }
}
