import { z } from 'zod';

import { confirmClock } from '../controllers/operations/clockWatch.js';
import { recordCrash } from '../controllers/operations/diagnostics.js';
import { describeHealth, markRestoreSeen } from '../controllers/operations/health.js';
import { admins } from './roles.js';

const crashSchema = z.object({
  name: z.string().max(100).optional(),
  stack: z.string().max(8000).optional(),
  platform: z.string().max(20).optional(),
  appVersion: z.string().max(20).optional(),
});

export const routes = [
  { route: 'POST /diagnostics', auth: 'none', input: crashSchema, run: recordCrash, status: 202 },
  { route: 'GET /staff/health', allow: admins, run: describeHealth },
  {
    route: 'POST /staff/health/restore-seen',
    allow: admins,
    input: z.object({ missingSince: z.iso.datetime() }),
    run: markRestoreSeen,
  },
  {
    route: 'POST /staff/health/clock',
    allow: admins,
    input: z.object({ time: z.iso.datetime() }),
    run: confirmClock,
  },
];
