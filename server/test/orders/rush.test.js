import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DAY, HOUR, MINUTE, toInstant } from '@concierge/rules/resortTime';

import {
  advanceTo,
  fetchCharges,
  fetchOrder,
  line,
  orderBody,
  placeOrder,
  voidTicket,
} from '../support/orders.js';
import { ids } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

async function setUp(t) {
  const resort = await resortFor(t);
  const [anna, cook] = [await resort.as('anna'), await resort.as('kitchen')];
  const setPace = (outlet, body) => cook.patch(`/staff/outlets/${ids[outlet]}/pace`, body);
  return { resort, anna, cook, setPace };
}

const minutesFrom = (from, to) => Math.round((Date.parse(to) - Date.parse(from)) / MINUTE);

test('part of a line is voided once, and only from the quantity that was seen', async (t) => {
  const { anna, cook } = await setUp(t);
  const order = await placeOrder(anna, [line('nasiGoreng', 4)]);
  const voidPart = (body) =>
    voidTicket(cook, order.tickets[0], { lineId: order.lines[0].id, ...body });
  const two = { clientId: randomUUID(), qty: 2, seenQty: 4 };

  await voidPart(two).expect(200);
  await voidPart(two).expect(200);
  assert.equal((await voidPart({ qty: 2, seenQty: 4 }).expect(409)).body.error, 'line_changed');
  assert.equal((await voidPart({ qty: 3 }).expect(400)).body.field, 'qty');
  await voidPart({ qty: 0 }).expect(400);
  await voidTicket(cook, order.tickets[0], { qty: 1 }).expect(400);

  const { lines, totalIdr, status } = await fetchOrder(anna, order);
  assert.deepEqual(
    lines.map(({ qty, voidReason }) => [qty, voidReason]),
    [
      [2, null],
      [2, 'Ran out'],
    ],
  );
  assert.deepEqual(
    [status, totalIdr, (await fetchCharges(anna)).totalIdr],
    ['placed', 170_000, 170_000],
  );

  assert.equal((await voidPart({ qty: 2 }).expect(200)).body.status, 'cancelled');
  assert.equal((await fetchCharges(anna)).totalIdr, 0);
});

test('an order is expected after its slowest outlet’s wait, as that stood when it was placed', async (t) => {
  const { anna, setPace } = await setUp(t);
  await setPace('mainKitchen', { waitMin: 25 }).expect(200);
  assert.equal((await placeOrder(anna)).expectedAt, null);

  await setPace('juiceBar', { waitMin: 10 }).expect(200);
  const order = await placeOrder(anna);
  await setPace('mainKitchen', { waitMin: 60 }).expect(200);

  assert.equal(minutesFrom(order.createdAt, (await fetchOrder(anna, order)).expectedAt), 25);
});

test('a pause refuses orders that fall within it, and ends by itself or when asked', async (t) => {
  const { resort, anna, setPace } = await setUp(t);
  const order = (more) => anna.post('/orders', orderBody([line('nasiGoreng')], more));
  const pause = { clientId: randomUUID(), pauseMin: 30 };
  await setPace('mainKitchen', pause).expect(200);

  assert.equal((await order().expect(422)).body.items[0].reason, 'outlet_paused');
  await order({ deliverAt: toInstant(resort.clock.now() + 2 * HOUR) }).expect(201);
  await placeOrder(anna, [line('coconut')]);
  resort.clock.advance(31 * MINUTE);
  await setPace('mainKitchen', pause).expect(200);
  await order().expect(201);

  await setPace('mainKitchen', { pauseMin: 30 }).expect(200);
  await setPace('mainKitchen', { pauseMin: 0 }).expect(200);
  await order().expect(201);
});

test('finished tickets stay with the board for a moment, and in Done today until midnight', async (t) => {
  const { resort, anna, cook } = await setUp(t);
  const [lunch, drink] = [await placeOrder(anna), await placeOrder(anna, [line('lassi')])];
  const done = async (member = cook) =>
    (await member.get('/staff/tickets/done').expect(200)).body.tickets;
  const board = async () => (await cook.get('/staff/tickets')).body;
  await advanceTo(cook, lunch.tickets[0], 'delivered');
  resort.clock.advance(10 * MINUTE);
  await anna.post(`/orders/${drink.id}/cancel`).expect(200);

  const { tickets, finished } = await board();
  assert.deepEqual(
    tickets[0].otherTickets.map(({ status }) => status),
    ['delivered'],
  );
  assert.deepEqual(
    finished.map(({ cancelCode }) => cancelCode),
    ['guestAsked'],
  );
  const { name } = (await cook.get('/auth/session')).body.staff;
  assert.deepEqual(
    (await done()).map(({ status, takenOutBy }) => [status, takenOutBy]),
    [
      ['cancelled', null],
      ['delivered', name],
    ],
  );
  assert.deepEqual(await done(await resort.as('spa')), []);

  resort.clock.advance(DAY / 2);
  assert.deepEqual(await done(await resort.as('kitchen')), []);
});
