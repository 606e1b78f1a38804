import { z } from 'zod';

import { confirmClock } from '../controllers/operations/clockWatch.js';
import { recordCrash } from '../controllers/operations/diagnostics.js';
import { describeHealth, markRestoreSeen } from '../controllers/operations/health.js';
import { admins, allowing } from './roles.js';

const crashSchema = z.object({
  name: z.string().max(100).optional(),
  stack: z.string().max(8000).optional(),
  platform: z.string().max(20).optional(),
  appVersion: z.string().max(20).optional(),
});

export const routes = [
  { route: 'POST /diagnostics', auth: 'none', input: crashSchema, run: recordCrash, status: 202 },
  ...allowing(admins, [
    { route: 'GET /staff/health', run: describeHealth },
    {
      route: 'POST /staff/health/restore-seen',
      input: z.object({ missingSince: z.iso.datetime() }),
      run: markRestoreSeen,
    },
    {
      route: 'POST /staff/health/clock',
      input: z.object({ time: z.iso.datetime() }),
      run: confirmClock,
    },
  ]),
];
