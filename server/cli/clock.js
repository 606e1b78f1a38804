import { toInstant } from '@concierge/rules/resortTime';

import { trustClock } from '../controllers/operations/clockWatch.js';
import { openResort, resortCommand } from './resortCommand.js';

export function addClockCommand(program) {
  resortCommand(
    program,
    'trust-clock',
    'say that this machine’s clock is right, when the server doubts it',
  ).action(async ({ data }) => {
    const ctx = await openResort(data);
    await trustClock(ctx).finally(ctx.database.close);
    console.log(`The resort now takes the time to be ${toInstant(ctx.now())}.`);
  });
}
