// The steps that guests' and staff's changes to a booking share.

import {
  BOOKING_DEPARTMENTS,
  clashes,
  concerns,
  isOpen,
  stayCovers,
  typesRunBy,
} from '@concierge/rules/bookings';
import { canSignIn } from '@concierge/rules/guests/stay';

import { bookingsOfStay, findBooking } from '../../models/bookings/bookings.js';
import { findSlotOnOffer, givePlacesBack, takePlaces } from '../../models/bookings/slots.js';
import { findGuests } from '../../models/guests/guests.js';
import { findRow, updateRow } from '../../models/rows.js';
import { conflict, forbidden, found, Refusal, wrongStatus } from '../../refusal.js';
import { to } from '../audiences.js';
import { notifyGuests } from '../notices/notices.js';
import { recordAction } from '../staffActions.js';

export const notBookable = (reason, code) =>
  new Refusal(422, 'slot_not_bookable', code, { reason });

export function requireOpen({ status }) {
  if (!isOpen({ status })) throw wrongStatus(`booking_${status}`);
}

/** Passes a booking or slot through, if this member of staff keeps its calendar. */
export function requireKeeperOf({ actor }, record) {
  if (!typesRunBy(actor).includes(found(record).type)) throw forbidden();
  return record;
}

/** Refuses a clash that the person has not accepted. A caller with no list is not asked. */
export async function requireNoClash({ db }, stayId, wanted, acceptedClashes) {
  if (!acceptedClashes) return;
  const clashing = (await bookingsOfStay(db, { stayId })).filter(
    (held) => isOpen(held) && wanted.some((each) => each.id !== held.id && clashes(each, held)),
  );
  if (clashing.every(({ id }) => acceptedClashes.includes(id))) return;
  throw conflict('booking_clash', {
    clashes: clashing.map(({ id, resourceName, start, attendees, partySize }) => ({
      id,
      resourceName,
      start,
      attendees,
      partySize,
    })),
  });
}

/** The slot, if it is still offered and falls within the guest's stay. */
export async function requireSlotFor(tx, { reservationId, slotId }) {
  const slot = await findSlotOnOffer(tx.db, { id: slotId });
  if (!slot) {
    found(await findRow(tx.db, 'slots', slotId));
    throw notBookable('withdrawn', 'slot_withdrawn');
  }
  const stay = await findRow(tx.db, 'reservations', reservationId);
  if (!stayCovers(stay, slot, tx.now(), tx.resort.utcOffset)) {
    throw notBookable('outside_stay', 'slot_outside_stay');
  }
  return slot;
}

export async function holdPlaces(tx, { id, slotId, partySize }) {
  if (!(await takePlaces(tx.db, { slotId, partySize, bookingId: id }))) {
    throw conflict('slot_taken');
  }
}

export async function announceBooking(tx, id) {
  const booking = await findBooking(tx.db, { id });
  tx.announce('booking.update', booking, [
    to.guest(booking.guestId),
    to.department(BOOKING_DEPARTMENTS[booking.type]),
    to.department('front'),
    to.admins,
  ]);
  // It has no data, because the note is not for the rest of the villa.
  tx.announce('itinerary.update', {}, [to.stay(booking.reservationId)]);
  return booking;
}

/** Every change to a booking's status or time passes through here. */
export async function changeBooking(tx, { id }, { cancelReason, ...codes }) {
  await updateRow(tx.db, 'bookings', id, { cancelReason, ...codes });
  await recordAction(tx, 'booking.change', [id], codes);
  return announceBooking(tx, id);
}

/** Leaves a notice for whoever made the booking, and for those who are going. */
export async function tellGuests(tx, booking, kind, more) {
  const { id: bookingId, resourceName, start, reservationId } = booking;
  const readerIds = (await findGuests(tx.db, { reservationId }))
    .filter((guest) => canSignIn(guest) && concerns(booking, guest.id))
    .map(({ id }) => id);
  const names = booking.attendees.map(({ name }) => name);
  const details = { bookingId, resourceName, start, names, ...more };
  await notifyGuests(tx, readerIds, { kind, details });
}

/** `reason` is in staff's own words, and `cause` is a code for when nobody gave one. */
export async function releaseBooking(tx, booking, { reason, cause, isNoShow } = {}) {
  await givePlacesBack(tx.db, booking);
  await tellGuests(tx, booking, isNoShow ? 'booking_missed' : 'booking_cancelled', {
    reason,
    cause,
  });
  return changeBooking(tx, booking, { status: 'cancelled', cancelReason: reason, isNoShow });
}

/** Tells open calendars and time pickers that what is offered, when or by whom has changed. */
export const announceCalendarChange = (tx) => tx.announce('calendar.update', {}, [to.everyone]);
