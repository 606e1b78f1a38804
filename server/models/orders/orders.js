import { sql } from 'kysely';

import { prepared, preparedInsert, preparedOne } from '../database/prepared.js';
import { selectOpenTickets } from './tickets.js';

export const ORDERS_PER_PAGE = 20;

const parseRecords = (rows) => rows.map(({ record }) => JSON.parse(record));

/** Takes the order itself as `record`. */
export const insertOrder = preparedInsert('orders', ['id', 'guestId', 'reservationId', 'record']);

export const updateOrder = prepared((db, { id, record }) =>
  db.updateTable('orders').set({ record }).where('id', '=', id),
);

const selectOrder = preparedOne((db, { id }) =>
  db.selectFrom('orders').select('record').where('id', '=', id),
);

export async function findOrder(db, id) {
  const row = await selectOrder(db, { id });
  return row && JSON.parse(row.record);
}

/** `{sequence}`: how many orders there have been, or null before the first. */
export const findLastSequence = preparedOne((db) =>
  db.selectFrom('orders').select(({ fn }) => fn.max('sequence').as('sequence')),
);

// The row past the page shows that there is another.
const selectPage = (db, guestId) =>
  db
    .selectFrom('orders')
    .select('record')
    .where('guestId', '=', guestId)
    .orderBy('sequence', 'desc')
    .limit(sql.lit(ORDERS_PER_PAGE + 1));

/** Rows whose `record` is still JSON text. */
export const newestOrderRows = prepared((db, { guestId }) => selectPage(db, guestId));

export const earlierOrderRows = prepared((db, { guestId, before }) =>
  selectPage(db, guestId).where(
    'sequence',
    '<',
    db.selectFrom('orders').select('sequence').where('id', '=', before),
  ),
);

export const ordersOfGuests = async (db, guestIds) =>
  parseRecords(
    await db.selectFrom('orders').select('record').where('guestId', 'in', guestIds).execute(),
  );

export const openOrdersOfStay = async (db, reservationId) =>
  parseRecords(
    await db
      .selectFrom('orders')
      .select('record')
      .where('id', 'in', selectOpenTickets(db).select('orderId'))
      .where('reservationId', '=', reservationId)
      .execute(),
  );
