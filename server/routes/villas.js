import { byId, id, instant } from '@concierge/rules/fields';
import { ROOM_STATUSES } from '@concierge/rules/requests';
import { z } from 'zod';

import { listRooms, markRoomDone, setRoomStatus } from '../controllers/villas/rooms.js';
import { departments, guests } from './roles.js';

const housekeeping = departments('housekeeping');

export const routes = [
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
