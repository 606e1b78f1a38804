import { LIVE_STATUSES } from '@concierge/rules/guests/stay';

import { executeAmong } from '../batches.js';

const withVilla = (db) =>
  db
    .selectFrom('reservations')
    .innerJoin('villas', 'villas.id', 'reservations.villaId')
    .selectAll('reservations')
    .select('villas.number as villaNumber');

export const findStay = (db, { id }) =>
  withVilla(db).select('roomStatus').where('reservations.id', '=', id).executeTakeFirst();

/** Stays that last until a day, given as its `date` and the instant of its `start`. By arrival. */
export const findStaysFrom = (db, { date, start }) =>
  withVilla(db)
    .where('checkOut', '>=', date)
    .where((eb) => eb.or([eb('checkedOutAt', 'is', null), eb('checkedOutAt', '>=', start)]))
    .orderBy('checkIn')
    .orderBy('reservations.id')
    .execute();

/** Stays that checked out before such a day, or should have, the latest first. */
export const selectStaysBefore = (db, { date, start }, limit) =>
  withVilla(db)
    .where((eb) => eb.or([eb('checkOut', '<', date), eb('checkedOutAt', '<', start)]))
    .orderBy('checkOut', 'desc')
    .orderBy('reservations.id')
    .limit(limit);

export const findStaysBefore = (db, day, limit) => selectStaysBefore(db, day, limit).execute();

/** Stays still in house that should have checked out before `date`. */
export const findOverdueStays = (db, date) =>
  withVilla(db)
    .where('status', '=', 'in_house')
    .where('checkOut', '<', date)
    .orderBy('checkOut')
    .orderBy('reservations.id')
    .execute();

/** Which of these stays have a guest with a row in `table`, as a Set of ids. */
export async function findStaysWith(db, table, ids) {
  const query = db
    .selectFrom(table)
    .innerJoin('guests', 'guests.id', `${table}.guestId`)
    .select('guests.reservationId')
    .distinct();
  const rows = await executeAmong(query, 'guests.reservationId', ids);
  return new Set(rows.map(({ reservationId }) => reservationId));
}

export const findLiveStays = (db, villaIds, from) =>
  db
    .selectFrom('reservations')
    .selectAll()
    .where('villaId', 'in', villaIds)
    .where('checkOut', '>=', from)
    .where('status', 'in', LIVE_STATUSES)
    .execute();
