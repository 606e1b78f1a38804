import {
  BOOKING_DEPARTMENTS,
  DAYS_ON_OFFER,
  hasStarted,
  placesLeft,
  stayCovers,
} from '@concierge/rules/bookings';
import { DAY, resortMoment, toInstant } from '@concierge/rules/resortTime';

import {
  bookingsAwaitingApproval,
  bookingsBetween,
  findBooking,
  findStayOfGuest,
} from '../../models/bookings/bookings.js';
import { freeSlotsForStaff, givePlacesBack } from '../../models/bookings/slots.js';
import { forbidden, found, invalid, wrongStatus } from '../../refusal.js';
import { transaction } from '../transaction.js';
import {
  changeBooking,
  holdPlaces,
  notBookable,
  releaseBooking,
  requireOpen,
  requireSlotFor,
} from './bookingChanges.js';

const typesRunBy = ({ department, isAdmin }) =>
  Object.keys(BOOKING_DEPARTMENTS).filter(
    (type) => isAdmin || BOOKING_DEPARTMENTS[type] === department,
  );

async function requireDepartmentsBooking({ db, actor }, id) {
  const booking = found(await findBooking(db, { id }));
  if (!typesRunBy(actor).includes(booking.type)) throw forbidden();
  return booking;
}

export async function showCalendarDay(ctx, { date }) {
  const types = typesRunBy(ctx.actor);
  const midnight = resortMoment(date, '00:00', ctx.resort.utcOffset);
  const day = { types, from: toInstant(midnight), until: toInstant(midnight + DAY) };
  return {
    bookings: await bookingsBetween(ctx.db, day),
    freeSlots: await freeSlotsForStaff(ctx.db, day),
    requests: await bookingsAwaitingApproval(ctx.db, { types, now: toInstant(ctx.now()) }),
  };
}

export async function listSlotsToMoveTo(ctx, { id }) {
  const now = ctx.now();
  const booking = await requireDepartmentsBooking(ctx, id);
  const stay = await findStayOfGuest(ctx.db, booking);
  const slots = await freeSlotsForStaff(ctx.db, {
    resourceId: booking.resourceId,
    from: toInstant(now),
    until: toInstant(now + DAYS_ON_OFFER * DAY),
    exceptBookingId: id,
  });
  return {
    slots: slots.filter(
      (slot) =>
        slot.id !== booking.slotId &&
        placesLeft(slot) >= booking.partySize &&
        stayCovers(stay, slot, now, ctx.resort.utcOffset),
    ),
  };
}

/** Confirms, completes or cancels. Staff are not bound by the cutoff. */
export const setBookingStatus = transaction(async (tx, { id, status }) => {
  const booking = await requireDepartmentsBooking(tx, id);
  if (booking.status === status) return booking;

  requireOpen(booking);
  if (status === 'cancelled') return releaseBooking(tx, booking);
  if (status === 'completed' && !hasStarted(booking, tx.now())) {
    throw wrongStatus('booking_not_started');
  }
  return changeBooking(tx, booking, { status });
});

/** Staff may move a booking at short notice. A refusal undoes all of it, so nothing is given up. */
export const moveBooking = transaction(async (tx, { id, slotId }) => {
  const booking = await requireDepartmentsBooking(tx, id);
  requireOpen(booking);
  if (booking.slotId === slotId) return booking;

  const moved = { ...booking, slotId };
  const slot = await requireSlotFor(tx, moved);
  if (slot.resourceId !== booking.resourceId) {
    throw invalid('slotId', 'slot_of_another_resource', { name: booking.resourceName });
  }
  if (hasStarted(slot, tx.now())) throw notBookable('too_soon', 'slot_passed');

  await givePlacesBack(tx.db, booking);
  await holdPlaces(tx, moved);
  return changeBooking(tx, booking, { slotId });
});
