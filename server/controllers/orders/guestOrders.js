import { canCancel, isOpen } from '@concierge/rules/orders/status';
import { toInstant } from '@concierge/rules/resortTime';

import {
  earlierOrderRows,
  findOrder,
  newestOrderRows,
  ORDERS_PER_PAGE,
} from '../../models/orders/orders.js';
import { findReceipt } from '../../models/receipts.js';
import { notFound, wrongStatus } from '../../refusal.js';
import { once } from '../transaction.js';
import { ownVilla, resolveDestination } from './destination.js';
import { PLACING } from './place.js';
import { reviseOrder } from './revise.js';

export async function showOrder({ db, actor }, { id }) {
  const order = await findOrder(db, id);
  if (order?.guestId !== actor.id) throw notFound();
  return order;
}

/** Answers JSON text: the stored orders go out as they are, neither parsed nor encoded again. */
export async function listOrders({ db, actor }, { before, clientId }) {
  if (clientId) {
    const receipt = await findReceipt(db, { actorId: actor.id, clientId, kind: PLACING });
    const orders = receipt ? [await findOrder(db, receipt.recordId)] : [];
    return JSON.stringify({ orders, hasMore: false });
  }

  const rows = await (before ? earlierOrderRows : newestOrderRows)(db, {
    guestId: actor.id,
    before,
  });
  const records = rows.slice(0, ORDERS_PER_PAGE).map(({ record }) => record);
  return `{"orders":[${records.join(',')}],"hasMore":${rows.length > ORDERS_PER_PAGE}}`;
}

/** A guest's change to their own order. `decide` returns the changes, or null if there are none. */
const changeOwnOrder = (kind, decide) =>
  once(kind, {
    async work(tx, input) {
      const order = await showOrder(tx, input);
      const changes = await decide(tx, order, input);
      return changes ? reviseOrder(tx, { order, reservationId: tx.actor.stay.id }, changes) : order;
    },
    reload: (tx, id) => findOrder(tx.db, id),
  });

export const cancelOrder = changeOwnOrder('order.cancel', (tx, order) => {
  if (order.status === 'cancelled') return null;
  if (!canCancel(order)) {
    throw wrongStatus('This order has been accepted. Please message the kitchen to change it');
  }
  return { tickets: order.tickets.map((ticket) => ({ ...ticket, status: 'cancelled' })) };
});

export const moveOrder = changeOwnOrder('order.move', async (tx, order, input) => {
  if (!isOpen(order)) throw wrongStatus(`This order has already been ${order.status}`);
  const place = await resolveDestination(tx, input);
  if (place.spotId === order.spotId) return null;
  const former = order.spotId ? order.destination : await ownVilla(tx);
  return { ...place, movedAt: toInstant(tx.now()), movedFrom: former.label };
});
