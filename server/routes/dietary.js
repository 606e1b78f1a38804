import { NEEDS_KEEPERS } from '@concierge/rules/dietary/needs';
import { dietaryEditSchema, settlementSchema } from '@concierge/rules/dietary/schemas';
import { byId, id } from '@concierge/rules/fields';

import {
  editNeeds,
  editOwnNeeds,
  listNeedsByVilla,
  readNeeds,
  settleReports,
} from '../controllers/dietary/needs.js';
import { departments, guests } from './roles.js';

const keepers = departments(...NEEDS_KEEPERS);

export const routes = [
  { route: 'PATCH /guest/dietary', allow: guests, input: dietaryEditSchema, run: editOwnNeeds },
  { route: 'PATCH /party/:id/dietary', allow: guests, input: dietaryEditSchema, run: editNeeds },
  {
    route: 'POST /party/:id/dietary/settle',
    allow: guests,
    input: settlementSchema,
    run: settleReports,
  },

  { route: 'GET /staff/dietary', allow: keepers, run: listNeedsByVilla },
  {
    route: 'GET /staff/guests/:id/dietary',
    allow: keepers,
    input: byId.extend({ before: id.optional() }),
    run: readNeeds,
  },
  {
    route: 'PATCH /staff/guests/:id/dietary',
    allow: keepers,
    input: dietaryEditSchema,
    run: editNeeds,
  },
  {
    route: 'POST /staff/guests/:id/dietary/settle',
    allow: keepers,
    input: settlementSchema,
    run: settleReports,
  },
];
