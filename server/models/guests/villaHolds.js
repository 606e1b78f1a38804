import { prepared } from '../database/prepared.js';

const claims = (db, { from, today }) =>
  db
    .selectFrom('reservations')
    .leftJoin('villaHolds', 'villaHolds.villaId', 'reservations.villaId')
    .select(['id', 'reservations.villaId', 'checkIn', 'checkOut', 'checkedOutAt', 'status'])
    .select('villaHolds.reservationId as recordedHolder')
    .where((eb) => eb.or([eb('checkOut', '>=', from), eb('status', '=', 'in_house')]))
    .where('checkIn', '<=', today);

/** The stays that could hold a villa now, each with the holder that was last recorded. */
export const findClaimsOnVilla = prepared((db, values) =>
  claims(db, values).where('reservations.villaId', '=', values.villaId),
);

export const findClaims = (db, dates) => claims(db, dates).execute();

export const findHolds = (db) => db.selectFrom('villaHolds').selectAll().execute();

export async function recordHold(db, villaId, reservationId) {
  await db.deleteFrom('villaHolds').where('villaId', '=', villaId).execute();
  if (reservationId) await db.insertInto('villaHolds').values({ villaId, reservationId }).execute();
}

export const recordWait = (db, reservationId, { roomStatus, restockId = null }) =>
  db.insertInto('villaWaits').values({ reservationId, roomStatus, restockId }).execute();

/** What `recordWait` kept for this stay, if anything. */
export const endWait = (db, reservationId) =>
  db
    .deleteFrom('villaWaits')
    .where('reservationId', '=', reservationId)
    .returning(['roomStatus', 'restockId'])
    .executeTakeFirst();
