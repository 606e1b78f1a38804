import { DESK } from '../support/callers.js';

export const rows = [
  { route: 'GET /staff/guests', allowed: [...DESK, 'kitchen', 'spa', 'activities'] },
];
