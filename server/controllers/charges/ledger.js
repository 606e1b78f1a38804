import { randomUUID } from 'node:crypto';

import { ratesOf, refundsDue, sumOf } from '@concierge/rules/charges';
import { groupBy } from '@concierge/rules/groupBy';
import { toInstant } from '@concierge/rules/resortTime';

import {
  chargesOfStay,
  insertCharge,
  insertChargePart,
  partsOfStay,
} from '../../models/charges/ledger.js';
import { to } from '../audiences.js';
import { staffIdOf } from '../guests/forGuest.js';

const DEBITS = ['order', 'booking', 'extra'];
const UNATTACHED = {
  guestId: null,
  orderId: null,
  orderNumber: null,
  bookingId: null,
  reversesId: null,
  earliestAt: null,
};

/** What could have been charged before a restore may be in the hotel's system already. */
const mayBePosted = ({ restoredAt }, { earliestAt }) =>
  Boolean(restoredAt && earliestAt) && earliestAt < restoredAt;

/**
 * The one way onto a bill; models/charges/ledger.js describes a charge. Each of `parts` is
 * `{outletId?, description, amountIdr}` with a positive amount, and `kind` gives the sign. Resolves
 * with the charge's id, unless there was nothing to pay.
 */
export async function enterInLedger(tx, { parts, reason = null, ...charge }) {
  const paid = parts.filter(({ amountIdr }) => amountIdr > 0);
  if (paid.length === 0) return;

  const id = randomUUID();
  const sign = DEBITS.includes(charge.kind) ? 1 : -1;
  await insertCharge(tx.db, {
    id,
    reason,
    amountIdr: sign * sumOf(paid),
    staffId: staffIdOf(tx),
    createdAt: toInstant(tx.now()),
    rates: ratesOf(tx.resort),
    mayBePosted: mayBePosted(tx.resort, charge),
    ...UNATTACHED,
    ...charge,
  });
  for (const [position, { outletId = null, description, amountIdr }] of paid.entries()) {
    const part = { chargeId: id, position, outletId, description, amountIdr: sign * amountIdr };
    await insertChargePart(tx.db, part);
  }

  const { reservationId } = charge;
  const audience = [to.stay(reservationId), to.department('front'), to.admins];
  tx.announce('charge.new', { id, reservationId }, audience);
  return id;
}

/** The parts of a charge, each less what has been taken back, from among all of its stay's. */
export const partsLeftOf = (chargeId, stayParts) =>
  stayParts
    .filter((part) => part.chargeId === chargeId)
    .map(({ outletId, outletName, amountIdr }) => {
      const reversals = stayParts.filter(
        (part) => part.reversesId === chargeId && part.outletId === outletId,
      );
      return { outletId, outletName, amountIdr: amountIdr + sumOf(reversals) };
    });

export const loadPartsLeft = async (db, { id, reservationId }) =>
  partsLeftOf(id, await partsOfStay(db, reservationId));

/** The parts of an order's `charge` to refund, now that an outlet serves `liveIdrAt(outletId)`. */
export async function loadRefundsDue(db, { id, reservationId }, liveIdrAt) {
  const stayParts = await partsOfStay(db, reservationId);
  const credited = stayParts.filter(
    ({ kind, reversesId }) => kind === 'credit' && reversesId === id,
  );
  const shared = [...groupBy(credited, 'chargeId').values()].filter((parts) => parts.length > 1);
  return refundsDue(
    partsLeftOf(id, stayParts).map((left) => ({
      ...left,
      liveIdr: liveIdrAt(left.outletId),
      sharedIdr: -sumOf(shared.flat().filter(({ outletId }) => outletId === left.outletId)),
    })),
  );
}

/** Takes back some of `charge`, but never more than is left. */
export async function reverseInLedger(tx, charge, { parts, ...reversal }) {
  const { id: reversesId, reservationId, guestId, orderId, orderNumber, bookingId } = charge;
  const left = await loadPartsLeft(tx.db, charge);
  const leftAt = (outletId) => sumOf(left.filter((part) => part.outletId === outletId));
  return enterInLedger(tx, {
    ...{ reversesId, reservationId, guestId, orderId, orderNumber, bookingId },
    rates: charge.rates,
    earliestAt: [charge.createdAt, charge.earliestAt].filter(Boolean).sort()[0],
    ...reversal,
    parts: parts.map((part) => ({
      ...part,
      amountIdr: Math.min(part.amountIdr, leftAt(part.outletId)),
    })),
  });
}

/** The whole stay shares the bill, but what was in an order is for its own guest to see. */
export async function listCharges({ db, guest }) {
  const charges = await chargesOfStay(db, guest.stay.id);
  const toLine = ({ reason, ...charge }) => ({
    ...charge,
    description: [guest.id, null].includes(charge.guestId) ? charge.description : null,
    reasonCode: charge.amountIdr > 0 ? (reason?.code ?? null) : null,
  });
  return {
    charges: charges.map(toLine),
    totalIdr: sumOf(charges),
  };
}
