import {
  concerns,
  DAYS_ON_OFFER,
  hasEnded,
  isPastCutoff,
  NOTICE_NEEDED,
  stayCovers,
  typesRunBy,
} from '@concierge/rules/bookings';
import { checkOutTime, isLive } from '@concierge/rules/guests/stay';
import { DAY, toInstant } from '@concierge/rules/resortTime';

import { bookingsOfStay, findBooking } from '../../models/bookings/bookings.js';
import {
  freeSlotsForStaff,
  freeSlotsOfResource,
  resourcesOfType,
} from '../../models/bookings/slots.js';
import { findGuests } from '../../models/guests/guests.js';
import { conflict, notFound } from '../../refusal.js';
import { forGuest } from '../guests/forGuest.js';
import { transaction } from '../transaction.js';
import { withTranslations } from '../translations/texts.js';
import { releaseBooking, requireOpen } from './bookingChanges.js';

const resourcesOffered = async (db, type) =>
  withTranslations(db, 'resources', await resourcesOfType(db, { type }));

export const listExperiences = async ({ db }) => ({
  experiences: await resourcesOffered(db, 'experience'),
});

export const listTreatments = async ({ db }) => ({
  treatments: await resourcesOffered(db, 'treatment'),
});

const slotsForGuests = ({ db, now }, resourceId) =>
  freeSlotsOfResource(db, {
    resourceId,
    from: toInstant(now() + NOTICE_NEEDED),
    until: toInstant(now() + DAYS_ON_OFFER * DAY),
  });

/** Staff can book the whole stay, and let a walk-in join what has begun. */
async function slotsForStaff({ db, now, actor, guest, resort }, resourceId) {
  const slots = await freeSlotsForStaff(db, {
    resourceId,
    from: toInstant(now() - DAY),
    until: toInstant(checkOutTime(guest.stay, resort.utcOffset)),
  });
  return slots.filter((slot) => !hasEnded(slot, now()) && typesRunBy(actor).includes(slot.type));
}

export const listBookableSlots = forGuest(async (ctx, { resourceId }) => {
  const { actor, guest, resort } = ctx;
  if (!isLive(guest.stay)) return { slots: [] };

  const slots = await (actor.type === 'staff' ? slotsForStaff : slotsForGuests)(ctx, resourceId);
  return {
    slots: slots.filter((slot) => stayCovers(guest.stay, slot, ctx.now(), resort.utcOffset)),
  };
});

/** Whom staff can name on a guest's booking. */
export const listParty = forGuest(async ({ db, guest }) => {
  const party = await findGuests(db, { reservationId: guest.stay.id });
  return { party: party.map(({ id, name }) => ({ id, name })) };
});

const asSeenBy = (guest, booking) =>
  booking.guestId === guest.id ? booking : { ...booking, note: null };

export async function listOwnBookings({ db, guest }, { party }) {
  const bookings = await bookingsOfStay(db, { stayId: guest.stay.id });
  return {
    bookings: bookings
      .filter(({ guestId }) => party || guestId === guest.id)
      .map((booking) => asSeenBy(guest, booking)),
  };
}

/** By whoever made it, or by someone who is named on it. */
export const cancelOwnBooking = transaction(async (tx, { id }) => {
  const booking = await findBooking(tx.db, { id });
  if (!booking || !concerns(booking, tx.guest.id)) throw notFound();
  if (booking.status === 'cancelled') return asSeenBy(tx.guest, booking);

  requireOpen(booking);
  if (isPastCutoff(booking, tx.now())) {
    throw conflict('cutoff_passed');
  }
  return asSeenBy(tx.guest, await releaseBooking(tx, booking));
});
