import { isOpen } from '@concierge/rules/orderStatus';

import { ordersOfGuests, updateOrder } from '../../models/orders.js';
import { findRow, updateRow } from '../../models/rows.js';

async function forgetNeeds(db, ticket) {
  const { dietarySeen } = await findRow(db, 'tickets', ticket.id);
  await updateRow(db, 'tickets', ticket.id, {
    dietarySeen: { ...dietarySeen, people: {}, confirmed: [] },
  });
}

// A reason for a void is staff's free text, and may speak of the guest.
const withoutWords = (line) => ({ ...line, note: null, voidReason: line.voidReason && 'Voided' });

/** Removes what these guests' orders say about them, and keeps what was sold. */
export async function eraseOrderDetails({ db }, { guestIds }) {
  if (guestIds.length === 0) return;
  for (const order of await ordersOfGuests(db, guestIds)) {
    const record = { ...order, lines: order.lines.map(withoutWords) };
    await updateOrder(db, { id: order.id, record });
    for (const ticket of order.tickets.filter(isOpen)) await forgetNeeds(db, ticket);
  }
}
