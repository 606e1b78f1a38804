import { Refusal } from '../../refusal.js';
import { isClockFarBehind } from '../clock.js';
import { withResort } from '../resort.js';
import { takeUpCopy } from './restores.js';

const unavailable = (code) => new Refusal(503, 'unavailable', code);

/**
 * `withResort`, for whatever is about to act. It refuses while the clock is far behind or a restore
 * is under way, and deals with a finished restore first.
 */
export async function whenReady(base) {
  const ctx = await withResort(base);
  if (!ctx.resort) throw unavailable();
  if (isClockFarBehind(ctx)) throw unavailable('clock_wrong');

  const copyId = await ctx.database.copyId();
  if (copyId === ctx.resort.copyId) return ctx;
  if (await ctx.database.isBeingRestored()) throw unavailable();
  await takeUpCopy(ctx, copyId);
  return withResort(base);
}

/** For work that nobody is waiting on: undefined in place of the refusal. */
export const ifReady = (base) =>
  whenReady(base).catch((error) => {
    if (!(error instanceof Refusal)) throw error;
  });
