// Where each ticket stands. A board is `{slots, counts}`: a slot is a ticket in one column, or the
// gap that it left there, and `counts` are the columns' sizes when their widths were last shared out.
import { OPEN_STATUSES } from '@concierge/rules/orders/status';

const GAP_MS = 2000;
// A cook may be halfway through making it.
const CANCELLED_GAP_MS = 10_000;

const NARROWEST_LANE = 212;
export const FOLDED_WIDTH = 36;
const TICKETS_IN_SIGHT = 3;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const keyOf = ({ id, status }) => `${id} ${status}`;
const toSlot = (ticket) => ({ key: keyOf(ticket), status: ticket.status, ticket, leftAt: null });

const oldestFirst = ({ ticket: a }, { ticket: b }) =>
  Date.parse(a.dueAt) - Date.parse(b.dueAt) || a.orderNumber - b.orderNumber;

export const isGap = (slot) => slot.leftAt !== null;

/** The board with these changes, and nothing moved: what left is a gap, and what came goes last. */
export function follow({ slots, counts }, { tickets, finished }, now) {
  const latest = new Map([...finished, ...tickets].map((ticket) => [ticket.id, ticket]));
  const standing = new Set(tickets.map(keyOf));
  const known = new Set(slots.map(({ key }) => key));
  const kept = slots.map((slot) => ({
    ...slot,
    ticket: latest.get(slot.ticket.id) ?? slot.ticket,
    leftAt: standing.has(slot.key) ? null : (slot.leftAt ?? now),
  }));
  const come = tickets.filter((ticket) => !known.has(keyOf(ticket))).map(toSlot);
  return { slots: [...kept, ...come], counts };
}

const hasBeenRead = ({ ticket, leftAt }, now) =>
  now - leftAt >= (ticket.status === 'cancelled' ? CANCELLED_GAP_MS : GAP_MS);

/** Closes the gaps that have had their time, and shares out the width afresh. */
export function tidy({ slots }, now) {
  const kept = slots.filter((slot) => !isGap(slot) || !hasBeenRead(slot, now)).sort(oldestFirst);
  const counts = OPEN_STATUSES.map(
    (status) => kept.filter((slot) => slot.status === status).length,
  );
  return { slots: kept, counts };
}

export const arrange = (tickets) => tidy({ slots: tickets.map(toSlot) });

const outline = ({ slots, counts }) => String([counts, slots.map(({ key }) => key)]);

export const isTidy = (board, now) => outline(board) === outline(tidy(board, now));

/**
 * How many tickets wide each column is. When they need the room, the empty ones fold to 0, except
 * the first, so that a new order always shows at once.
 */
export function shareLanes(counts, width) {
  const needed = counts.map((count) => Math.max(1, Math.ceil(count / TICKETS_IN_SIGHT)));
  const lanesIn = (room) => Math.max(counts.length, Math.floor(room / NARROWEST_LANE));
  if (sum(needed) <= lanesIn(width)) return needed;

  const lanes = counts.map((count, column) => (count > 0 || column === 0 ? 1 : 0));
  const folded = counts.length - sum(lanes);
  const most = Math.max(sum(lanes), Math.floor((width - folded * FOLDED_WIDTH) / NARROWEST_LANE));
  while (sum(lanes) < most) {
    const depths = counts.map((count, column) => count / (lanes[column] || 1));
    lanes[depths.indexOf(Math.max(...depths))] += 1;
  }
  return lanes;
}
