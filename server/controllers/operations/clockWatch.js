import { DAY, HOUR, MINUTE, toInstant } from '@concierge/rules/resortTime';

import { updateRow } from '../../models/rows.js';
import { wrongStatus } from '../../refusal.js';
import { HARMLESS_STEP, isClockDoubted, isClockFarAhead, isClockFarBehind } from '../clock.js';
import { transaction } from '../transaction.js';

export const CLOCK_WATCH_MS = MINUTE;

export const trustClock = transaction(async (tx) => {
  await updateRow(tx.db, 'resort', 1, { clockTrustedAt: toInstant(tx.now()) });
});

/** An admin's word that the `time` which they were shown is right. */
export function confirmClock(ctx, { time }) {
  if (Math.abs(ctx.now() - Date.parse(time)) > HARMLESS_STEP) throw wrongStatus('clock_changed');
  return trustClock(ctx);
}

export const describeClockBehind = ({ now, resort, dataDir }) =>
  `The clock says ${toInstant(now())}, which is before the resort’s records (${resort.clockTrustedAt ?? 'any'}). Set the clock. If it is right and the records were made under a wrong one, run “concierge trust-clock --data ${dataDir}”.`;

/**
 * A chore that believes a doubted clock once it has run steadily for an hour, or for a day if it is
 * far ahead. That time is counted in runs, since timers do not follow the clock. It starts over
 * whenever another server notes the time, or a spare with a wrong clock would lock that one out.
 */
export function createClockWatch() {
  let lastRunAt;
  let lastTrustedAt;
  let steadyMs = 0;

  return async function watchClock(ctx) {
    const isSteady = Math.abs(ctx.now() - lastRunAt) <= HARMLESS_STEP;
    const isUnopposed = ctx.resort.clockTrustedAt === lastTrustedAt;
    steadyMs = isSteady && isUnopposed ? steadyMs + CLOCK_WATCH_MS : 0;
    lastRunAt = ctx.now();
    lastTrustedAt = ctx.resort.clockTrustedAt;

    if (isClockFarBehind(ctx)) return ctx.log.warn(`Waiting. ${describeClockBehind(ctx)}`);
    if (!isClockDoubted(ctx) || steadyMs >= (isClockFarAhead(ctx) ? DAY : HOUR))
      return trustClock(ctx);
    if (!isSteady)
      ctx.log.warn(
        { lastTrusted: ctx.resort.clockTrustedAt },
        'the clock has jumped or the server was off: clearing up waits until the time is certain',
      );
  };
}
