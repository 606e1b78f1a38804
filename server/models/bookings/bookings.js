import { OPEN_STATUSES } from '@concierge/rules/bookings';

export const insertBooking = (db, booking) => db.insertInto('bookings').values(booking).execute();

const bookings = (db) =>
  db
    .selectFrom('bookings')
    .innerJoin('slots', 'slots.id', 'bookings.slotId')
    .innerJoin('resources', 'resources.id', 'slots.resourceId')
    .leftJoin('staff', 'staff.id', 'slots.staffId')
    .innerJoin('guests', 'guests.id', 'bookings.guestId')
    .innerJoin('reservations', 'reservations.id', 'guests.reservationId')
    .innerJoin('villas', 'villas.id', 'reservations.villaId')
    .selectAll('bookings')
    .select(['slots.start', 'slots.end', 'slots.staffId', 'staff.name as staffName'])
    .select(['resourceId', 'resources.type', 'resources.name as resourceName'])
    .select(['resources.photoId', 'cancelCutoffHours'])
    .select([
      'guests.name as guestName',
      'guests.isErased as isGuestErased',
      'villas.number as villaNumber',
    ]);

export const findBooking = (db, { id }) =>
  bookings(db).where('bookings.id', '=', id).executeTakeFirst();

export const bookingsOfGuest = (db, { guestId }) =>
  bookings(db)
    .where('bookings.guestId', '=', guestId)
    .orderBy('bookings.createdAt', 'desc')
    .execute();

export const bookingsToComeOfStay = (db, { stayId, now }) =>
  bookings(db)
    .where('guests.reservationId', '=', stayId)
    .where('bookings.status', 'in', OPEN_STATUSES)
    .where('slots.start', '>', now)
    .execute();

const inStartOrder = (db, types) =>
  bookings(db).where('resources.type', 'in', types).orderBy('start').orderBy('bookings.createdAt');

export const bookingsBetween = (db, { types, from, until }) =>
  inStartOrder(db, types).where('start', '>=', from).where('start', '<', until).execute();

export const bookingsAwaitingApproval = (db, { types, now }) =>
  inStartOrder(db, types)
    .where('bookings.status', '=', 'requested')
    .where('end', '>', now)
    .execute();

export const findStayOfGuest = (db, { guestId }) =>
  db
    .selectFrom('guests')
    .innerJoin('reservations', 'reservations.id', 'guests.reservationId')
    .select(['checkIn', 'checkOut', 'status'])
    .where('guests.id', '=', guestId)
    .executeTakeFirst();
