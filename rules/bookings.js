import { z } from 'zod';

import { fault } from './faults.js';
import { id, instant, optionalText, text } from './fields.js';
import { checkOutTime } from './guests/stay.js';
import { HOUR, MINUTE, resortDate, resortMoment } from './resortTime.js';

export const NOTICE_NEEDED = 60 * MINUTE;
export const DAYS_ON_OFFER = 14;
export const MOST_SIDE_BY_SIDE = 6;
export const GENDERS = ['female', 'male'];

/** Who runs each type of resource. */
export const BOOKING_DEPARTMENTS = { experience: 'activities', treatment: 'spa' };

/** The types whose calendar a member of staff keeps. */
export const typesRunBy = ({ department, isAdmin }) =>
  Object.keys(BOOKING_DEPARTMENTS).filter(
    (type) => isAdmin || department === 'front' || BOOKING_DEPARTMENTS[type] === department,
  );

export const OPEN_STATUSES = ['requested', 'confirmed'];

export const isOpen = (booking) => OPEN_STATUSES.includes(booking.status);

export const isUpcoming = (booking, now) => isOpen(booking) && !hasEnded(booking, now);

export const hasStarted = (slot, now) => Date.parse(slot.start) <= now;

export const hasEnded = (slot, now) => Date.parse(slot.end) <= now;

export const placesLeft = (slot) => slot.capacity - slot.booked;

/** A therapist sees one guest at a time, where a guide takes a group. */
export const hasTherapist = (slot, resource) =>
  resource.type === 'treatment' && Boolean(slot.staffId);

export const givesEnoughNotice = (slot, now) => Date.parse(slot.start) >= now + NOTICE_NEEDED;

/** The last moment at which a guest may cancel by themselves. */
export const cancelDeadline = ({ start, cancelCutoffHours }) =>
  Date.parse(start) - cancelCutoffHours * HOUR;

/** A request that nobody has confirmed can always be withdrawn. */
export const isPastCutoff = (booking, now) =>
  booking.status !== 'requested' && now > cancelDeadline(booking);

/** Who of the party is going. A booking that doesn't say is for whoever made it. */
export const attendeeIdsOf = ({ attendeeIds, guestId }) => attendeeIds ?? [guestId];

export const concerns = (booking, guestId) =>
  booking.guestId === guestId || attendeeIdsOf(booking).includes(guestId);

/** Whether two bookings of one stay take the same slot, or put someone in two places at once. */
export const clashes = (one, other) =>
  one.slotId === other.slotId ||
  (one.start < other.end &&
    other.start < one.end &&
    attendeeIdsOf(one).some((each) => attendeeIdsOf(other).includes(each)));

export const isAgainstPreference = (booking, slot) =>
  Boolean(booking.therapistGender) && booking.therapistGender !== slot.therapistGender;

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

/** Each way is a list of slots: one for the whole party, or else a therapist for each guest. */
function waysToSeat(slots, { partySize, isTreatment }) {
  const together = slots.filter((slot) => placesLeft(slot) >= partySize).map((slot) => [slot]);
  if (together.length > 0 || !isTreatment || partySize > MOST_SIDE_BY_SIDE) return together;
  return slots
    .map((slot, first) => slots.slice(first, first + partySize))
    .filter((way) => way.length === partySize);
}

/** Each start time that has room for the party with the therapist asked for, and its `ways`. */
export function freeTimes(slots, { gender, ...party }) {
  const byStart = new Map();
  for (const slot of slots.filter((each) => !gender || each.therapistGender === gender))
    byStart.set(slot.start, [...(byStart.get(slot.start) ?? []), slot]);
  return [...byStart]
    .map(([start, suitable]) => ({ start, ways: waysToSeat(suitable, party) }))
    .filter(({ ways }) => ways.length > 0);
}

const attendeeIds = z.array(id).max(100).optional();
export const reason = optionalText(200);

export const newBookingSchema = z.object({
  clientId: id,
  slotId: id,
  partySize: z.int().min(1).max(1000),
  note: optionalText(500),
  attendeeIds,
  alongside: z
    .array(z.object({ slotId: id, attendeeIds }))
    .max(MOST_SIDE_BY_SIDE - 1)
    .optional(),
  therapistGender: z.enum(GENDERS).nullish(),
  expectedTotalIdr: z.int().min(0).optional(),
  expectedCutoffHours: z.int().min(0).optional(),
  acceptedClashes: z.array(id).max(100).optional(),
});

export const closureSchema = z.object({
  clientId: id.optional(),
  slotIds: z.array(id).min(1).max(200),
  reason: text(200),
  seenBookingIds: z.array(id).max(1000).optional(),
});

export const timeOffSchema = z
  .object({ clientId: id.optional(), staffId: id, from: instant, until: instant, note: reason })
  .refine(({ from, until }) => from < until, fault('ends_before_start', { field: 'until' }));

/** What the whole party pays, at the price when they booked. */
export const agreedPrice = ({ unitPriceIdr, partySize }) => unitPriceIdr * partySize;
