import { NEEDS_KEEPERS } from '@concierge/rules/dietary/needs';
import { dietaryEditSchema, settlementSchema } from '@concierge/rules/dietary/schemas';
import { byId, id } from '@concierge/rules/fields';

import * as needs from '../controllers/dietary/needs.js';
import { allowing, departments, guests } from './roles.js';

const keepers = departments(...NEEDS_KEEPERS);

export const routes = [
  ...allowing(guests, [
    { route: 'PATCH /guest/dietary', input: dietaryEditSchema, run: needs.editOwnNeeds },
    { route: 'PATCH /party/:id/dietary', input: dietaryEditSchema, run: needs.editNeeds },
    { route: 'POST /party/:id/dietary/settle', input: settlementSchema, run: needs.settleReports },
  ]),
  ...allowing(keepers, [
    { route: 'GET /staff/dietary', run: needs.listNeedsByVilla },
    {
      route: 'GET /staff/guests/:id/dietary',
      input: byId.extend({ before: id.optional() }),
      run: needs.readNeeds,
    },
    { route: 'PATCH /staff/guests/:id/dietary', input: dietaryEditSchema, run: needs.editNeeds },
    {
      route: 'POST /staff/guests/:id/dietary/settle',
      input: settlementSchema,
      run: needs.settleReports,
    },
  ]),
];
