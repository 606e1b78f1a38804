import { z } from 'zod';

import { id, optionalText } from './fields.js';
import { checkOutTime } from './guests/stay.js';
import { HOUR, MINUTE, resortDate, resortMoment } from './resortTime.js';

export const NOTICE_NEEDED = 60 * MINUTE;
export const DAYS_ON_OFFER = 14;

/** Who runs each type of resource. */
export const BOOKING_DEPARTMENTS = { experience: 'activities', treatment: 'spa' };

export const OPEN_STATUSES = ['requested', 'confirmed'];

export const isOpen = (booking) => OPEN_STATUSES.includes(booking.status);

export const isUpcoming = (booking, now) => isOpen(booking) && Date.parse(booking.end) > now;

export const hasStarted = (slot, now) => Date.parse(slot.start) <= now;

export const placesLeft = (slot) => slot.capacity - slot.booked;

/** A therapist sees one guest at a time, where a guide takes a group. */
export const hasTherapist = (slot, resource) =>
  resource.type === 'treatment' && Boolean(slot.staffId);

export const givesEnoughNotice = (slot, now) => Date.parse(slot.start) >= now + NOTICE_NEEDED;

/** The last moment at which a guest may cancel by themselves. */
export const cancelDeadline = ({ start, cancelCutoffHours }) =>
  Date.parse(start) - cancelCutoffHours * HOUR;

export const isPastCutoff = (booking, now) => now > cancelDeadline(booking);

/** Whether the guest is on the island for the whole slot. */
export function stayCovers(stay, slot, now, utcOffset) {
  if (stay.status === 'cancelled') return false;
  // Whoever checks out keeps what they booked for that morning, before their boat.
  const today = resortDate(now, utcOffset);
  const checkOut = stay.status === 'checked_out' && today < stay.checkOut ? today : stay.checkOut;
  return (
    Date.parse(slot.start) >= resortMoment(stay.checkIn, '00:00', utcOffset) &&
    Date.parse(slot.end) <= checkOutTime({ checkOut }, utcOffset)
  );
}

/** Each start time once, with the slots that have room for the party and the therapist asked for. */
export function freeTimes(slots, { partySize, gender }) {
  const byStart = new Map();
  for (const slot of slots) {
    if (placesLeft(slot) >= partySize && (!gender || slot.therapistGender === gender))
      byStart.set(slot.start, [...(byStart.get(slot.start) ?? []), slot]);
  }
  return [...byStart].map(([start, suitable]) => ({ start, slots: suitable }));
}

export const newBookingSchema = z.object({
  clientId: id,
  slotId: id,
  partySize: z.int().min(1).max(1000),
  note: optionalText(500),
});
