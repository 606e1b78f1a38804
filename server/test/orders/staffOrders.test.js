import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  fetchBoard,
  fetchCharges,
  fetchOrder,
  line,
  orderBody,
  placeOrder,
  voidTicket,
} from '../support/orders.js';
import { ids, sampleResort } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const forAnna = (lines, more) => orderBody(lines, { guestId: ids.anna, ...more });

test('an order taken by staff counts once, and the guest hears who took it', async (t) => {
  const resort = await resortFor(t);
  const [anna, front] = [await resort.as('anna'), await resort.as('front')];
  const socket = await anna.socket();
  const body = forAnna([line('coconut')]);
  const order = (await front.post('/staff/orders', body).expect(201)).body;

  assert.deepEqual((await front.post('/staff/orders', body).expect(200)).body, order);
  assert.equal((await socket.next('order.status')).data.takenBy, 'Putu Ariani');
  assert.deepEqual(await fetchOrder(anna, order), order);
  assert.equal((await fetchCharges(anna)).totalIdr, 40_000);
  assert.equal((await fetchBoard(front))[0].takenBy, 'Putu Ariani');
  assert.equal((await placeOrder(anna)).takenBy, null);
});

test('staff meet the party’s allergy check', async (t) => {
  const kitchen = await (await resortFor(t)).as('kitchen');
  const satay = [line('satay', 1, ['peanutSauce'])];
  const { conflicts } = (await kitchen.post('/staff/orders', forAnna(satay)).expect(409)).body;
  assert.equal(conflicts[0].guestId, ids.mia);
  await kitchen.post('/staff/orders', forAnna(satay, { acceptedConflicts: conflicts })).expect(201);
});

test('any department with an outlet takes orders, and sees needs but no contacts', async (t) => {
  const file = sampleResort();
  file.outlets[1].department = 'spa';
  const spa = await (await resortFor(t, file)).as('spa');
  await spa.post('/staff/orders', forAnna()).expect(201);
  await spa.post('/staff/orders', forAnna(undefined, { guestId: ids.giulia })).expect(409);

  const { body, text } = await spa.get(`/staff/diners/${ids.anna}`).expect(200);
  assert.deepEqual(body.party.at(-1).dietary, ['allergy_peanuts']);
  assert.deepEqual(
    body.spots.map(({ label }) => label),
    ['Sun bed 3', 'Sun bed 14'],
  );
  assert.doesNotMatch(text, /example\.com/);
});

test('a void leaves the guest one notice, however often it is sent', async (t) => {
  const resort = await resortFor(t);
  const [anna, kitchen] = [await resort.as('anna'), await resort.as('kitchen')];
  const { tickets } = await placeOrder(anna);
  await voidTicket(kitchen, tickets[0]).expect(200);
  await voidTicket(kitchen, tickets[0]).expect(200);

  const { notices } = (await anna.get('/notices').expect(200)).body;
  assert.deepEqual(
    notices.map(({ kind, details }) => [kind, details.dishes, details.reason]),
    [['dishes_voided', [{ qty: 2, name: 'Nasi goreng' }], { text: 'Ran out' }]],
  );
});
