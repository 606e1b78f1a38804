import { randomUUID } from 'node:crypto';

import {
  DAYS_ON_OFFER,
  givesEnoughNotice,
  isPastCutoff,
  NOTICE_NEEDED,
  stayCovers,
} from '@concierge/rules/bookings';
import { isLive } from '@concierge/rules/guests/stay';
import { DAY, toInstant } from '@concierge/rules/resortTime';

import { bookingsOfGuest, findBooking, insertBooking } from '../../models/bookings/bookings.js';
import { freeSlotsOfResource, resourcesOfType } from '../../models/bookings/slots.js';
import { notFound, Refusal } from '../../refusal.js';
import { forGuest } from '../guests/forGuest.js';
import { recordAction } from '../staffActions.js';
import { Created, once, transaction } from '../transaction.js';
import { withTranslations } from '../translations/texts.js';
import {
  announceBooking,
  holdPlaces,
  notBookable,
  releaseBooking,
  requireOpen,
  requireSlotFor,
} from './bookingChanges.js';

const resourcesOffered = async (db, type) =>
  withTranslations(db, 'resources', await resourcesOfType(db, { type }));

export const listExperiences = async ({ db }) => ({
  experiences: await resourcesOffered(db, 'experience'),
});

export const listTreatments = async ({ db }) => ({
  treatments: await resourcesOffered(db, 'treatment'),
});

export const listBookableSlots = forGuest(async (ctx, { resourceId }) => {
  if (!isLive(ctx.guest.stay)) return { slots: [] };

  const now = ctx.now();
  const slots = await freeSlotsOfResource(ctx.db, {
    resourceId,
    from: toInstant(now + NOTICE_NEEDED),
    until: toInstant(now + DAYS_ON_OFFER * DAY),
  });
  return {
    slots: slots.filter((slot) => stayCovers(ctx.guest.stay, slot, now, ctx.resort.utcOffset)),
  };
});

export const listOwnBookings = async ({ db, guest }) => ({
  bookings: await bookingsOfGuest(db, { guestId: guest.id }),
});

export const bookSlot = once('booking.create', {
  work: forGuest(async (tx, { slotId, partySize, note }) => {
    if (!isLive(tx.guest.stay)) {
      throw notBookable('checked_out', 'booking_after_check_out');
    }

    const booking = { id: randomUUID(), guestId: tx.guest.id, slotId, partySize, note };
    const slot = await requireSlotFor(tx, booking);
    if (!givesEnoughNotice(slot, tx.now())) {
      throw notBookable('too_soon', 'slot_too_soon');
    }

    await holdPlaces(tx, booking);
    await insertBooking(tx.db, {
      ...booking,
      unitPriceIdr: slot.priceIdr,
      status: slot.needsApproval ? 'requested' : 'confirmed',
      createdAt: toInstant(tx.now()),
    });
    await recordAction(tx, 'booking.create', [booking.id]);
    return new Created(await announceBooking(tx, booking.id));
  }),
  reload: (tx, id) => findBooking(tx.db, { id }),
});

export const cancelOwnBooking = transaction(async (tx, { id }) => {
  const booking = await findBooking(tx.db, { id });
  if (booking?.guestId !== tx.guest.id) throw notFound();
  if (booking.status === 'cancelled') return booking;

  requireOpen(booking);
  if (isPastCutoff(booking, tx.now())) {
    throw new Refusal(409, 'cutoff_passed');
  }
  return releaseBooking(tx, booking);
});
