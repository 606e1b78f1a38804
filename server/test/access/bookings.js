import { GUESTS } from '../support/callers.js';
import { day, ids } from '../support/sampleResort.js';
import { book, spaResort } from '../support/spaResort.js';

const annasFacial = (more) => async (resort) => {
  const { body } = await book(await resort.as('anna'), 'facial1600').expect(201);
  return { id: body.id, ...more };
};

const onBooking = (route, more) => ({
  route,
  allowed: ['spa', 'admin'],
  resort: (file) => Object.assign(file, spaResort()),
  input: annasFacial(more),
});

export const rows = [
  { route: 'GET /experiences', allowed: GUESTS },
  { route: 'GET /treatments', allowed: GUESTS },
  { route: 'GET /slots', allowed: GUESTS, input: { resourceId: ids.massage } },
  { route: 'GET /bookings', allowed: GUESTS },
  {
    route: 'POST /bookings',
    allowed: GUESTS,
    input: { clientId: ids.firstBooking, slotId: ids.massageTomorrow, partySize: 1 },
  },
  {
    ...onBooking('POST /bookings/:id/cancel'),
    allowed: ['owner'],
    hidden: ['companion', 'otherGuest'],
  },

  {
    route: 'GET /staff/calendar',
    allowed: ['spa', 'activities', 'admin'],
    input: { date: day(1) },
  },
  onBooking('GET /staff/bookings/:id/slots'),
  onBooking('PATCH /staff/bookings/:id', { status: 'cancelled' }),
  onBooking('POST /staff/bookings/:id/move', { slotId: ids.facial1500 }),
];
