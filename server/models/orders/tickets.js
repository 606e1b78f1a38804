import { groupBy } from '@concierge/rules/groupBy';
import { isOpen } from '@concierge/rules/orders/status';

import { prepared, preparedInsert } from '../database/prepared.js';
import { withGuest } from '../guests/guests.js';
import { updateRow } from '../rows.js';
import { selectOpenTickets, toOrder, withWholeOrder } from './orders.js';
import { stepColumns } from './steps.js';

export const insertTicket = preparedInsert('tickets', [
  ...['id', 'orderId', 'position', 'outletId', 'outletName'],
  ...['status', 'isOpen', 'dietarySeen', 'placedAt', 'placedBy'],
]);

/** Takes `{at, staffId}`. A ticket that leaves the board forgets the party's dietary needs. */
export const recordStep = (db, ticket, step) =>
  updateRow(db, 'tickets', ticket.id, {
    status: ticket.status,
    ...stepColumns(ticket.status, step),
    ...(!isOpen(ticket) && { isOpen: false, dietarySeen: null }),
  });

const withStay = (tickets) =>
  withGuest(tickets.innerJoin('orders', 'orders.id', 'tickets.orderId'), 'orders.guestId')
    .innerJoin('outlets', 'outlets.id', 'tickets.outletId')
    .select(['sequence', 'outlets.department', 'outlets.position as outletPosition']);

const withOrderAndStay = (tickets) =>
  withWholeOrder(withStay(tickets))
    .select(['tickets.id as cardId', 'tickets.dietarySeen'])
    .leftJoin('staff as runner', 'runner.id', 'tickets.onTheWayBy')
    .select(['runner.name as takenOutBy', 'tickets.deliveredAt as handedAt'])
    .select('tickets.cancelledAt as calledOffAt');

function toTicket(rows) {
  const { cardId: id, dietarySeen, department, reservationId, guestName, villaNumber } = rows[0];
  const { guestLanguage, takenOutBy, handedAt, calledOffAt } = rows[0];
  return {
    id,
    dietarySeen,
    department,
    reservationId,
    guestName,
    guestLanguage,
    villaNumber,
    takenOutBy,
    finishedAt: handedAt ?? calledOffAt,
    order: toOrder(rows),
  };
}

// Sorted here, so that no query planner is tempted to walk every past order.
const oldestFirst = (a, b) => a.sequence - b.sequence || a.outletPosition - b.outletPosition;

const toTickets = (rows) => [...groupBy(rows.sort(oldestFirst), 'cardId').values()].map(toTicket);

const selectOne = prepared((db, { id }) =>
  withOrderAndStay(db.selectFrom('tickets')).where('tickets.id', '=', id),
);

export const findTicket = async (db, id) => toTickets(await selectOne(db, { id }))[0];

export const openTickets = async (db) =>
  toTickets(await withOrderAndStay(selectOpenTickets(db)).execute());

/** Oldest first. A chore asks several times a minute, so it leaves out the orders' lines. */
export async function ticketsToAccept(db, placedBefore) {
  const rows = await withStay(selectOpenTickets(db))
    .where('tickets.status', '=', 'placed')
    .where('tickets.placedAt', '<', placedBefore)
    .select(['tickets.id', 'tickets.outletName', 'tickets.placedAt as createdAt'])
    .select(['orders.number', 'orders.guestId', 'orders.deliverAt', 'outlets.leadMin'])
    .execute();
  return rows.sort(oldestFirst);
}

export async function ticketsFinishedSince(db, instant) {
  const since = (column) => db.selectFrom('tickets').select('id').where(column, '>=', instant);
  const finished = since('deliveredAt').unionAll(since('cancelledAt'));
  return toTickets(
    await withOrderAndStay(db.selectFrom('tickets')).where('tickets.id', 'in', finished).execute(),
  );
}

export const openTicketsOfOrder = async (db, orderId) =>
  toTickets(
    await withOrderAndStay(selectOpenTickets(db)).where('tickets.orderId', '=', orderId).execute(),
  );
