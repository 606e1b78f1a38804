import { DEPARTMENTS } from '@concierge/rules/departments';
import { byId, id } from '@concierge/rules/fields';
import { z } from 'zod';

import { describeThreadGuest } from '../controllers/inbox/aboutGuest.js';
import { passThread } from '../controllers/inbox/pass.js';
import { listWaitingWork } from '../controllers/inbox/waiting.js';
import { allowing, staff } from './roles.js';

export const routes = allowing(staff, [
  { route: 'GET /staff/waiting', run: listWaitingWork },
  { route: 'GET /staff/threads/:id/guest', input: byId, run: describeThreadGuest },
  {
    route: 'POST /staff/threads/:id/pass',
    input: byId.extend({
      clientId: id.optional(),
      department: z.enum(DEPARTMENTS),
      messageCount: z.int32().optional(),
    }),
    run: passThread,
  },
]);
