// A bill's arithmetic, and what may be put on one by hand.

import { z } from 'zod';

import { fault } from './faults.js';
import { id, MOST_RUPIAH, rupiah, text } from './fields.js';

export const sumOf = (rows, field = 'amountIdr') => rows.reduce((sum, row) => sum + row[field], 0);

const description = text(200);

/** A negative amount is a credit, which may start from the line `reversesId`, or one outlet's part. */
export const adjustmentSchema = z.object({
  clientId: id.optional(),
  amountIdr: z.int().min(-MOST_RUPIAH).max(MOST_RUPIAH).refine(Boolean, fault('amount_is_zero')),
  description,
  reversesId: id.optional(),
  outletId: id.optional(),
});

/** An amount without its sign, and what it is for. */
export const typedChargeSchema = z.object({ amountIdr: rupiah.min(1), description });

/** Null until the resort has set a rate. The other then counts as 0. */
export const ratesOf = ({ servicePercent, taxPercent }) =>
  (servicePercent ?? taxPercent ?? null) === null
    ? null
    : { servicePercent: servicePercent ?? 0, taxPercent: taxPercent ?? 0 };

/** What an inclusive price is made of, in whole rupiah. Tax is on the net price plus service. */
function splitPrice(amountIdr, { servicePercent, taxPercent }) {
  const beforeTax = Math.round((amountIdr * 100) / (100 + taxPercent));
  const netIdr = Math.round((amountIdr * 10_000) / ((100 + servicePercent) * (100 + taxPercent)));
  return { netIdr, serviceIdr: beforeTax - netIdr, taxIdr: amountIdr - beforeTax };
}

/**
 * Splits a charge or a reversal. A reversal carries on from what was reversed before it, so that a
 * charge taken back in several pieces leaves no rupiah in any column.
 */
export function splitAmount(amountIdr, rates, reversedBeforeIdr = 0) {
  if (amountIdr > 0) return splitPrice(amountIdr, rates);
  const before = splitPrice(reversedBeforeIdr, rates);
  const after = splitPrice(reversedBeforeIdr - amountIdr, rates);
  return Object.fromEntries(Object.keys(after).map((key) => [key, before[key] - after[key]]));
}

/** Shares an amount among parts by their size, in whole rupiah that add up to it. */
export function shareAmong(parts, amountIdr) {
  let [toShare, rest] = [amountIdr, sumOf(parts)];
  return parts.map((part) => {
    const share = rest && Math.round(toShare * (part.amountIdr / rest));
    toShare -= share;
    rest -= part.amountIdr;
    return { ...part, amountIdr: share };
  });
}

/**
 * What each outlet of an order owes back. It has `amountIdr` left on the bill for dishes worth
 * `liveIdr`, and bore `sharedIdr` of the credits that named no outlet. A credit names no dish, so it
 * counts towards whichever is voided next: at its own outlet, or at any if it was shared.
 */
export function refundsDue(outlets) {
  const overpaid = outlets.map(({ outletId, amountIdr, liveIdr }) => ({
    outletId,
    amountIdr: Math.max(0, amountIdr - liveIdr),
  }));
  const unspent = outlets.map(({ amountIdr, liveIdr, sharedIdr }) => ({
    amountIdr: Math.min(sharedIdr, Math.max(0, liveIdr - amountIdr)),
  }));
  return shareAmong(overpaid, Math.max(0, sumOf(overpaid) - sumOf(unspent)));
}
