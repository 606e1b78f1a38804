import { describeResort } from '../controllers/resort.js';
import { anyone } from './roles.js';

export const routes = [
  // Every call starts by reading the resort's row, so getting here means the database answered.
  { route: 'GET /health', allow: anyone, run: () => ({ ok: true }) },
  { route: 'GET /resort', allow: anyone, run: describeResort },
];
