import { isOpen, liveLines, settleOrder } from '@concierge/rules/orders/status';
import { toInstant } from '@concierge/rules/resortTime';

import { updateOrder } from '../../models/orders/orders.js';
import { closeTicket } from '../../models/orders/tickets.js';
import { to } from '../audiences.js';
import { enterInLedger } from '../charges/ledger.js';
import { currentMenu } from '../menu.js';

/** Front of house watches every order. */
export const departmentsFollowing = (menu, order) => [
  ...new Set(['front', ...order.outletIds.map((id) => menu.outlets.get(id).department)]),
];

export const announceOrder = (tx, menu, order) =>
  tx.announce('order.status', order, [
    to.guest(order.guestId),
    ...departmentsFollowing(menu, order).map(to.department),
  ]);

/**
 * The one way that a placed order changes. Its status, total, ledger, board and event all follow
 * from `changes`, so they can't disagree. Returns the new version.
 */
export async function reviseOrder(tx, { order, reservationId }, changes) {
  const revised = settleOrder({ ...order, ...changes }, toInstant(tx.now()));
  await updateOrder(tx.db, { id: order.id, record: revised });

  for (const [index, ticket] of revised.tickets.entries()) {
    if (isOpen(order.tickets[index]) && !isOpen(ticket)) await closeTicket(tx.db, ticket);
  }

  const stillLive = new Set(liveLines(revised).map(({ id }) => id));
  await enterInLedger(tx, {
    kind: tx.actor.type === 'guest' ? 'cancellation' : 'void',
    order,
    reservationId,
    lines: liveLines(order).filter(({ id }) => !stillLive.has(id)),
  });

  announceOrder(tx, await currentMenu(tx), revised);
  return revised;
}
