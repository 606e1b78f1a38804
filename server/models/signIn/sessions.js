import { preparedOne } from '../database/prepared.js';

export const findGuestSession = preparedOne((db, { tokenHash }) =>
  db
    .selectFrom('sessions')
    .innerJoin('guests', 'guests.id', 'sessions.guestId')
    .innerJoin('reservations', 'reservations.id', 'guests.reservationId')
    .select([
      'sessions.id as sessionId',
      'guests.id',
      'guests.name',
      'reservationId',
      'villaId',
      'checkIn',
      'checkOut',
      'status',
      'checkedOutAt',
    ])
    .where('tokenHash', '=', tokenHash)
    .where('removed', '=', false)
    .where('isChild', '=', false)
    .where('maySignIn', '=', true)
    .where('status', '!=', 'cancelled'),
);

export const findStaffSession = preparedOne((db, { tokenHash }) =>
  db
    .selectFrom('sessions')
    .innerJoin('staff', 'staff.id', 'sessions.staffId')
    .select(['sessions.id as sessionId', 'staff.id', 'name', 'department', 'isAdmin', 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash)
    .where('active', '=', true),
);

export const findDevices = (db, guestIds) =>
  db
    .selectFrom('sessions')
    .select(['id', 'guestId', 'device', 'createdAt'])
    .where('guestId', 'in', guestIds)
    .orderBy('createdAt', 'desc')
    .execute();

/** Deletes the sessions with these fields, but for the one whose id is `except`. */
export function deleteSessions(db, { except = '', ...fields }) {
  return db
    .deleteFrom('sessions')
    .where((eb) => eb.and(fields))
    .where('id', '!=', except)
    .returning(['guestId', 'staffId'])
    .execute();
}

export async function deleteOldSessions(db, { staffUnusedSince, checkedOutBefore }) {
  await db
    .deleteFrom('sessions')
    .where('staffId', 'is not', null)
    .where('lastUsedAt', '<=', staffUnusedSince)
    .execute();
  await db
    .deleteFrom('sessions')
    .where('guestId', 'in', (eb) =>
      eb
        .selectFrom('guests')
        .innerJoin('reservations', 'reservations.id', 'guests.reservationId')
        .select('guests.id')
        .where('checkOut', '<', checkedOutBefore),
    )
    .execute();
}
