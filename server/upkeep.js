import { HOUR, MINUTE } from '@concierge/rules/resortTime';
import pLimit from 'p-limit';

import { watchOverdueWork } from './controllers/inbox/waiting.js';
import { mailUnseenNotices } from './controllers/notices/reminders.js';
import { backUpDaily } from './controllers/operations/backups.js';
import { prune } from './controllers/operations/prune.js';
import { withResort } from './controllers/resort.js';
import { handOverVillas } from './controllers/villas/handOver.js';

const CHORES = [
  { name: 'hand over villas', run: handOverVillas, everyMs: MINUTE },
  { name: 'watch overdue work', run: watchOverdueWork, everyMs: MINUTE / 4 },
  { name: 'mail unseen notices', run: mailUnseenNotices, everyMs: MINUTE },
  { name: 'prune', run: prune, everyMs: HOUR },
  { name: 'daily backup', run: backUpDaily, everyMs: HOUR },
];

/** Does each chore now and then at its interval; one that fails is logged and tried next time. Returns how to stop. */
export function startUpkeep(ctx) {
  const inTurn = pLimit(1);

  const timers = CHORES.map(({ name, run, everyMs }) => {
    const queue = () =>
      inTurn(async () => run(await withResort(ctx))).catch((err) =>
        ctx.log.error({ err, chore: name }, 'a chore failed'),
      );
    queue();
    return setInterval(queue, everyMs);
  });

  return () => {
    timers.forEach(clearInterval);
    return inTurn(() => {});
  };
}
