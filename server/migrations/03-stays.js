import { sql } from 'kysely';

import {
  index,
  mayPointTo,
  oneOf,
  orElse,
  pointsTo,
  recordTable,
  required,
  unique,
} from './columns.js';

export async function up(db) {
  await recordTable(db, 'reservations')
    .addColumn('code', 'text', unique)
    .addColumn('lastName', 'text', required)
    .addColumn('villaId', 'text', pointsTo('villas'))
    .addColumn('checkIn', 'text', required)
    .addColumn('checkOut', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('checkedOutAt', 'text')
    .addColumn('reference', 'text', (column) => column.unique())
    .addCheckConstraint(
      'reservations_status',
      oneOf('status', ['booked', 'in_house', 'checked_out', 'cancelled']),
    )
    .addCheckConstraint('reservations_dates', sql`"checkIn" <= "checkOut"`)
    .execute();
  await index(db, 'reservations', 'villaId', 'checkOut').execute();
  await index(db, 'reservations', 'checkOut').execute();

  // The stay that a villa's room status and restock belong to, so that a handover is noticed once.
  await db.schema
    .createTable('villaHolds')
    .addColumn('villaId', 'text', (column) => pointsTo('villas')(column).primaryKey())
    .addColumn('reservationId', 'text', pointsTo('reservations'))
    .execute();

  await recordTable(db, 'guests')
    .addColumn('reservationId', 'text', pointsTo('reservations'))
    .addColumn('position', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('lastName', 'text', required)
    .addColumn('signInEmail', 'text')
    .addColumn('email', 'text')
    .addColumn('phone', 'text')
    .addColumn('isChild', 'boolean', orElse(false))
    .addColumn('maySignIn', 'boolean', orElse(true))
    .addColumn('dietary', 'json', orElse('[]'))
    .addColumn('dietaryNote', 'text')
    .addColumn('dietaryUpdatedAt', 'text')
    .addColumn('pushToken', 'text')
    .addColumn('removed', 'boolean', orElse(false))
    .execute();
  await index(db, 'guests', 'reservationId').execute();
  await index(db, 'guests', 'signInEmail').execute();

  await recordTable(db, 'sessions')
    .addColumn('tokenHash', 'text', unique)
    .addColumn('guestId', 'text', mayPointTo('guests'))
    .addColumn('staffId', 'text', mayPointTo('staff'))
    .addColumn('device', 'text')
    .addColumn('alsoMatched', 'json', orElse('[]'))
    .addColumn('createdAt', 'text', required)
    .addColumn('lastUsedAt', 'text', required)
    .addCheckConstraint('sessions_owner', sql`("guestId" is null) <> ("staffId" is null)`)
    .execute();
  await index(db, 'sessions', 'guestId').execute();

  await db.schema
    .createTable('emailCodes')
    .addColumn('addressHash', 'text', (column) => column.primaryKey().notNull())
    .addColumn('codeHash', 'text', required)
    .addColumn('triesLeft', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .execute();

  await db.schema
    .createTable('attempts')
    .addColumn('key', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await index(db, 'attempts', 'key', 'expiresAt').execute();
}
