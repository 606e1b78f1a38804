import { randomUUID } from 'node:crypto';

import { DESK } from '../support/callers.js';
import { placeOrder } from '../support/orders.js';
import { at, day, ids, PASSWORD } from '../support/sampleResort.js';

const forAdmins = (route, input) => ({ route, allowed: ['admin'], input });
const forDesk = (route, input) => ({ route, allowed: DESK, input });

const recordRows = (path, { query, fresh, change, editors = ['admin'] }) => [
  forAdmins(`GET /staff/${path}`, query),
  forAdmins(`POST /staff/${path}`, fresh),
  { route: `PATCH /staff/${path}/:id`, allowed: editors, input: change },
];

async function withCharge(resort) {
  await placeOrder(await resort.as('anna'));
  return { clientId: randomUUID() };
}

async function withPosting(resort) {
  const { body } = await (
    await resort.as('front')
  ).post('/staff/postings', await withCharge(resort));
  return { id: body.id };
}

export const rows = [
  ...recordRows('villas', { fresh: { number: '21' }, change: { id: ids.villa9, number: '9A' } }),
  ...recordRows('spots', {
    fresh: { label: 'Table 1', area: 'Deck' },
    change: { id: ids.sunBed3, active: false },
  }),
  ...recordRows('outlets', {
    fresh: { name: 'Grill', open: '18:00', close: '23:00' },
    change: { id: ids.juiceBar, close: '19:00', translations: { ja: { name: 'ジュースバー' } } },
  }),
  ...recordRows('menu-items', {
    fresh: { outletId: ids.juiceBar, name: 'Es teh', priceIdr: 25_000 },
    change: { id: ids.satay, available: false },
    editors: ['kitchen', 'admin'],
  }),
  ...recordRows('resources', {
    fresh: {
      type: 'experience',
      name: 'Jet ski',
      durationMin: 30,
      priceIdr: 1,
      capacity: 2,
      cancelCutoffHours: 2,
    },
    change: { id: ids.massage, priceIdr: 900_000 },
  }),
  ...recordRows('slots', {
    query: { date: day(1) },
    fresh: { resourceId: ids.snorkelling, start: at(2, '09:00'), end: at(2, '11:00'), capacity: 8 },
    change: { id: ids.snorkelTomorrow, capacity: 6 },
  }),
  ...recordRows('members', {
    fresh: { name: 'Nyoman Rai', username: 'nyoman', password: PASSWORD, department: 'spa' },
    change: { id: ids.therapist, isAdmin: true },
  }),
  forAdmins('POST /staff/villas/range', { first: 20, last: 22 }),
  forAdmins('POST /staff/slots/weekly', {
    resourceId: ids.snorkelling,
    from: day(1),
    until: day(7),
    weekdays: ['mon'],
    times: ['09:00'],
  }),
  forAdmins('GET /staff/spot-tags'),
  forAdmins('PATCH /staff/resort', { name: 'Senja Retreat' }),
  forAdmins('GET /staff/set-up'),
  forAdmins('POST /staff/reservations/:id/erase', { id: ids.endedStay }),

  forDesk('GET /staff/charges'),
  forDesk('GET /staff/reservations/:id/charges', { id: ids.mullerStay }),
  {
    route: 'POST /staff/reservations/:id/charges',
    allowed: DESK,
    input: { id: ids.mullerStay, amountIdr: 50_000, description: 'Laundry' },
    mayBeNegative: 'amountIdr',
  },
  forAdmins('GET /staff/report'),
  forAdmins('GET /staff/report/csv'),
  forDesk('POST /staff/postings', withCharge),
  forDesk('GET /staff/postings'),
  forDesk('GET /staff/postings/:id/csv', withPosting),
];
