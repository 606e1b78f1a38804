import { holdUnpostedCharges } from '../../models/charges/postings.js';
import { DESK, EVERYONE } from '../support/callers.js';
import { placeOrder } from '../support/orders.js';
import { at, ids } from '../support/sampleResort.js';

async function heldCharge(resort) {
  await placeOrder(await resort.as('anna'));
  await resort.ctx.database.write(holdUnpostedCharges);
  return { id: ids.mullerStay, isPosted: true };
}

export const rows = [
  { route: 'POST /diagnostics', allowed: EVERYONE, input: { platform: 'web' } },
  { route: 'GET /staff/health', allowed: ['admin'] },
  {
    route: 'POST /staff/health/restore-seen',
    allowed: ['admin'],
    input: { missingSince: at(0, '11:00') },
  },
  { route: 'POST /staff/health/clock', allowed: ['admin'], input: { time: at(0, '12:00') } },
  { route: 'GET /staff/held-charges', allowed: DESK },
  { route: 'POST /staff/held-charges/:id', allowed: DESK, input: heldCharge },
];
