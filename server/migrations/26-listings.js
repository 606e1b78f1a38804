import { orElse, pointsTo } from './columns.js';

// What the arrivals list last said of a stay, so that only its news is applied.
export async function up(db) {
  await db.schema
    .createTable('listings')
    .addColumn('reservationId', 'text', (column) => pointsTo('reservations')(column).primaryKey())
    .addColumn('bookings', 'json', orElse('[]'))
    .addColumn('people', 'json', orElse('[]'))
    .execute();

  // An empty listing: a file may have named this stay, and nothing recorded what it said.
  await db
    .insertInto('listings')
    .columns(['reservationId'])
    .expression(
      db.selectFrom('reservations').select('id').where('status', 'in', ['booked', 'in_house']),
    )
    .execute();
}
