import { mayPointTo, pointsTo, required } from './columns.js';

// What a party that has moved takes along, while it waits for its new villa.
export async function up(db) {
  await db.schema
    .createTable('villaWaits')
    .addColumn('reservationId', 'text', (column) => pointsTo('reservations')(column).primaryKey())
    .addColumn('roomStatus', 'text', required)
    .addColumn('restockId', 'text', mayPointTo('requests'))
    .execute();
}
