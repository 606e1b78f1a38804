// A cart's line is {itemId, name, optionIds, note, forGuestId, qty, seenPriceIdr}. The cart is always
// priced from the menu as it is now; `seenPriceIdr`, which 1.1.0 did not save, shows what changed.

import { whyUnavailable } from '../menu/availability.js';
import { distinctName } from '../menu/dishNames.js';
import { chosenOptions, groupsOutOfLimits, unitPriceOf } from '../menu/pricing.js';
import { MOST_LINES, MOST_QTY } from './schemas.js';

/** Lines with the same key are one line. */
export const lineKey = ({ itemId, optionIds, note, forGuestId }) =>
  JSON.stringify([itemId, [...optionIds].sort(), note || null, forGuestId ?? null]);

/**
 * `{lines}` with `line` added, or put in the place of the line whose key is `replacing`; or else
 * `{limit}`, which is `qty` or `lines`.
 */
export function withLine(lines, line, replacing) {
  const key = lineKey(line);
  const twin = lines.find((each) => lineKey(each) === key && key !== replacing);
  // Changing how many is not accepting a new price.
  const { seenPriceIdr } = lines.find((each) => lineKey(each) === key) ?? {};
  const merged = { ...line, qty: line.qty + (twin?.qty ?? 0) };
  if (seenPriceIdr !== undefined) merged.seenPriceIdr = seenPriceIdr;
  if (merged.qty > MOST_QTY) return { limit: 'qty' };

  const isTaken = (each) => [key, replacing].includes(lineKey(each));
  const others = lines.filter((each) => !isTaken(each));
  if (others.length >= MOST_LINES) return { limit: 'lines' };

  const place = lines.findIndex(isTaken);
  others.splice(place < 0 ? others.length : place, 0, merged);
  return { lines: others };
}

const choicesFault = (item, optionIds) =>
  groupsOutOfLimits(item, optionIds).length > 0 ? { reason: 'choices_changed' } : null;

/** Each line with its `item`, `outlet`, price, and the `problem` that keeps it from being ordered. */
export const priceLines = (lines, menu, time, at) =>
  lines.map((line) => {
    const { itemId, optionIds } = line;
    const item = menu.items.find(({ id }) => id === itemId);
    const outlet = menu.outlets.find(({ id }) => id === item?.outletId);
    return {
      ...line,
      key: lineKey(line),
      item,
      outlet,
      name: item ? distinctName(item, menu.items) : line.name,
      modifiers: item ? chosenOptions(item, optionIds) : [],
      unitPriceIdr: item ? unitPriceOf(item, optionIds) : 0,
      problem:
        whyUnavailable({ item, outlet, optionIds }, time, at) ?? choicesFault(item, optionIds),
    };
  });

/** The priced lines that can be ordered, but not at the price that the guest saw. */
export const repricedLines = (lines) =>
  lines.filter(
    ({ problem, unitPriceIdr, seenPriceIdr = unitPriceIdr }) =>
      !problem && seenPriceIdr !== unitPriceIdr,
  );

/** Why a voided line must not come back unasked. A typed reason may be an allergy too. */
export function doubtAbout({ voidReason, voidCode }) {
  if (voidCode === 'allergy') return { reason: 'unsafe' };
  return voidReason && !voidCode ? { reason: 'voided', said: voidReason } : null;
}

/** The cart's line for a line of an order, placed or unsent. */
export const toCartLine = ({ itemId, name, modifiers, note, forGuestId, qty, unitPriceIdr }) => ({
  itemId,
  name,
  optionIds: modifiers.map(({ id }) => id),
  note,
  forGuestId,
  qty,
  seenPriceIdr: unitPriceIdr,
});
