import { HOUR } from '@concierge/rules/resortTime';

import { backUpDaily } from './controllers/backups.js';
import { prune } from './controllers/prune.js';
import { withResort } from './controllers/resort.js';

const CHORES = { prune, backUpDaily };

/** Does the chores now and then hourly; one that fails is logged and tried next time. Returns how to stop. */
export function startUpkeep(ctx) {
  async function doChores() {
    for (const [chore, run] of Object.entries(CHORES)) {
      await withResort(ctx)
        .then(run)
        .catch((err) => ctx.log.error({ err, chore }, 'a chore failed'));
    }
  }

  let round = doChores();
  const timer = setInterval(() => (round = round.then(doChores)), HOUR);
  return () => {
    clearInterval(timer);
    return round;
  };
}
