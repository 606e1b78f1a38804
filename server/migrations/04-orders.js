import { sql } from 'kysely';

import { index, numberedTable, oneOf, pointsTo, recordTable, required, unique } from './columns.js';

export async function up(db) {
  // An order is only ever read and written whole, with its lines and tickets, so `record` holds it
  // as the JSON that the API sends. The other columns, and `tickets`, are ways to find it.
  await numberedTable(db, 'orders', 'sequence')
    .addColumn('id', 'text', unique)
    .addColumn('guestId', 'text', pointsTo('guests'))
    .addColumn('reservationId', 'text', pointsTo('reservations'))
    .addColumn('record', 'text', required)
    .execute();
  await index(db, 'orders', 'guestId', 'sequence').execute();

  await recordTable(db, 'tickets')
    .addColumn('orderId', 'text', pointsTo('orders'))
    .addColumn('outletId', 'text', pointsTo('outlets'))
    .addColumn('isOpen', 'boolean', required)
    .addColumn('dietarySeen', 'json')
    .execute();
  // Holds only what is on the board, so past orders cost the board nothing.
  await index(db, 'tickets', 'orderId').where(sql.ref('isOpen'), '=', sql.lit(true)).execute();

  // Append-only: a cancellation or a void adds a negative row.
  await numberedTable(db, 'charges', 'sequence')
    .addColumn('id', 'text', unique)
    .addColumn('reservationId', 'text', pointsTo('reservations'))
    .addColumn('orderId', 'text', pointsTo('orders'))
    .addColumn('orderNumber', 'integer', required)
    .addColumn('guestId', 'text', pointsTo('guests'))
    .addColumn('kind', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('amountIdr', 'bigint', required)
    .addColumn('createdAt', 'text', required)
    .addCheckConstraint('charges_kind', oneOf('kind', ['order', 'cancellation', 'void']))
    .addCheckConstraint('charges_sign', sql`(kind = 'order') = ("amountIdr" > 0)`)
    .execute();
  await index(db, 'charges', 'reservationId', 'sequence').execute();
}
