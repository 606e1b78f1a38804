import { randomUUID } from 'node:crypto';

import { groupBy } from '@concierge/rules/groupBy';
import { totalOf } from '@concierge/rules/menu/pricing';
import { liveLines, settleOrder } from '@concierge/rules/orders/status';
import { toInstant } from '@concierge/rules/resortTime';

import { updateOrder } from '../../models/orders/orders.js';
import { recordStep } from '../../models/orders/tickets.js';
import { findRow } from '../../models/rows.js';
import { to } from '../audiences.js';
import { enterInLedger, loadRefundsDue, reverseInLedger } from '../charges/ledger.js';
import { staffIdOf } from '../guests/forGuest.js';
import { currentMenu } from '../menu.js';
import { notifyGuests } from '../notices/notices.js';
import { toReply } from './reply.js';

/** Front of house watches every order. */
export const departmentsFollowing = (menu, { tickets }) => [
  ...new Set(['front', ...tickets.map(({ outletId }) => menu.outlets.get(outletId).department)]),
];

/** Returns the reply that it announced. */
export function announceOrder(tx, menu, order) {
  const reply = toReply(order);
  const departments = departmentsFollowing(menu, order).map(to.department);
  tx.announce('order.status', reply, [to.guest(order.guestId), ...departments]);
  return reply;
}

const listDishes = (lines) => lines.map(({ qty, name }) => `${qty} × ${name}`).join(', ');

export const chargeOrder = (tx, { id, number, reservationId, guestId, lines }, firstTriedAt) =>
  enterInLedger(tx, {
    ...{ kind: 'order', reservationId, guestId, orderId: id, orderNumber: number },
    earliestAt: firstTriedAt ?? null,
    description: listDishes(lines),
    parts: [...groupBy(lines, 'outletId')].map(([outletId, sold]) => ({
      outletId,
      description: listDishes(sold),
      amountIdr: totalOf(sold),
    })),
  });

/** Refunds the `lines` that have just come off the order, less what a credit has refunded already. */
async function refundLines(tx, order, { kind, reason }, lines) {
  if (totalOf(lines) === 0) return;
  const { id: orderId, reservationId } = order;
  const charge = await findRow(tx.db, 'charges', { reservationId, orderId, kind: 'order' });
  const [live, off] = [liveLines(order), lines].map((each) => groupBy(each, 'outletId'));
  const due = await loadRefundsDue(tx.db, charge, (outletId) => totalOf(live.get(outletId) ?? []));
  const parts = due.map((part) => ({
    ...part,
    description: listDishes(off.get(part.outletId) ?? lines),
  }));
  await reverseInLedger(tx, charge, { kind, reason, description: listDishes(lines), parts });
}

const NOTICES = { void: 'dishes_voided', cancellation: 'order_cancelled' };

/** Leaves the guest a notice of the `lines` that someone else's change took off their order. */
async function tellGuest(tx, order, { kind, reason }, lines) {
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

/** A part that is voided becomes a line of its own, and what is left keeps the id. */
function voidLine(line, qty = line.qty, voiding) {
  if (qty === line.qty) return [{ ...line, ...voiding }];
  return [
    { ...line, qty: line.qty - qty },
    { ...line, id: randomUUID(), qty, ...voiding },
  ];
}

const unpaidLines = (order) => order.lines.filter((line) => !liveLines(order).includes(line));

/** What each kind of change sets on the order. */
const CHANGES = {
  step: ({ tickets }, { ticketId, status }) => ({
    tickets: tickets.map((ticket) => (ticket.id === ticketId ? { ...ticket, status } : ticket)),
  }),
  void: ({ lines }, { lineIds, qty, reason }, { at, staffId }) => ({
    lines: lines.flatMap((line) =>
      lineIds.includes(line.id)
        ? voidLine(line, qty, { voidReason: reason, voidedAt: at, voidedBy: staffId })
        : line,
    ),
  }),
  cancellation: ({ tickets }, { reason }) => ({
    tickets: tickets.map((ticket) => ({ ...ticket, status: 'cancelled' })),
    cancelReason: reason,
  }),
  move: (order, { place, from }, { at }) => ({ ...place, movedAt: at, movedFrom: from }),
  // Nothing in the order changes, but its new version brings a ticket's `seen` to every board.
  dietary: () => ({}),
};

/**
 * The one way that a placed order changes. Its status, total, times, ledger, notice and event all follow
 * from `change`, whose `kind` is one of `CHANGES`, so they can't disagree. Returns the new reply.
 */
export async function reviseOrder(tx, order, change) {
  const step = { at: toInstant(tx.now()), staffId: staffIdOf(tx) };
  const revised = settleOrder({ ...order, ...CHANGES[change.kind](order, change, step) }, step.at);
  if (revised.status === 'cancelled') revised.cancelledBy = step.staffId;
  await updateOrder(tx.db, revised);

  for (const [index, ticket] of revised.tickets.entries()) {
    if (ticket.status !== order.tickets[index].status) await recordStep(tx.db, ticket, step);
  }

  const alreadyOff = new Set(unpaidLines(order).map(({ id }) => id));
  const lines = unpaidLines(revised).filter(({ id }) => !alreadyOff.has(id));
  await refundLines(tx, revised, change, lines);
  await tellGuest(tx, revised, change, lines);

  return announceOrder(tx, await currentMenu(tx), revised);
}
