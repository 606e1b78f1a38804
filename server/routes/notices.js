import { byId, text } from '@concierge/rules/fields';
import { z } from 'zod';

import { listNotices, markNoticeSeen, savePushToken } from '../controllers/notices/notices.js';
import { guests } from './roles.js';

export const routes = [
  { route: 'GET /notices', allow: guests, run: listNotices },
  { route: 'POST /notices/:id/seen', allow: guests, input: byId, run: markNoticeSeen },
  {
    route: 'PATCH /guest/push-token',
    allow: guests,
    input: z.object({ pushToken: text(4096).nullable() }),
    run: savePushToken,
  },
];
