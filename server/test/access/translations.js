import { GUESTS } from '../support/callers.js';

export const rows = [
  { route: 'GET /translations', allowed: GUESTS, input: { language: 'ja' } },
  { route: 'GET /staff/translations', allowed: ['admin'] },
];
