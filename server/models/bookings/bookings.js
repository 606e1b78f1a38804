import { attendeeIdsOf, OPEN_STATUSES } from '@concierge/rules/bookings';
import { keyBy } from '@concierge/rules/groupBy';

import { executeAmong } from '../batches.js';
import { withGuest } from '../guests/guests.js';
import { hostIsOff } from './timeOff.js';

const bookings = (db) =>
  withGuest(db.selectFrom('bookings'), 'bookings.guestId')
    .innerJoin('slots', 'slots.id', 'bookings.slotId')
    .innerJoin('resources', 'resources.id', 'slots.resourceId')
    .leftJoin('staff', 'staff.id', 'slots.staffId')
    .selectAll('bookings')
    .select(['slots.start', 'slots.end', 'slots.staffId', 'staff.name as staffName'])
    .select(['resourceId', 'resources.type', 'resources.name as resourceName'])
    .select(['resources.photoId', 'staff.gender as staffGender', 'guests.reservationId'])
    .select('guests.isErased as isGuestErased');

/** Runs a query for bookings, and names on each those who are going and are still on the stay. */
async function withAttendees(db, query) {
  const rows = await query.execute();
  const people = await executeAmong(
    db.selectFrom('guests').select(['id', 'name', 'isErased']).where('removed', '=', false),
    'id',
    [...new Set(rows.flatMap(attendeeIdsOf))],
  );
  const byId = keyBy(people);
  return rows.map((row) => ({
    ...row,
    attendees: attendeeIdsOf(row).flatMap((id) => byId.get(id) ?? []),
  }));
}

export const findBooking = async (db, { id }) =>
  (await withAttendees(db, bookings(db).where('bookings.id', '=', id)))[0];

export const bookingsOfStay = (db, { stayId }) =>
  withAttendees(
    db,
    bookings(db).where('guests.reservationId', '=', stayId).orderBy('bookings.createdAt', 'desc'),
  );

const inStartOrder = (db) => bookings(db).orderBy('start').orderBy('bookings.createdAt');

const openBookings = (db) => inStartOrder(db).where('bookings.status', 'in', OPEN_STATUSES);

export const bookingsToComeOfStay = (db, { stayId, now }) =>
  openBookings(db).where('guests.reservationId', '=', stayId).where('start', '>', now).execute();

export const bookingsBetween = (db, { types, from, until }) =>
  withAttendees(
    db,
    inStartOrder(db)
      .where('type', 'in', types)
      .where('start', '>=', from)
      .where('start', '<', until),
  );

const bookingsToCome = (db, { types, now }) =>
  openBookings(db).where('type', 'in', types).where('end', '>', now);

export const bookingsAwaitingApproval = (db, scope) =>
  withAttendees(db, bookingsToCome(db, scope).where('bookings.status', '=', 'requested'));

export const bookingsWithoutHost = (db, scope) =>
  withAttendees(db, bookingsToCome(db, scope).where(hostIsOff));

export const openBookingsInSlots = (db, slotIds) =>
  withAttendees(db, openBookings(db).where('bookings.slotId', 'in', slotIds));
