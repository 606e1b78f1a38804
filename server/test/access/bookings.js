import { DESK, GUESTS } from '../support/callers.js';
import { at, day, ids } from '../support/sampleResort.js';
import { book, spaResort } from '../support/spaResort.js';

const SPA = ['spa', ...DESK];
const KEEPERS = [...SPA, 'activities'];
const BOOKERS = [...GUESTS, ...KEEPERS];

const booking = { clientId: ids.firstBooking, slotId: ids.massageTomorrow, partySize: 1 };
const closure = { slotIds: [ids.massageTomorrow], reason: 'No hot water' };
const timeOff = { staffId: ids.therapist, from: at(1, '08:00'), until: at(1, '20:00') };

const annasFacial = (more) => async (resort) => {
  const { body } = await book(await resort.as('anna'), 'facial1600').expect(201);
  return { id: body.id, ...more };
};

const onBooking = (route, more) => ({
  route,
  allowed: SPA,
  resort: (file) => Object.assign(file, spaResort()),
  input: annasFacial(more),
});

export const rows = [
  { route: 'GET /experiences', allowed: BOOKERS },
  { route: 'GET /treatments', allowed: BOOKERS },
  { route: 'GET /slots', allowed: BOOKERS, input: { resourceId: ids.massage, guestId: ids.ren } },
  { route: 'GET /bookings', allowed: GUESTS },
  {
    route: 'POST /bookings',
    allowed: GUESTS,
    input: booking,
  },
  {
    ...onBooking('POST /bookings/:id/cancel'),
    allowed: ['owner'],
    hidden: ['companion', 'otherGuest'],
  },

  {
    route: 'GET /staff/calendar',
    allowed: KEEPERS,
    input: { date: day(1) },
  },
  onBooking('GET /staff/bookings/:id/slots'),
  onBooking('PATCH /staff/bookings/:id', { status: 'cancelled' }),
  onBooking('POST /staff/bookings/:id/move', { slotId: ids.facial1500 }),
  { route: 'POST /staff/bookings', allowed: SPA, input: { ...booking, guestId: ids.anna } },
  { route: 'GET /staff/guests/:guestId/party', allowed: KEEPERS, input: { guestId: ids.anna } },

  { route: 'POST /staff/slots/close', allowed: SPA, input: closure },
  { route: 'POST /staff/slots/reopen', allowed: SPA, input: closure },
  { route: 'POST /staff/time-off', allowed: SPA, input: timeOff },
  {
    route: 'DELETE /staff/time-off/:id',
    allowed: SPA,
    async input(resort) {
      const { body } = await (await resort.as('spa')).post('/staff/time-off', timeOff).expect(201);
      return { id: body.id };
    },
  },
];
