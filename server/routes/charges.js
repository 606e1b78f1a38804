import { z } from 'zod';

import { adjustmentSchema } from '@concierge/rules/charges';
import { byId, id } from '@concierge/rules/fields';

import { addCharge } from '../controllers/charges/adjustments.js';
import { listCharges } from '../controllers/charges/ledger.js';
import { writePostingCsv } from '../controllers/charges/postingFile.js';
import {
  listHeldStays,
  listPostings,
  listUnpostedStays,
  postCharges,
  settleHeldCharges,
} from '../controllers/charges/postings.js';
import { frontDesk, guests } from './roles.js';

export const routes = [
  { route: 'GET /charges', allow: guests, run: listCharges },
  { route: 'GET /staff/charges', allow: frontDesk, run: listUnpostedStays },
  {
    route: 'POST /staff/reservations/:id/charges',
    allow: frontDesk,
    input: adjustmentSchema.extend(byId.shape),
    run: addCharge,
  },
  { route: 'GET /staff/held-charges', allow: frontDesk, run: listHeldStays },
  {
    route: 'POST /staff/held-charges/:id',
    allow: frontDesk,
    input: byId.extend({
      isPosted: z.boolean(),
      chargeIds: z.array(id).min(1).max(5000).optional(),
    }),
    run: settleHeldCharges,
  },
  {
    route: 'POST /staff/postings',
    allow: frontDesk,
    input: z.object({ clientId: id, reservationId: id.optional() }),
    run: postCharges,
  },
  {
    route: 'GET /staff/postings',
    allow: frontDesk,
    input: z.object({ before: z.coerce.number().pipe(z.int32().min(1)).optional() }),
    run: listPostings,
  },
  {
    route: 'GET /staff/postings/:id/csv',
    allow: frontDesk,
    input: byId,
    run: writePostingCsv,
    send: (res, csv) => res.type('csv').send(csv),
  },
];
