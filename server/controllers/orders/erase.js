import { ordersOfGuests, updateOrder } from '../../models/orders/orders.js';

// A reason may speak of the guest.
const erased = (reason) => reason && { code: 'erased' };

/** Removes what these guests' finished orders say about them, and keeps what was sold. */
export async function eraseOrderDetails({ db }, { guestIds }) {
  for (const order of await ordersOfGuests(db, guestIds)) {
    await updateOrder(db, {
      ...order,
      cancelReason: erased(order.cancelReason),
      lines: order.lines.map((line) => ({
        ...line,
        note: null,
        voidReason: erased(line.voidReason),
      })),
    });
  }
}
