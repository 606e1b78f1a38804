import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';

import { createClient } from '../support/clients.js';
import {
  advanceTo,
  fetchBoard,
  fetchCharges,
  fetchOrder,
  line,
  orderBody,
  placeOrder,
  toSpot,
  twoOutlets,
} from '../support/orders.js';
import { ids, sampleResort } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const idsOf = (records) => records.map(({ id }) => id);

test('one order from two outlets has one total, one charge and a ticket for each', async (t) => {
  const resort = await resortFor(t);
  const [anna, cook] = [await resort.as('anna'), await resort.as('kitchen')];
  const board = await cook.socket();

  const order = await placeOrder(anna, twoOutlets(), {
    expectedTotalIdr: 210_000,
    guestId: ids.ren,
  });

  assert.equal(order.guestId, ids.anna);
  assert.equal(order.totalIdr, 210_000);
  assert.equal(order.number, 1);
  assert.equal(order.destination.label, 'Villa 12');
  assert.deepEqual(
    order.tickets.map(({ outletId, status }) => [outletId, status]),
    [
      [ids.mainKitchen, 'placed'],
      [ids.juiceBar, 'placed'],
    ],
  );
  assert.deepEqual((await board.next('order.status')).data, order);
  assert.deepEqual(await fetchOrder(anna, order), order);
  const { charges, totalIdr } = await fetchCharges(anna);
  assert.equal(totalIdr, 210_000);
  assert.deepEqual(
    charges.map(({ orderId, description }) => [orderId, description]),
    [[order.id, '2 × Nasi goreng, 1 × Young coconut']],
  );
});

test('a line is priced with its options, and keeps the names and prices of the moment', async (t) => {
  const resort = await resortFor(t);
  const [anna, admin] = [await resort.as('anna'), await resort.as('admin')];
  const order = await placeOrder(anna, [line('nasiGoreng', 2, ['friedEgg'], { unitPriceIdr: 1 })]);

  await admin
    .patch(`/staff/menu-items/${ids.nasiGoreng}`, { name: 'Rice', priceIdr: 1 })
    .expect(200);

  const { totalIdr, lines } = await fetchOrder(anna, order);
  assert.equal(totalIdr, 200_000);
  assert.equal(lines[0].name, 'Nasi goreng');
  assert.equal(lines[0].unitPriceIdr, 100_000);
  assert.deepEqual(lines[0].modifiers, [{ id: ids.friedEgg, name: 'Fried egg', priceIdr: 15_000 }]);
});

test('20 simultaneous posts of one clientId make one order and one charge', async (t) => {
  const anna = await (await resortFor(t)).as('anna');
  const body = orderBody();

  const replies = await Promise.all(Array.from({ length: 20 }, () => anna.post('/orders', body)));

  assert.deepEqual(replies.map(({ status }) => status).sort(), [...Array(19).fill(200), 201]);
  assert.equal(new Set(replies.map((reply) => reply.body.id)).size, 1);
  assert.equal((await anna.get('/orders')).body.orders.length, 1);
  assert.equal((await fetchCharges(anna)).charges.length, 1);
});

test('after a reply is dropped, the order is found by clientId and a resend adds nothing', async (t) => {
  const resort = await resortFor(t);
  const [anna, cook] = [await resort.as('anna'), await resort.as('kitchen')];
  const cutsAtReply = createServer((phone) => {
    const server = connect(new URL(resort.url).port, '127.0.0.1');
    phone.pipe(server).once('data', () => [phone, server].forEach((side) => side.destroy()));
  }).listen(0, '127.0.0.1');
  t.after(() => cutsAtReply.close());
  await once(cutsAtReply, 'listening');
  const weakSignal = createClient(`http://127.0.0.1:${cutsAtReply.address().port}`, anna.token);
  const body = orderBody();
  const findIt = async (guest) =>
    (await guest.get(`/orders?clientId=${body.clientId}`)).body.orders;
  assert.deepEqual(await findIt(anna), []);

  await assert.rejects(weakSignal.post('/orders', body), /socket hang up|ECONNRESET/);
  await cook.patch(`/staff/menu-items/${ids.coconut}`, { available: false }).expect(200);

  const resent = await anna.post('/orders', body).expect(200);
  assert.deepEqual(await findIt(anna), [resent.body]);
  assert.deepEqual(await findIt(await resort.as('jonas')), []);
  assert.equal((await fetchCharges(anna)).totalIdr, 210_000);
});

test('orders are their guest’s alone, while the bill is the whole stay’s', async (t) => {
  const resort = await resortFor(t);
  const [anna, jonas, ren] = await Promise.all(['anna', 'jonas', 'ren'].map(resort.as));
  const order = await placeOrder(anna);

  for (const other of [jonas, ren]) {
    await other.get(`/orders/${order.id}`).expect(404);
    await other.post(`/orders/${order.id}/cancel`).expect(404);
    await other.patch(`/orders/${order.id}/destination`, toSpot('sunBed3')).expect(404);
    assert.deepEqual((await other.get('/orders')).body.orders, []);
  }
  const [shared] = (await fetchCharges(jonas)).charges;
  assert.deepEqual(
    [shared.amountIdr, shared.guestName, shared.description],
    [210_000, 'Anna Müller', null],
  );
  assert.deepEqual(await fetchCharges(ren), { charges: [], totalIdr: 0 });

  const theirs = await placeOrder(ren, twoOutlets(), { clientId: order.clientId });
  assert.notEqual(theirs.id, order.id);
});

test('a guest’s orders come newest first, a page at a time', async (t) => {
  const anna = await (await resortFor(t)).as('anna');
  const newestFirst = [];
  while (newestFirst.length < 23) newestFirst.unshift((await placeOrder(anna)).id);

  const first = (await anna.get('/orders')).body;
  const second = (await anna.get(`/orders?before=${first.orders.at(-1).id}`)).body;

  assert.deepEqual([first.hasMore, second.hasMore], [true, false]);
  assert.deepEqual(idsOf([...first.orders, ...second.orders]), newestFirst);
});

test('a tag is found in any case, and an unknown or inactive one is not', async (t) => {
  const anna = await (await resortFor(t)).as('anna');
  for (const typed of ['TAG14XQ7', 'tag14xq7', 'tag1%204xq7', 'TAG1-4XQ7']) {
    assert.equal((await anna.get(`/spots/${typed}`).expect(200)).body.id, ids.sunBed14);
  }
  for (const typed of ['NOPE', 'TAG9DEAD', '%25']) {
    const { body } = await anna.get(`/spots/${typed}`).expect(404);
    assert.equal(body.error, 'tag_not_recognised');
    assert.equal(body.message, 'Tag not recognised – enter code or deliver to villa');
  }
});

test('“I’ve moved” changes the destination until delivery, and the card says so', async (t) => {
  const resort = await resortFor(t);
  const [anna, cook] = [await resort.as('anna'), await resort.as('kitchen')];
  const order = await placeOrder(anna, [line('coconut')], toSpot('sunBed14'));
  const move = (place) => anna.patch(`/orders/${order.id}/destination`, place);
  assert.equal(order.spotId, ids.sunBed14);

  assert.deepEqual((await move(toSpot('sunBed14')).expect(200)).body, order);
  await move(toSpot('retiredSpot')).expect(422);
  await advanceTo(cook, order.tickets[0], 'on_the_way');
  await move(toSpot('sunBed3')).expect(200);

  const [card] = await fetchBoard(cook);
  assert.deepEqual(card.destination, { type: 'spot', label: 'Sun bed 3', area: 'Pool' });
  assert.equal(card.movedFrom, 'Sun bed 14');
  assert.equal((await move({ destinationType: 'villa' }).expect(200)).body.spotId, null);

  await cook.patch(`/staff/tickets/${card.id}`, { status: 'delivered' }).expect(200);
  assert.equal((await move(toSpot('sunBed3')).expect(409)).body.error, 'wrong_status');
});

test('a line names its section only where its outlet has two dishes of that name', async (t) => {
  const file = sampleResort();
  for (const [dish, section] of [
    ['coconut', 'Hot'],
    ['lassi', 'Iced'],
    ['nasiGoreng', 'Coffee'],
  ]) {
    Object.assign(
      file.menuItems.find(({ id }) => id === ids[dish]),
      { name: 'Latte', section },
    );
  }
  const anna = await (await resortFor(t, file)).as('anna');
  const { lines } = await placeOrder(anna, [line('coconut'), line('lassi'), line('nasiGoreng')]);
  assert.deepEqual(
    lines.map(({ name }) => name),
    ['Latte (Hot)', 'Latte (Iced)', 'Latte'],
  );
});
