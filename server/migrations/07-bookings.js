import { sql } from 'kysely';

import { index, mayPointTo, oneOf, orElse, pointsTo, recordTable, required } from './columns.js';

export async function up(db) {
  await recordTable(db, 'resources')
    .addColumn('type', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('description', 'text')
    .addColumn('durationMin', 'integer', required)
    .addColumn('priceIdr', 'integer', required)
    .addColumn('capacity', 'integer', required)
    .addColumn('cancelCutoffHours', 'integer', required)
    .addColumn('needsApproval', 'boolean', orElse(false))
    .addColumn('photoId', 'text', mayPointTo('photos'))
    .addColumn('position', 'integer', required)
    .addColumn('archived', 'boolean', orElse(false))
    .execute();

  await recordTable(db, 'slots')
    .addColumn('resourceId', 'text', pointsTo('resources'))
    .addColumn('start', 'text', required)
    .addColumn('end', 'text', required)
    .addColumn('capacity', 'integer', required)
    .addColumn('booked', 'integer', orElse(0))
    .addColumn('staffId', 'text', mayPointTo('staff'))
    .addColumn('archived', 'boolean', orElse(false))
    .addCheckConstraint('slots_not_overbooked', sql`booked between 0 and capacity`)
    .execute();
  await index(db, 'slots', 'resourceId', 'start').execute();
  await index(db, 'slots', 'start').execute();
  await index(db, 'slots', 'staffId', 'end')
    .where(sql`booked > 0`)
    .execute();

  await recordTable(db, 'bookings')
    .addColumn('guestId', 'text', pointsTo('guests'))
    .addColumn('slotId', 'text', pointsTo('slots'))
    .addColumn('partySize', 'integer', required)
    .addColumn('unitPriceIdr', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('note', 'text')
    .addColumn('createdAt', 'text', required)
    .addCheckConstraint(
      'bookings_status',
      oneOf('status', ['requested', 'confirmed', 'cancelled', 'completed']),
    )
    .execute();
  await index(db, 'bookings', 'guestId').execute();
  await index(db, 'bookings', 'slotId').execute();
  await index(db, 'bookings', 'status').execute();
}
