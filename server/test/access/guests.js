import { STAFF } from '../support/callers.js';

export const rows = [{ route: 'GET /staff/guests', allowed: STAFF }];
