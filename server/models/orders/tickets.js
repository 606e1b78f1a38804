import { sql } from 'kysely';

import { prepared, preparedInsert, preparedOne } from '../database/prepared.js';

// Written as a literal, because a bound value would not match the partial index.
export const selectOpenTickets = (db) =>
  db.selectFrom('tickets').where('isOpen', '=', sql.lit(true));

export const insertTicket = preparedInsert('tickets', [
  'id',
  'orderId',
  'outletId',
  'isOpen',
  'dietarySeen',
]);

/** Takes a ticket off the board, and forgets the dietary needs that it no longer has a use for. */
export const closeTicket = prepared((db, { id }) =>
  db.updateTable('tickets').set({ isOpen: false, dietarySeen: null }).where('id', '=', id),
);

const withOrderAndStay = (tickets) =>
  tickets
    .innerJoin('orders', 'orders.id', 'tickets.orderId')
    .innerJoin('outlets', 'outlets.id', 'tickets.outletId')
    .innerJoin('guests', 'guests.id', 'orders.guestId')
    .innerJoin('reservations', 'reservations.id', 'orders.reservationId')
    .innerJoin('villas', 'villas.id', 'reservations.villaId')
    .select([
      'tickets.id',
      'dietarySeen',
      'record',
      'sequence',
      'department',
      'outlets.position as outletPosition',
      'orders.reservationId',
      'guests.name as guestName',
      'villas.number as villaNumber',
    ]);

const withOrder = ({ record, ...row }) => ({ order: JSON.parse(record), ...row });

const selectTicket = preparedOne((db, { id }) =>
  withOrderAndStay(db.selectFrom('tickets')).where('tickets.id', '=', id),
);

export async function findTicket(db, id) {
  const row = await selectTicket(db, { id });
  return row && withOrder(row);
}

const selectBoard = prepared((db) => withOrderAndStay(selectOpenTickets(db)));

/** Oldest first. Sorted here, so that no query planner is tempted to walk every past order. */
export const openTickets = async (db) =>
  (await selectBoard(db))
    .sort((a, b) => a.sequence - b.sequence || a.outletPosition - b.outletPosition)
    .map(withOrder);

const selectOfOrder = prepared((db, { orderId }) =>
  withOrderAndStay(selectOpenTickets(db))
    .where('tickets.orderId', '=', orderId)
    .orderBy('outlets.position'),
);

export const openTicketsOfOrder = async (db, orderId) =>
  (await selectOfOrder(db, { orderId })).map(withOrder);
