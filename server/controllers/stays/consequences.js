// A consequence is something that a change to a stay would cancel or close:
// {kind, id, stayId, guestName?, name?, at?}

import { attendeeIdsOf, stayCovers } from '@concierge/rules/bookings';
import { isLive } from '@concierge/rules/guests/stay';
import { isUnfinished } from '@concierge/rules/requests';
import { toInstant } from '@concierge/rules/resortTime';

import { bookingsToComeOfStay, findBooking } from '../../models/bookings/bookings.js';
import { requestsOfStay } from '../../models/requests.js';
import { conflict } from '../../refusal.js';
import { releaseBooking } from '../bookings/bookingChanges.js';
import { claimsOn, hasMovedFrom, holderAmong } from '../guests/villaHolder.js';
import { ordersBeyondStay } from '../orders/stayChanges.js';
import { announceRequest, closeRequest } from '../requests/requestChanges.js';
import { afterWrite, plansWithRowsIn } from './stayPlans.js';

const endsStay = ({ changes, after }) => changes.status && !isLive(after);

async function bookingsLost(ctx, plan) {
  const { before, after, removedIds } = plan;
  const coversLess =
    after.checkOut < before.checkOut || after.checkIn > before.checkIn || endsStay(plan);
  if (!coversLess && removedIds.length === 0) return [];

  const now = ctx.now();
  const isRemoved = (id) => removedIds.includes(id);
  const isLost = (booking) =>
    !stayCovers(after, booking, now, ctx.resort.utcOffset) ||
    isRemoved(booking.guestId) ||
    attendeeIdsOf(booking).filter(isRemoved).length === booking.partySize;
  return (await bookingsToComeOfStay(ctx.db, { stayId: after.id, now: toInstant(now) }))
    .filter(isLost)
    .map(({ id, guestName, resourceName, start }) => ({
      id,
      guestName,
      name: resourceName,
      at: start,
    }));
}

async function willHoldVilla(ctx, { id, villaId }, plans) {
  const claims = afterWrite(await claimsOn(ctx, villaId), plans);
  return (
    holderAmong(
      ctx,
      claims.filter((stay) => stay.villaId === villaId),
    )?.id === id
  );
}

/** A restock is the party's while they hold a villa or move, and a special request is one guest's. */
async function requestsLost(ctx, plan, plans) {
  const lost = [];
  for (const request of (await requestsOfStay(ctx.db, plan.after.id)).filter(isUnfinished)) {
    const { id, guestId, guestName, kind: requestKind, body } = request;
    const isLost = request.villaId
      ? !hasMovedFrom(ctx, request.villaId, plan.after) &&
        !(await willHoldVilla(ctx, plan.after, plans))
      : endsStay(plan) || plan.removedIds.includes(guestId);
    // What a guest wrote with a restock is for housekeeping alone.
    const isReadable = body && request.department === ctx.actor?.department;
    if (isLost) lost.push({ id, guestName, requestKind, ...(isReadable && { name: body }) });
  }
  return lost;
}

const ordersLost = async (ctx, { after, removedIds }) =>
  (await ordersBeyondStay(ctx, after, removedIds)).map(({ id, lines, deliverAt }) => ({
    id,
    name: lines.map(({ qty, name }) => `${qty} × ${name}`).join(', '),
    at: deliverAt,
  }));

/** `find(ctx, plan, plans)` only reads, before the write; `end(tx, consequence)` runs after it. */
const KINDS = {
  booking: {
    table: 'bookings',
    find: bookingsLost,
    end: async (tx, { id }) =>
      releaseBooking(tx, await findBooking(tx.db, { id }), { cause: 'stay_changed' }),
  },
  // `followStay` cancels these, as it sends the stay's other orders to its villa.
  order: { table: 'orders', find: ordersLost },
  request: {
    table: 'requests',
    find: requestsLost,
    async end(tx, { id }) {
      await closeRequest(tx, id);
      await announceRequest(tx, id);
    },
  },
};

export async function findConsequences(ctx, { created, changed }) {
  const plans = [...created, ...changed];
  const consequences = [];
  for (const [kind, { table, find }] of Object.entries(KINDS)) {
    for (const plan of await plansWithRowsIn(ctx, table, changed)) {
      const lost = await find(ctx, plan, plans);
      consequences.push(...lost.map((each) => ({ kind, stayId: plan.after.id, ...each })));
    }
  }
  return consequences;
}

/** Refuses to take away what the person has not seen listed. A caller with no list is not asked. */
export function requireAccepted(consequences, inputs) {
  const accepted = new Map(inputs.map((input) => [input.id, input.acceptedConsequences]));
  if (consequences.some(({ id, stayId }) => accepted.get(stayId)?.includes(id) === false))
    throw conflict('has_consequences', { consequences });
}

export async function applyConsequences(tx, consequences) {
  for (const consequence of consequences) await KINDS[consequence.kind].end?.(tx, consequence);
}
