import { GUESTS, STAFF } from '../support/callers.js';

export const rows = [
  { route: 'GET /translations', allowed: [...GUESTS, ...STAFF], input: { language: 'ja' } },
  { route: 'GET /staff/translations', allowed: ['admin'] },
];
