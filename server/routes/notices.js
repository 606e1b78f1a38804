import { byId } from '@concierge/rules/fields';

import { listNotices, markNoticeSeen } from '../controllers/notices/notices.js';
import { guests } from './roles.js';

export const routes = [
  { route: 'GET /notices', allow: guests, run: listNotices },
  { route: 'POST /notices/:id/seen', allow: guests, input: byId, run: markNoticeSeen },
];
