/**
 * An order, as the server holds it. `toReply` in controllers/orders/reply.js makes the API's.
 *
 *   {id, number, version, clientId, guestId, reservationId, status, totalIdr, deliverAt, expectedAt,
 *    spotId, destination, movedAt, movedFrom, times: {[status]: instant},
 *    placedBy, takenBy, cancelledBy, cancelReason,
 *    tickets: [{id, outletId, outletName, status}], lines}
 *
 * - A line is `{id, orderId, itemId, outletId, name, qty, unitPriceIdr, modifiers, note,
 *   forGuestId, voidReason}`, with the names and prices of the moment. Voiding adds `voidedAt`
 *   and `voidedBy`.
 * - `destination` and `movedFrom` are `{type: 'villa', villaNumber}` or `{type: 'spot', label, area}`.
 * - A reason is `{code, params?}`, or `{text}` as it was typed.
 * - Each `…By` is a staff member's id, or null when the guest acted or nobody did.
 *   `takenBy` alone is a name: that of `placedBy`.
 */
import { groupBy } from '@concierge/rules/groupBy';
import { sql } from 'kysely';

import { prepared, preparedInsert, preparedOne } from '../database/prepared.js';
import { TIME_COLUMNS, timeColumnsOf, timesIn } from './steps.js';

export const ORDERS_PER_PAGE = 20;

const FIXED = ['id', 'number', 'clientId', 'guestId', 'reservationId', 'placedBy', 'expectedAt'];
const CHANGING = [
  ...['version', 'status', 'totalIdr', 'deliverAt', 'lines', 'cancelledBy', 'cancelReason'],
  ...['spotId', 'destination', 'movedAt', 'movedFrom'],
];
const FIELDS = [...FIXED, ...CHANGING];

function pick(row, columns) {
  const picked = {};
  for (const column of columns) picked[column] = row[column];
  return picked;
}

const toRow = (order) => Object.assign(timeColumnsOf(order.times), order);

const insertRow = preparedInsert('orders', [...FIELDS, ...TIME_COLUMNS]);

export const insertOrder = (db, order) => insertRow(db, toRow(order));

const updateChanging = prepared((db, row) =>
  db
    .updateTable('orders')
    .set(pick(row, [...CHANGING, ...TIME_COLUMNS]))
    .where('id', '=', row.id),
);

export const updateOrder = (db, order) => updateChanging(db, toRow(order));

/** Adds to a query on `orders` what `toOrder` needs: a row for each ticket, all read at one moment. */
export const withWholeOrder = (query) =>
  query
    .innerJoin('tickets as each', 'each.orderId', 'orders.id')
    .select([...FIELDS, ...TIME_COLUMNS].map((column) => `orders.${column}`))
    .select((eb) =>
      eb
        .selectFrom('staff')
        .select('staff.name')
        .whereRef('staff.id', '=', 'orders.placedBy')
        .as('takenBy'),
    )
    .select(['each.id as ticketId', 'each.status as ticketStatus'])
    .select(['each.outletId', 'each.outletName', 'each.position']);

export function toOrder(rows) {
  const order = pick(rows[0], FIELDS);
  order.takenBy = rows[0].takenBy;
  order.times = timesIn(rows[0]);
  order.tickets = rows
    .toSorted((a, b) => a.position - b.position)
    .map(({ ticketId, outletId, outletName, ticketStatus }) => ({
      id: ticketId,
      outletId,
      outletName,
      status: ticketStatus,
    }));
  return order;
}

const toOrders = (rows) => [...groupBy(rows, 'id').values()].map(toOrder);

const selectOrders = (db) => withWholeOrder(db.selectFrom('orders'));

const selectOne = prepared((db, { id }) => selectOrders(db).where('orders.id', '=', id));

export const findOrder = async (db, id) => toOrders(await selectOne(db, { id }))[0];

/** `{number}`, or undefined before the first order. */
export const findLastNumber = preparedOne((db) =>
  db.selectFrom('orders').select('number').orderBy('sequence', 'desc').limit(sql.lit(1)),
);

// The partial index has this very condition, which SQLite must see as written.
export const findOpenNumber = preparedOne((db, { number }) =>
  db
    .selectFrom('orders')
    .select('number')
    .where('number', '=', number)
    .where(sql`status not in ('delivered', 'cancelled')`),
);

function selectPage(db, guestId, before) {
  const sequences = db.selectFrom('orders').select('sequence');
  const page = sequences
    .where('guestId', '=', guestId)
    .$if(Boolean(before), (all) => all.where('sequence', '<', sequences.where('id', '=', before)))
    .orderBy('sequence', 'desc')
    .limit(sql.lit(ORDERS_PER_PAGE + 1));
  return selectOrders(db).where('sequence', 'in', page).orderBy('sequence', 'desc');
}

const selectNewest = prepared((db, { guestId }) => selectPage(db, guestId));

/** Newest first. The order past the page shows that there is another. */
export const pageOfOrders = async (db, { guestId, before }) =>
  toOrders(
    await (before ? selectPage(db, guestId, before).execute() : selectNewest(db, { guestId })),
  );

export const ordersOfGuests = async (db, guestIds) =>
  toOrders(await selectOrders(db).where('guestId', 'in', guestIds).execute());

// Written as a literal, because a bound value would not match the partial index.
export const selectOpenTickets = (db) =>
  db.selectFrom('tickets').where('tickets.isOpen', '=', sql.lit(true));

export const openOrdersOfStay = async (db, reservationId) =>
  toOrders(
    await selectOrders(db)
      .where('orders.id', 'in', selectOpenTickets(db).select('orderId'))
      .where('reservationId', '=', reservationId)
      .execute(),
  );
