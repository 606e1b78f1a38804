import { GUESTS, STAFF } from '../support/callers.js';
import { line, orderBody, placeOrder, toSpot } from '../support/orders.js';
import { ids } from '../support/sampleResort.js';

const ORDER_TAKERS = ['kitchen', 'front', 'admin'];
const forAnna = { guestId: ids.anna };

const annasOrder = async (resort) => placeOrder(await resort.as('anna'), [line('coconut')]);

const onOrder = (body) => async (resort) => ({ id: (await annasOrder(resort)).id, ...body });

const ownerOnly = (route, body) => ({
  route,
  allowed: ['owner'],
  hidden: ['companion', 'otherGuest'],
  input: onOrder(body),
});

const kitchenOnly = (route, body) => ({
  route,
  allowed: ['kitchen'],
  input: async (resort) => ({ id: (await annasOrder(resort)).tickets[0].id, ...body }),
});

export const rows = [
  { route: 'GET /menu', allowed: [...GUESTS, ...STAFF] },
  { route: 'GET /spots/:tagCode', allowed: GUESTS, input: { tagCode: 'TAG14XQ7' } },

  { route: 'POST /orders', allowed: GUESTS, input: orderBody() },
  { route: 'GET /orders', allowed: GUESTS },
  ownerOnly('GET /orders/:id'),
  ownerOnly('POST /orders/:id/cancel'),
  ownerOnly('PATCH /orders/:id/destination', toSpot('sunBed14')),
  ownerOnly('GET /orders/:id/conflicts'),
  ownerOnly('POST /orders/:id/conflicts/accept', { acceptedConflicts: [] }),
  { route: 'GET /charges', allowed: GUESTS },

  { route: 'GET /staff/diners/:guestId', allowed: ORDER_TAKERS, input: forAnna },
  { route: 'POST /staff/orders', allowed: ORDER_TAKERS, input: { ...orderBody(), ...forAnna } },

  { route: 'GET /staff/tickets', allowed: STAFF },
  { route: 'GET /staff/tickets/done', allowed: STAFF },
  {
    route: 'PATCH /staff/outlets/:id/pace',
    allowed: ['kitchen', 'admin'],
    input: { id: ids.mainKitchen, waitMin: 25 },
  },
  { route: 'GET /staff/orders/:id', allowed: ['kitchen', 'front', 'admin'], input: onOrder() },
  kitchenOnly('PATCH /staff/tickets/:id', { status: 'accepted' }),
  kitchenOnly('POST /staff/tickets/:id/acknowledge', { version: 'seen' }),
  kitchenOnly('POST /staff/tickets/:id/void', { reason: 'Ran out' }),
];
