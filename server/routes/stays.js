import { byId, id } from '@concierge/rules/fields';
import { unlockSchema } from '@concierge/rules/signIn';
import {
  guestChangesSchema,
  newGuestSchema,
  newStaySchema,
  stayChangesSchema,
} from '@concierge/rules/stays/forms';
import { z } from 'zod';

import { unlockSignIn } from '../controllers/signIn/throttles.js';
import * as desk from '../controllers/stays/frontDesk.js';
import { frontDesk } from './roles.js';

const STAYS = '/staff/reservations';

const listQuery = z.object({
  past: z.stringbool().optional(),
  search: z.string().max(120).optional(),
});
const byGuest = byId.extend({ guestId: z.string() });

export const routes = [
  [`GET ${STAYS}`, desk.listStays, listQuery],
  [`POST ${STAYS}`, desk.addStay, newStaySchema],
  [`GET ${STAYS}/:id`, desk.describeStay, byId],
  [`PATCH ${STAYS}/:id`, desk.editStay, stayChangesSchema],
  [`GET ${STAYS}/:id/card`, desk.makeWelcomeCard, byId],
  [`POST ${STAYS}/:id/code`, desk.reissueCode, byId],
  [`POST ${STAYS}/:id/unlock`, desk.unlockStay, byId],
  [
    `POST ${STAYS}/:id/guests`,
    desk.addGuest,
    newGuestSchema.extend({ ...byId.shape, clientId: id.optional() }),
  ],
  [`PATCH ${STAYS}/:id/guests/:guestId`, desk.editGuest, guestChangesSchema.extend(byGuest.shape)],
  [`DELETE ${STAYS}/:id/guests/:guestId`, desk.removeGuest, byGuest],
  [
    `DELETE ${STAYS}/:id/devices/:deviceId`,
    desk.revokeDevice,
    byId.extend({ deviceId: z.string() }),
  ],
  ['GET /staff/desk/villas', desk.listVillaChoices],
  ['POST /staff/desk/unlock', unlockSignIn, unlockSchema],
].map(([route, run, input]) => ({
  route,
  allow: frontDesk,
  input,
  run,
}));
