import {
  DAYS_ON_OFFER,
  hasStarted,
  isAgainstPreference,
  placesLeft,
  stayCovers,
  typesRunBy,
} from '@concierge/rules/bookings';
import { DAY, resortMoment, toInstant } from '@concierge/rules/resortTime';

import {
  bookingsAwaitingApproval,
  bookingsBetween,
  bookingsWithoutHost,
  findBooking,
} from '../../models/bookings/bookings.js';
import {
  closedSlotsBetween,
  freeSlotsForStaff,
  givePlacesBack,
} from '../../models/bookings/slots.js';
import { hostsOf, timeOffBetween } from '../../models/bookings/timeOff.js';
import { findRow } from '../../models/rows.js';
import { conflict, invalid, wrongStatus } from '../../refusal.js';
import { once, transaction } from '../transaction.js';
import {
  changeBooking,
  holdPlaces,
  notBookable,
  releaseBooking,
  requireKeeperOf,
  requireNoClash,
  requireOpen,
  requireSlotFor,
  tellGuests,
} from './bookingChanges.js';
import { settleBooking } from './settle.js';

const requireDepartmentsBooking = async (ctx, id) =>
  requireKeeperOf(ctx, await findBooking(ctx.db, { id }));

export async function showCalendarDay(ctx, { date }) {
  const types = typesRunBy(ctx.actor);
  const midnight = resortMoment(date, '00:00', ctx.resort.utcOffset);
  const day = { types, from: toInstant(midnight), until: toInstant(midnight + DAY) };
  const toCome = { types, now: toInstant(ctx.now()) };
  const hosts = await hostsOf(ctx.db, toCome);
  const timeOff = await timeOffBetween(ctx.db, day);
  return {
    bookings: await bookingsBetween(ctx.db, day),
    freeSlots: await freeSlotsForStaff(ctx.db, day),
    closedSlots: await closedSlotsBetween(ctx.db, day),
    hosts,
    timeOff: timeOff.filter(({ staffId }) => hosts.some(({ id }) => id === staffId)),
    requests: await bookingsAwaitingApproval(ctx.db, toCome),
    toMove: await bookingsWithoutHost(ctx.db, toCome),
  };
}

export async function listSlotsToMoveTo(ctx, { id }) {
  const now = ctx.now();
  const booking = await requireDepartmentsBooking(ctx, id);
  const stay = await findRow(ctx.db, 'reservations', booking.reservationId);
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

/** Confirms, completes or cancels, perhaps as a no-show. Staff are not bound by the cutoff. */
export const setBookingStatus = transaction(async (tx, change) => {
  const { id, status, reason, isNoShow } = change;
  const booking = await requireDepartmentsBooking(tx, id);
  if (booking.status === status) return booking;

  requireOpen(booking);
  if ((status === 'completed' || isNoShow) && !hasStarted(booking, tx.now())) {
    throw wrongStatus('booking_not_started');
  }
  await settleBooking(tx, booking, change);
  if (status === 'cancelled') return releaseBooking(tx, booking, { reason, isNoShow });
  return changeBooking(tx, booking, { status });
});

/** Staff may move a booking at short notice. A refusal undoes all of it, so nothing is given up. */
export const moveBooking = once('booking.move', {
  async work(tx, { id, slotId, reason, acceptedClashes, acceptsTherapist }) {
    const booking = await requireDepartmentsBooking(tx, id);
    requireOpen(booking);
    if (booking.slotId === slotId) return booking;

    const slot = await requireSlotFor(tx, { ...booking, slotId });
    if (slot.resourceId !== booking.resourceId) {
      throw invalid('slotId', 'slot_of_another_resource', { name: booking.resourceName });
    }
    if (hasStarted(slot, tx.now())) throw notBookable('too_soon', 'slot_passed');

    const wanted = { ...booking, slotId, start: slot.start, end: slot.end };
    await givePlacesBack(tx.db, booking);
    await holdPlaces(tx, wanted);
    if (isAgainstPreference(booking, slot) && !acceptsTherapist) {
      throw conflict('against_preference', { therapistGender: booking.therapistGender });
    }
    await requireNoClash(tx, booking.reservationId, [wanted], acceptedClashes);

    const moved = await changeBooking(tx, booking, { slotId });
    const newHost = moved.staffId !== booking.staffId && {
      staffName: moved.staffName,
      staffGender: moved.staffGender,
    };
    await tellGuests(tx, moved, 'booking_moved', { from: booking.start, reason, ...newHost });
    return moved;
  },
  reload: requireDepartmentsBooking,
});
