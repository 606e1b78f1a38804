import { byId } from '@concierge/rules/fields';
import { REQUEST_STATUSES } from '@concierge/rules/requests';
import { requestSchema } from '@concierge/rules/requestSchemas';
import { z } from 'zod';

import {
  advanceRequest,
  createRequest,
  listDepartmentRequests,
  listGuestRequests,
} from '../controllers/requests/requests.js';
import { guests, staff } from './roles.js';

export const routes = [
  { route: 'GET /requests', allow: guests, run: listGuestRequests },
  { route: 'POST /requests', allow: guests, input: requestSchema, run: createRequest },
  { route: 'GET /staff/requests', allow: staff, run: listDepartmentRequests },
  {
    route: 'PATCH /staff/requests/:id',
    allow: staff,
    input: byId.extend({ status: z.enum(REQUEST_STATUSES) }),
    run: advanceRequest,
  },
];
