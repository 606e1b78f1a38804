import { totalOf } from '../menu/pricing.js';
import { isOverdue as hasWaitedTooLong } from '../waiting.js';

/** The timeline of an order, and of each of its tickets. */
export const ORDER_STEPS = ['placed', 'accepted', 'preparing', 'on_the_way', 'delivered'];
export const ORDER_STATUSES = [...ORDER_STEPS, 'cancelled'];
export const OPEN_STATUSES = ORDER_STEPS.slice(0, -1);

/** For an order or a ticket: neither delivered nor cancelled. */
export const isOpen = ({ status }) => OPEN_STATUSES.includes(status);

export const canCancel = (order) => order.status === 'placed';

export const nextStatus = (ticket) =>
  isOpen(ticket) ? ORDER_STEPS[ORDER_STEPS.indexOf(ticket.status) + 1] : null;

export const isOverdue = (ticket, now) =>
  ticket.status === 'placed' && hasWaitedTooLong(ticket.dueAt ?? ticket.createdAt, now);

/** The status that an order's tickets give it. It never returns to placed, whatever is voided. */
export function statusFromTickets({ status, tickets }) {
  const steps = tickets
    .filter((ticket) => ticket.status !== 'cancelled')
    .map((ticket) => ORDER_STEPS.indexOf(ticket.status));
  if (steps.length === 0) return 'cancelled';
  if (status === 'placed' && Math.max(...steps) === 0) return 'placed';
  return ORDER_STEPS[Math.max(1, Math.min(...steps))];
}

export const linesOf = (order, ticket) =>
  order.lines.filter((line) => line.outletId === ticket.outletId);

export const unvoided = (lines) => lines.filter((line) => !line.voidReason);

export const voided = (lines) => lines.filter((line) => line.voidReason);

/** The lines that the room pays for. */
export const liveLines = (order) => (order.status === 'cancelled' ? [] : unvoided(order.lines));

/** The order's next version, once its tickets or lines have changed at the instant `at`. */
export function settleOrder(order, at) {
  const tickets = order.tickets.map((ticket) =>
    unvoided(linesOf(order, ticket)).length > 0 ? ticket : { ...ticket, status: 'cancelled' },
  );
  const status = statusFromTickets({ status: order.status, tickets });
  // Voiding the slowest ticket can carry the order past several steps at once.
  const reached =
    status === 'cancelled' ? [status] : ORDER_STEPS.slice(0, ORDER_STEPS.indexOf(status) + 1);
  return {
    ...order,
    tickets,
    status,
    times: {
      ...order.times,
      ...Object.fromEntries(reached.map((step) => [step, order.times[step] ?? at])),
    },
    totalIdr: totalOf(unvoided(order.lines)),
    version: order.version + 1,
  };
}

/** Of two copies of one order, the one to keep: a late reply must not undo a newer event. */
export const newerOrder = (held, arrived) =>
  held && held.version > arrived.version ? held : arrived;
