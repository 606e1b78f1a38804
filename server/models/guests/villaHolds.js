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

/** What a stay that has moved brings to its new villa, if anything. */
export const endWait = (db, reservationId) =>
  db
    .deleteFrom('villaWaits')
    .where('reservationId', '=', reservationId)
    .returning(['roomStatus', 'restockId'])
    .executeTakeFirst();
