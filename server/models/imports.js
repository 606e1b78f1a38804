import { executeAmong } from './batches.js';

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
