import { HOUR, MINUTE } from '@concierge/rules/resortTime';
import pLimit from 'p-limit';

import { isClockDoubted, isClockFarAhead } from './controllers/clock.js';
import { watchOverdueWork } from './controllers/inbox/waiting.js';
import { mailUnseenNotices } from './controllers/notices/reminders.js';
import { backUpDaily } from './controllers/operations/backups.js';
import { CLOCK_WATCH_MS, createClockWatch } from './controllers/operations/clockWatch.js';
import { createHealthWatch } from './controllers/operations/health.js';
import { prune } from './controllers/operations/prune.js';
import { ifReady } from './controllers/operations/readiness.js';
import { withResort } from './controllers/resort.js';
import { handOverVillas } from './controllers/villas/handOver.js';

const RESTORE_CHECK_MS = 5000;

/** `open` makes a chore's context; by default that also deals with a restore. */
const createChores = () => [
  { name: 'notice a restore', run: () => {}, everyMs: RESTORE_CHECK_MS },
  { name: 'watch the clock', run: createClockWatch(), everyMs: CLOCK_WATCH_MS, open: withResort },
  { name: 'hand over villas', run: handOverVillas, everyMs: MINUTE, unless: isClockDoubted },
  {
    name: 'watch overdue work',
    run: watchOverdueWork,
    everyMs: MINUTE / 4,
    unless: isClockFarAhead,
  },
  { name: 'mail unseen notices', run: mailUnseenNotices, everyMs: MINUTE, unless: isClockDoubted },
  { name: 'prune', run: prune, everyMs: HOUR, unless: isClockDoubted },
  { name: 'daily backup', run: backUpDaily, everyMs: HOUR, unless: isClockFarAhead },
  { name: 'watch the health', run: createHealthWatch(), everyMs: MINUTE },
];

async function attempt(base, { name, run, open = ifReady, unless }) {
  try {
    const ctx = await open(base);
    if (ctx && !unless?.(ctx)) await run(ctx);
  } catch (err) {
    base.log.error({ err, chore: name }, 'a chore failed');
  }
}

/** Does each chore now and then at its interval; one that fails is logged and tried next time. Returns how to stop. */
export function startUpkeep(ctx) {
  const inTurn = pLimit(1);

  const timers = createChores().map((chore) => {
    const queue = () => inTurn(attempt, ctx, chore);
    queue();
    return setInterval(queue, chore.everyMs);
  });

  return () => {
    timers.forEach(clearInterval);
    return inTurn(() => {});
  };
}
