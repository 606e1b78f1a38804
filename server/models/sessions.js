import { preparedOne } from './database/prepared.js';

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
    ])
    .where('tokenHash', '=', tokenHash)
    .where('removed', '=', false)
    .where('status', '!=', 'cancelled'),
);

export const findStaffSession = preparedOne((db, { tokenHash }) =>
  db
    .selectFrom('sessions')
    .innerJoin('staff', 'staff.id', 'sessions.staffId')
    .select(['sessions.id as sessionId', 'staff.id', 'name', 'department', 'isAdmin'])
    .where('tokenHash', '=', tokenHash)
    .where('active', '=', true),
);
