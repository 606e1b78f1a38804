import { resortDate, resortMoment, shiftDate, toInstant } from '@concierge/rules/resortTime';

import {
  ledgerPartsIn,
  reversalsIn,
  ticketsPlacedIn,
  waitsStartedIn,
} from '../../models/reports.js';
import { figuresOf, longestWaitsOf } from './figures.js';

const DAYS_BEFORE = [-7, -6, -5, -4, -3, -2, -1];

const narrowTo = (rows, { from, until }) =>
  Object.fromEntries(
    Object.entries(rows).map(([name, list]) => [
      name,
      list.filter(({ at }) => at >= from && at < until),
    ]),
  );

/** A resort day's figures, those of each of the seven days before it, and those seven's together. */
export async function describeDay({ db, resort: { utcOffset }, now: clock }, input) {
  const now = clock();
  const date = input.date ?? resortDate(now, utcOffset);
  const midnight = (days) => toInstant(resortMoment(shiftDate(date, days), '00:00', utcOffset));
  const span = (first, last = first) => ({ from: midnight(first), until: midnight(last + 1) });

  const allDays = span(DAYS_BEFORE[0], 0);
  const rows = {
    parts: await ledgerPartsIn(db, allDays),
    tickets: await ticketsPlacedIn(db, allDays),
    waits: await waitsStartedIn(db, allDays),
  };
  const theDay = narrowTo(rows, span(0));

  return {
    date,
    ...figuresOf(theDay, now),
    reversals: (await reversalsIn(db, span(0))).map(({ reason, ...reversal }) => ({
      ...reversal,
      reason: reason?.text ?? null,
      reasonCode: reason?.code ?? null,
    })),
    longestWaits: longestWaitsOf(theDay.waits, now),
    daysBefore: DAYS_BEFORE.map((days) => ({
      date: shiftDate(date, days),
      ...figuresOf(narrowTo(rows, span(days)), now),
    })),
    weekBefore: figuresOf(narrowTo(rows, span(DAYS_BEFORE[0], -1)), now),
  };
}
