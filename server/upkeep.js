import { HOUR, MINUTE } from '@concierge/rules/resortTime';

import { isClockDoubted, isClockFarAhead } from './controllers/clock.js';
import { watchOverdueWork } from './controllers/inbox/waiting.js';
import { mailUnseenNotices } from './controllers/notices/reminders.js';
import { backupFolders } from './controllers/operations/backupFolders.js';
import { backUpDaily } from './controllers/operations/backups.js';
import { CLOCK_WATCH_MS, createClockWatch } from './controllers/operations/clockWatch.js';
import { createHealthWatch } from './controllers/operations/health.js';
import { prune } from './controllers/operations/prune.js';
import { ifReady } from './controllers/operations/readiness.js';
import { withResort } from './controllers/resort.js';
import { handOverVillas } from './controllers/villas/handOver.js';

const RESTORE_CHECK_MS = 5000;

/** A chore that is skipped while the resort can't serve, or `isPaused`. */
const whileServing = (run, isPaused) => async (base) => {
  const ctx = await ifReady(base);
  if (ctx && !isPaused?.(ctx)) await run(ctx);
};

function createChores(base) {
  const watchClock = createClockWatch();
  return [
    // A call deals with a restore as it begins, but a board that only listens makes no calls.
    ['notice a restore', RESTORE_CHECK_MS, ifReady],
    ['watch the clock', CLOCK_WATCH_MS, async (ctx) => watchClock(await withResort(ctx))],
    ['hand over villas', MINUTE, whileServing(handOverVillas, isClockDoubted)],
    ['watch overdue work', MINUTE / 4, whileServing(watchOverdueWork, isClockFarAhead)],
    ['mail unseen notices', MINUTE, whileServing(mailUnseenNotices, isClockDoubted)],
    ['prune', HOUR, whileServing(prune, isClockDoubted)],
    ...backupFolders(base).map((folder) => [
      `back up into ${folder}`,
      HOUR,
      whileServing((ctx) => backUpDaily(ctx, folder), isClockFarAhead),
    ]),
    ['watch the health', MINUTE, whileServing(createHealthWatch())],
  ];
}

/** A turn that comes while the last is still running is skipped. Returns how to stop. */
function repeat(ctx, [name, everyMs, run]) {
  let running;
  function takeTurn() {
    running ??= run(ctx)
      .catch((err) => ctx.log.error({ err, chore: name }, 'a chore failed'))
      .finally(() => (running = undefined));
  }
  takeTurn();
  const timer = setInterval(takeTurn, everyMs);
  return () => {
    clearInterval(timer);
    return running;
  };
}

/** Does each chore now and then at its interval, and none waits for another. Returns how to stop. */
export function startUpkeep(ctx) {
  const stops = createChores(ctx).map((chore) => repeat(ctx, chore));
  return () => Promise.all(stops.map((stop) => stop()));
}
