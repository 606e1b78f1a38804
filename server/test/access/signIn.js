import { DESK, EVERYONE, GUESTS, STAFF } from '../support/callers.js';
import { day, ids, PASSWORD } from '../support/sampleResort.js';

const STAYS = '/staff/reservations';
const stay = { id: ids.mullerStay };

async function annasDevice(resort) {
  const anna = await resort.as('anna');
  return (await anna.get('/guest/devices')).body.devices.find(({ isThis }) => isThis).id;
}

const forDesk = (route, input) => ({ route, allowed: DESK, input });

export const rows = [
  { route: 'GET /health', allowed: EVERYONE },
  { route: 'GET /resort', allowed: EVERYONE },

  {
    route: 'POST /auth/session',
    allowed: EVERYONE,
    input: { code: 'K7MP4XQ2', lastName: 'Weber' },
  },
  { route: 'POST /auth/otp', allowed: EVERYONE, input: { email: 'anna@example.com' } },
  {
    route: 'POST /auth/choice',
    allowed: ['owner'],
    hidden: ['companion', 'otherGuest'],
    input: { guestId: ids.anna },
  },
  { route: 'POST /auth/card', allowed: GUESTS, input: { code: 'K7MP4XQ2' } },
  { route: 'GET /auth/session', allowed: [...GUESTS, ...STAFF] },
  { route: 'DELETE /auth/session', allowed: [...GUESTS, ...STAFF, 'endedStay'] },

  { route: 'GET /me', allowed: GUESTS },
  { route: 'PATCH /guest/contact', allowed: GUESTS, input: { phone: '+49 30 555 0142' } },
  { route: 'GET /guest/devices', allowed: GUESTS },
  {
    route: 'DELETE /guest/devices/:id',
    allowed: ['owner'],
    hidden: ['companion', 'otherGuest'],
    input: async (resort) => ({ id: await annasDevice(resort) }),
  },
  {
    route: 'POST /staff/password',
    allowed: STAFF,
    input: { currentPassword: PASSWORD, newPassword: 'a longer, newer one' },
  },

  forDesk(`GET ${STAYS}`),
  forDesk(`POST ${STAYS}`, {
    lastName: 'Okafor',
    villaId: ids.villa9,
    checkIn: day(0),
    checkOut: day(2),
    guests: [{ name: 'Chidi Okafor' }],
  }),
  forDesk(`GET ${STAYS}/:id`, stay),
  forDesk(`PATCH ${STAYS}/:id`, { ...stay, checkOut: day(4) }),
  forDesk(`GET ${STAYS}/:id/card`, stay),
  forDesk(`POST ${STAYS}/:id/code`, stay),
  forDesk(`POST ${STAYS}/:id/lost-phone`, stay),
  forDesk(`POST ${STAYS}/:id/unlock`, stay),
  forDesk(`POST ${STAYS}/:id/guests`, { ...stay, name: 'Lena Müller' }),
  forDesk(`PATCH ${STAYS}/:id/guests/:guestId`, { ...stay, guestId: ids.jonas, maySignIn: false }),
  forDesk(`DELETE ${STAYS}/:id/guests/:guestId`, { ...stay, guestId: ids.jonas }),
  forDesk(`DELETE ${STAYS}/:id/devices/:deviceId`, async (resort) => ({
    ...stay,
    deviceId: await annasDevice(resort),
  })),
  forDesk('GET /staff/desk/villas'),
  forDesk('POST /staff/desk/unlock', { who: 'K7MP4XQ2' }),
];
