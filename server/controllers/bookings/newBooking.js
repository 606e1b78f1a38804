import { randomUUID } from 'node:crypto';

import { BOOKING_DEPARTMENTS, givesEnoughNotice, hasEnded } from '@concierge/rules/bookings';
import { isLive } from '@concierge/rules/guests/stay';
import { toInstant } from '@concierge/rules/resortTime';

import { findBooking } from '../../models/bookings/bookings.js';
import { findGuests } from '../../models/guests/guests.js';
import { insertRow } from '../../models/rows.js';
import { conflict, invalid, Refusal } from '../../refusal.js';
import { forGuest } from '../guests/forGuest.js';
import { recordAction } from '../staffActions.js';
import { Created, once } from '../transaction.js';
import {
  announceBooking,
  holdPlaces,
  notBookable,
  requireKeeperOf,
  requireNoClash,
  requireSlotFor,
} from './bookingChanges.js';

async function requireBookableSlot(tx, slotId) {
  const slot = await requireSlotFor(tx, { reservationId: tx.guest.stay.id, slotId });
  if (tx.actor.type === 'staff') {
    requireKeeperOf(tx, slot);
    if (hasEnded(slot, tx.now())) throw notBookable('too_soon', 'slot_passed');
  } else if (!givesEnoughNotice(slot, tx.now())) {
    throw notBookable('too_soon', 'slot_too_soon');
  }
  return slot;
}

async function requireAttendees({ db, guest }, parts) {
  const party = await findGuests(db, { reservationId: guest.stay.id });
  for (const { attendeeIds = [], partySize } of parts) {
    if (!attendeeIds.every((id) => party.some((person) => person.id === id)))
      throw invalid('attendeeIds', 'attendee_not_in_party');
    if (attendeeIds.length > partySize) throw invalid('attendeeIds', 'more_attendees_than_places');
  }
}

/** The booking asked for and any alongside it, each with its `slot`. */
async function planParts(tx, { slotId, partySize, attendeeIds, alongside = [] }) {
  const asked = [
    { slotId, partySize, attendeeIds },
    ...alongside.map((part) => ({ partySize: 1, attendeeIds: [], ...part })),
  ];
  const parts = [];
  for (const part of asked) {
    const slot = await requireBookableSlot(tx, part.slotId);
    const first = parts[0]?.slot ?? slot;
    if (slot.start !== first.start || slot.resourceId !== first.resourceId)
      throw invalid('alongside', 'slot_not_alongside');
    const attendeeIds = part.attendeeIds && [...new Set(part.attendeeIds)];
    parts.push({ ...part, id: randomUUID(), guestId: tx.guest.id, attendeeIds, slot });
  }
  await requireAttendees(tx, parts);
  return parts;
}

function requireTermsAsSeen(parts, { expectedTotalIdr, expectedCutoffHours }) {
  const totalIdr = parts.reduce((sum, { slot, partySize }) => sum + slot.priceIdr * partySize, 0);
  if (totalIdr !== (expectedTotalIdr ?? totalIdr))
    throw new Refusal(409, 'price_changed', 'booking_price_changed', { totalIdr });

  const { cancelCutoffHours } = parts[0].slot;
  if (cancelCutoffHours > (expectedCutoffHours ?? Infinity))
    throw conflict('cutoff_changed', { cancelCutoffHours });
}

/** Those who would approve a request need not ask themselves. */
function firstStatus({ department, isAdmin }, { needsApproval, type }) {
  const isApprover = isAdmin || department === BOOKING_DEPARTMENTS[type];
  return needsApproval && !isApprover ? 'requested' : 'confirmed';
}

/** Books every part or none, and answers with the first. */
export const bookSlot = once('booking.create', {
  work: forGuest(async (tx, input) => {
    if (!isLive(tx.guest.stay)) throw notBookable('checked_out', 'booking_after_check_out');

    const parts = await planParts(tx, input);
    requireTermsAsSeen(parts, input);
    const wanted = parts.map((part) => ({ ...part.slot, ...part }));
    await requireNoClash(tx, tx.guest.stay.id, wanted, input.acceptedClashes);

    const made = [];
    for (const { slot, attendeeIds, ...booking } of parts) {
      await holdPlaces(tx, booking);
      await insertRow(tx.db, 'bookings', {
        ...booking,
        attendeeIds: attendeeIds && JSON.stringify(attendeeIds),
        groupId: parts.length > 1 ? parts[0].id : null,
        note: input.note,
        therapistGender: slot.type === 'treatment' ? input.therapistGender : null,
        unitPriceIdr: slot.priceIdr,
        cancelCutoffHours: slot.cancelCutoffHours,
        status: firstStatus(tx.actor, slot),
        createdAt: toInstant(tx.now()),
      });
      await recordAction(tx, 'booking.create', [booking.id]);
      made.push(await announceBooking(tx, booking.id));
    }
    return new Created(made[0]);
  }),
  reload: (tx, id) => findBooking(tx.db, { id }),
});
