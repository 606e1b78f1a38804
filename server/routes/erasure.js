import { byId } from '@concierge/rules/fields';

import { eraseGuests } from '../controllers/stays/erasure.js';
import { admins } from './roles.js';

export const routes = [
  { route: 'POST /staff/reservations/:id/erase', allow: admins, input: byId, run: eraseGuests },
];
