import { z } from 'zod';

import { recordCrash } from '../controllers/operations/diagnostics.js';

const crashSchema = z.object({
  name: z.string().max(100).optional(),
  stack: z.string().max(8000).optional(),
  platform: z.string().max(20).optional(),
  appVersion: z.string().max(20).optional(),
});

export const routes = [
  { route: 'POST /diagnostics', auth: 'none', input: crashSchema, run: recordCrash, status: 202 },
];
