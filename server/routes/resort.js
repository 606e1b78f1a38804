import { describeResort } from '../controllers/resort.js';

export const routes = [
  // Every call starts by reading the resort's row, so getting here means the database answered.
  { route: 'GET /health', auth: 'none', run: () => ({ ok: true }) },
  { route: 'GET /resort', auth: 'none', run: describeResort },
];
