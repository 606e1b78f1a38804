// An order for later has a `deliverAt`. Nothing is stored about its waiting: the clock decides.

import { checkOutTime, isLive } from '../guests/stay.js';
import { DAY, MINUTE, resortMoment, toInstant } from '../resortTime.js';

const FURTHEST_AHEAD = 2 * DAY;
const SOONEST_OFFERED = 30 * MINUTE;
const OFFERED_EVERY = 15 * MINUTE;

/** When an order's ticket joins this outlet's board. Lateness counts from then. */
export function dueAt({ createdAt, deliverAt }, { leadMin }) {
  if (!deliverAt) return createdAt;
  return toInstant(Math.max(Date.parse(createdAt), Date.parse(deliverAt) - leadMin * MINUTE));
}

/** A ticket that is accepted early joins the board at once. */
export const waitsForLater = (ticket, now) =>
  ticket.status === 'placed' && Boolean(ticket.deliverAt) && now < Date.parse(ticket.dueAt);

export const isWithinStay = (time, stay, utcOffset) =>
  isLive(stay) &&
  resortMoment(stay.checkIn, '00:00', utcOffset) <= time &&
  time <= checkOutTime(stay, utcOffset);

/** The code of what keeps this stay from ordering for `time`, or null. */
export function laterFault(time, { stay, now, utcOffset }) {
  if (time <= now) return 'time_passed';
  if (time > now + FURTHEST_AHEAD) return 'time_too_far';
  return isWithinStay(time, stay, utcOffset) ? null : 'time_outside_stay';
}

/** The quarter hours that the app offers, soonest first. */
export function laterTimes(when) {
  const first = Math.ceil((when.now + SOONEST_OFFERED) / OFFERED_EVERY) * OFFERED_EVERY;
  return Array.from(
    { length: FURTHEST_AHEAD / OFFERED_EVERY },
    (_, step) => first + step * OFFERED_EVERY,
  ).filter((time) => !laterFault(time, when));
}
