import { randomUUID } from 'node:crypto';

import { toInstant } from '@concierge/rules/resortTime';

import { chargesOfStay, insertCharge, insertChargePart } from '../../models/charges/ledger.js';
import { to } from '../audiences.js';
import { staffIdOf } from '../guests/forGuest.js';

const sumOf = (rows) => rows.reduce((total, { amountIdr }) => total + amountIdr, 0);

const DEBITS = ['order', 'booking', 'extra'];
const UNATTACHED = { guestId: null, orderId: null, orderNumber: null, bookingId: null };

/**
 * The one way onto a bill; models/charges/ledger.js describes a charge. Each of `parts` is
 * `{outletId?, description, amountIdr}` with a positive amount, and `kind` gives the sign.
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
}

/** The whole stay shares the bill, but what was in an order is for its own guest to see. */
export async function listCharges({ db, guest }) {
  const charges = await chargesOfStay(db, guest.stay.id);
  return {
    charges: charges.map((charge) =>
      [guest.id, null].includes(charge.guestId) ? charge : { ...charge, description: null },
    ),
    totalIdr: sumOf(charges),
  };
}
