// The steps that guests' and staff's changes to a booking share.

import { BOOKING_DEPARTMENTS, isOpen, stayCovers } from '@concierge/rules/bookings';

import { findBooking, findStayOfGuest } from '../../models/bookings/bookings.js';
import { findSlotOnOffer, givePlacesBack, takePlaces } from '../../models/bookings/slots.js';
import { findRow, updateRow } from '../../models/rows.js';
import { found, Refusal, wrongStatus } from '../../refusal.js';
import { to } from '../audiences.js';
import { recordAction } from '../staffActions.js';

export const notBookable = (reason, code) =>
  new Refusal(422, 'slot_not_bookable', code, { reason });

export function requireOpen({ status }) {
  if (!isOpen({ status })) throw wrongStatus(`booking_${status}`);
}

/** The slot, if it is still offered and falls within the guest's stay. */
export async function requireSlotFor(tx, { guestId, slotId }) {
  const slot = await findSlotOnOffer(tx.db, { id: slotId });
  if (!slot) {
    found(await findRow(tx.db, 'slots', slotId));
    throw notBookable('withdrawn', 'slot_withdrawn');
  }
  if (!stayCovers(await findStayOfGuest(tx.db, { guestId }), slot, tx.now(), tx.resort.utcOffset)) {
    throw notBookable('outside_stay', 'slot_outside_stay');
  }
  return slot;
}

export async function holdPlaces(tx, { id, slotId, partySize }) {
  if (!(await takePlaces(tx.db, { slotId, partySize, bookingId: id }))) {
    throw new Refusal(409, 'slot_taken');
  }
}

export async function announceBooking(tx, id) {
  const booking = await findBooking(tx.db, { id });
  tx.announce('booking.update', booking, [
    to.guest(booking.guestId),
    to.department(BOOKING_DEPARTMENTS[booking.type]),
    to.admins,
  ]);
  return booking;
}

export async function changeBooking(tx, { id }, changes) {
  await updateRow(tx.db, 'bookings', id, changes);
  await recordAction(tx, 'booking.change', [id], changes);
  return announceBooking(tx, id);
}

export async function releaseBooking(tx, booking) {
  await givePlacesBack(tx.db, booking);
  return changeBooking(tx, booking, { status: 'cancelled' });
}

/** Tells open calendars and time pickers that what is offered, when or by whom has changed. */
export const announceCalendarChange = (tx) => tx.announce('calendar.update', {}, [to.everyone]);
