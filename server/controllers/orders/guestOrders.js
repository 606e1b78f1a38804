import { canCancel, isOpen } from '@concierge/rules/orders/status';

import { findOrder, ORDERS_PER_PAGE, pageOfOrders } from '../../models/orders/orders.js';
import { findReceipt } from '../../models/receipts.js';
import { notFound, wrongStatus } from '../../refusal.js';
import { forGuest } from '../guests/forGuest.js';
import { once } from '../transaction.js';
import { ownVilla, resolveDestination } from './destination.js';
import { PLACING, reloadOrder } from './place.js';
import { toReply } from './reply.js';
import { reviseOrder } from './revise.js';

export async function findOwnOrder({ db, guest }, { id }) {
  const order = await findOrder(db, id);
  if (order?.guestId !== guest.id) throw notFound();
  return order;
}

export const showOrder = async (ctx, input) => toReply(await findOwnOrder(ctx, input));

export async function listOrders(ctx, { before, clientId }) {
  if (clientId) {
    const receipt = await findReceipt(ctx.db, { actorId: ctx.actor.id, clientId, kind: PLACING });
    return { orders: receipt ? [await reloadOrder(ctx, receipt.recordId)] : [], hasMore: false };
  }

  const orders = await pageOfOrders(ctx.db, { guestId: ctx.guest.id, before });
  return {
    orders: orders.slice(0, ORDERS_PER_PAGE).map(toReply),
    hasMore: orders.length > ORDERS_PER_PAGE,
  };
}

/** A change to the guest's own order. `decide` returns it, or null if there is none to make. */
const changeOwnOrder = (kind, decide) =>
  once(kind, {
    work: forGuest(async (tx, input) => {
      const order = await findOwnOrder(tx, input);
      const change = await decide(tx, order, input);
      return change ? reviseOrder(tx, order, change) : toReply(order);
    }),
    reload: reloadOrder,
  });

export const cancelOrder = changeOwnOrder('order.cancel', (tx, order) => {
  if (order.status === 'cancelled') return null;
  if (!canCancel(order)) throw wrongStatus('order_accepted');
  return { kind: 'cancellation', reason: { code: 'guestAsked' } };
});

export const moveOrder = changeOwnOrder('order.move', async (tx, order, input) => {
  if (!isOpen(order)) throw wrongStatus(`order_${order.status}`);
  const place = await resolveDestination(tx, input);
  if (place.spotId === order.spotId) return null;
  return { kind: 'move', place, from: order.spotId ? order.destination : await ownVilla(tx) };
});
