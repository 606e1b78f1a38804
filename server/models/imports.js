import { batchesOf, executeAmong } from './batches.js';

export const allListings = (db) => db.selectFrom('listings').selectAll().execute();

export async function putListings(db, listings) {
  const replacing = (eb) => ({
    bookings: eb.ref('excluded.bookings'),
    people: eb.ref('excluded.people'),
  });
  for await (const batch of batchesOf(listings)) {
    await db
      .insertInto('listings')
      .values(batch)
      .onConflict((conflict) => conflict.column('reservationId').doUpdateSet(replacing))
      .execute();
  }
}

/** Only enough to tell who is who, since whole records of everyone would fill the memory. */
export const allGuestNames = (db) =>
  db
    .selectFrom('guests')
    .select(['id', 'reservationId', 'name', 'lastName', 'signInEmail as email'])
    .where('removed', '=', false)
    .where('isErased', '=', false)
    .orderBy('position')
    .execute();

/** With those who were removed. */
export const findGuestsEverOn = (db, stayIds) =>
  executeAmong(db.selectFrom('guests').selectAll().orderBy('position'), 'reservationId', stayIds);

export const findStaffChanges = (db, stayIds) =>
  executeAmong(
    db
      .selectFrom('staffActions')
      .select(['recordId', 'details'])
      .where('action', '=', 'stay.change'),
    'recordId',
    stayIds,
  );
