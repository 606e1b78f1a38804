import { byId, id } from '@concierge/rules/fields';
import { ownDetailsSchema, unlockSchema } from '@concierge/rules/signIn';
import {
  acceptedConsequences,
  guestChangesSchema,
  newGuestSchema,
  newStaySchema,
  stayChangesSchema,
} from '@concierge/rules/stays/forms';
import { z } from 'zod';
import { companionChangesSchema, companionSchema } from '@concierge/rules/dietary/schemas';

import { unlockSignIn } from '../controllers/signIn/throttles.js';
import { addCompanion, editCompanion, removeCompanion } from '../controllers/stays/companions.js';
import { eraseGuests } from '../controllers/stays/erasure.js';
import * as desk from '../controllers/stays/frontDesk.js';
import { listInHouseGuests } from '../controllers/stays/inHouse.js';
import * as me from '../controllers/stays/me.js';
import { describeStayStatement } from '../controllers/stays/statement.js';
import { admins, allowing, frontDesk, guests, staff } from './roles.js';

const STAYS = '/staff/reservations';

const listQuery = z.object({
  past: z.stringbool().optional(),
  search: z.string().max(120).optional(),
});
const byGuest = byId.extend({ guestId: z.string() });

const deskRoutes = [
  [`GET ${STAYS}`, desk.listStays, listQuery],
  [`POST ${STAYS}`, desk.addStay, newStaySchema],
  [`GET ${STAYS}/:id`, desk.describeStay, byId],
  [`PATCH ${STAYS}/:id`, desk.editStay, stayChangesSchema],
  [`GET ${STAYS}/:id/card`, desk.makeWelcomeCard, byId],
  [`GET ${STAYS}/:id/charges`, describeStayStatement, byId],
  [`POST ${STAYS}/:id/code`, desk.reissueCode, byId],
  [`POST ${STAYS}/:id/lost-phone`, desk.shutOutLostPhone, byId],
  [`POST ${STAYS}/:id/unlock`, desk.unlockStay, byId],
  [
    `POST ${STAYS}/:id/guests`,
    desk.addGuest,
    newGuestSchema.extend({ ...byId.shape, clientId: id.optional() }),
  ],
  [`PATCH ${STAYS}/:id/guests/:guestId`, desk.editGuest, guestChangesSchema.extend(byGuest.shape)],
  [
    `DELETE ${STAYS}/:id/guests/:guestId`,
    desk.removeGuest,
    byGuest.extend({ acceptedConsequences }),
  ],
  [
    `DELETE ${STAYS}/:id/devices/:deviceId`,
    desk.revokeDevice,
    byId.extend({ deviceId: z.string() }),
  ],
  ['GET /staff/desk/villas', desk.listVillaChoices],
  ['POST /staff/desk/unlock', unlockSignIn, unlockSchema],
].map(([route, run, input]) => ({ route, input, run }));

export const routes = [
  ...allowing(guests, [
    { route: 'GET /me', run: me.describeMe },
    { route: 'PATCH /guest/contact', input: ownDetailsSchema, run: me.updateContact },
    { route: 'GET /guest/devices', run: me.listOwnDevices },
    { route: 'DELETE /guest/devices/:id', input: byId, run: me.signOutOwnDevice },
    { route: 'POST /party', input: companionSchema.extend({ clientId: id }), run: addCompanion },
    { route: 'PATCH /party/:id', input: companionChangesSchema, run: editCompanion },
    { route: 'DELETE /party/:id', input: byId, run: removeCompanion },
  ]),
  { route: 'GET /staff/guests', allow: staff, run: listInHouseGuests },
  ...allowing(frontDesk, deskRoutes),
  { route: `POST ${STAYS}/:id/erase`, allow: admins, input: byId, run: eraseGuests },
];
