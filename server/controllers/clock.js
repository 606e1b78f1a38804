// The clock is judged against `clockTrustedAt`, which a serving resort moves on each minute.
import { DAY, HOUR } from '@concierge/rules/resortTime';

export const HARMLESS_STEP = HOUR;
const FAR_BEHIND = DAY;
// Longer than a storm or a repair keeps a server off.
const FAR_AHEAD = 30 * DAY;

/** Older than any resort's records. */
export const LONG_AGO = Date.parse('2020-01-01');

const gapOf = ({ now, resort }) =>
  resort?.clockTrustedAt
    ? now() - Date.parse(resort.clockTrustedAt)
    : Math.min(0, now() - LONG_AGO);

/** It has jumped, or the server was off: only time or a person can tell which. */
export const isClockDoubted = (ctx) => Math.abs(gapOf(ctx)) > HARMLESS_STEP;

export const isClockFarAhead = (ctx) => gapOf(ctx) > FAR_AHEAD;

export const isClockFarBehind = (ctx) => gapOf(ctx) < -FAR_BEHIND;

/** The time by which sessions end: a clock that has just jumped ahead ends none. */
export const believedNow = (ctx) =>
  gapOf(ctx) > HARMLESS_STEP ? Date.parse(ctx.resort.clockTrustedAt) : ctx.now();
