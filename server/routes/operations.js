import { z } from 'zod';

import { byId } from '@concierge/rules/fields';

import { confirmClock } from '../controllers/operations/clockWatch.js';
import { recordCrash } from '../controllers/operations/diagnostics.js';
import { describeHealth, markRestoreSeen } from '../controllers/operations/health.js';
import { listHeldCharges, settleHeldCharges } from '../controllers/operations/heldCharges.js';
import { admins, frontDesk } from './roles.js';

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
  { route: 'GET /staff/held-charges', allow: frontDesk, run: listHeldCharges },
  {
    route: 'POST /staff/held-charges/:id',
    allow: frontDesk,
    input: byId.extend({ isPosted: z.boolean() }),
    run: settleHeldCharges,
  },
];
