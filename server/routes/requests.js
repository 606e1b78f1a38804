import { typedChargeSchema } from '@concierge/rules/charges';
import { byId, id } from '@concierge/rules/fields';
import { REQUEST_STATUSES, requestSchema } from '@concierge/rules/requests';
import { z } from 'zod';

import * as requests from '../controllers/requests/requests.js';
import { afterHandOver } from '../controllers/villas/handOver.js';
import { guests, staff } from './roles.js';

export const routes = [
  { route: 'GET /requests', allow: guests, run: requests.listGuestRequests },
  {
    route: 'POST /requests',
    allow: guests,
    input: requestSchema,
    run: afterHandOver(requests.createRequest),
  },
  { route: 'GET /staff/requests', allow: staff, run: requests.listDepartmentRequests },
  {
    route: 'PATCH /staff/requests/:id',
    allow: staff,
    input: byId.extend({
      status: z.enum(REQUEST_STATUSES),
      clientId: id.optional(),
      charge: typedChargeSchema.optional(),
    }),
    run: requests.advanceRequest,
  },
];
