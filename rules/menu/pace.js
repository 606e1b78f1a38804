// An outlet's pace: `waitMin`, how long an order takes just now, and `pausedUntil`. Either may be null.
import { MINUTE, toInstant } from '../resortTime.js';

export const isPausedAt = ({ pausedUntil }, time) => time < Date.parse(pausedUntil);

/** The minutes until an order from all these outlets is complete, or null unless each has said. */
export const waitFor = (outlets) =>
  outlets.length > 0 && outlets.every(({ waitMin }) => waitMin)
    ? Math.max(...outlets.map(({ waitMin }) => waitMin))
    : null;

/** When an order placed `now` should arrive, or null. */
export function expectedAt(outlets, now) {
  const minutes = waitFor(outlets);
  return minutes && toInstant(now + minutes * MINUTE);
}
