import { byId, id, instant } from '@concierge/rules/fields';
import { REQUEST_STATUSES, ROOM_STATUSES } from '@concierge/rules/requests';
import { requestSchema } from '@concierge/rules/requestSchemas';
import { z } from 'zod';

import {
  advanceRequest,
  createRequest,
  listDepartmentRequests,
  listGuestRequests,
} from '../controllers/messages/requests.js';
import { listRooms, markRoomDone, setRoomStatus } from '../controllers/villas/rooms.js';
import { departments, guests, staff } from './roles.js';

const housekeeping = departments('housekeeping');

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

  {
    route: 'PATCH /villa/status',
    allow: guests,
    input: z.object({ clientId: id.optional(), roomStatus: z.enum(ROOM_STATUSES) }),
    run: setRoomStatus,
  },
  { route: 'GET /staff/rooms', allow: housekeeping, run: listRooms },
  {
    route: 'POST /staff/rooms/:id/done',
    allow: housekeeping,
    input: byId.extend({ roomStatusAt: instant.nullish() }),
    run: markRoomDone,
  },
];
