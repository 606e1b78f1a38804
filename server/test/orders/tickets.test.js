import assert from 'node:assert/strict';
import { test } from 'node:test';

import { toInstant } from '@concierge/rules/resortTime';

import { eraseOrderDetails } from '../../controllers/orders/erase.js';
import { transaction } from '../../controllers/transaction.js';
import {
  advanceTo,
  fetchBoard,
  fetchCharges,
  fetchOrder,
  line,
  placeOrder,
  setStatus,
  toSpot,
  voidTicket,
} from '../support/orders.js';
import { ids, sampleResort } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

async function setUp(t, lines, file) {
  const resort = await resortFor(t, file);
  const [anna, cook] = [await resort.as('anna'), await resort.as('kitchen')];
  const order = await placeOrder(anna, lines);
  const [grill, juice] = order.tickets;
  return { resort, anna, cook, order, grill, juice, current: () => fetchOrder(anna, order) };
}

const ledgerOf = async (guest) =>
  (await fetchCharges(guest)).charges.map(({ kind, amountIdr }) => [kind, amountIdr]).reverse();

const errorOf = async (request) => (await request.expect(409)).body.error;

test('the juice doesn’t wait for the grill, and the order follows the slower', async (t) => {
  const { cook, grill, juice, current } = await setUp(t);

  await advanceTo(cook, juice, 'delivered');
  assert.equal((await current()).status, 'accepted');
  assert.deepEqual(
    (await fetchBoard(cook)).map(({ id }) => id),
    [grill.id],
  );

  await advanceTo(cook, grill, 'delivered');
  const { status, times } = await current();
  assert.equal(status, 'delivered');
  assert.deepEqual(Object.keys(times), [
    'placed',
    'accepted',
    'preparing',
    'on_the_way',
    'delivered',
  ]);
  assert.deepEqual(await fetchBoard(cook), []);
});

test('a ticket moves forwards a step at a time, and two taps together move it once', async (t) => {
  const { resort, cook, grill, current } = await setUp(t);
  const cooks = [cook, await resort.as('kitchen')];

  await Promise.all(cooks.map((each) => setStatus(each, grill, 'accepted').expect(200)));

  for (const status of ['placed', 'on_the_way', 'delivered', 'cancelled']) {
    assert.equal(await errorOf(setStatus(cook, grill, status)), 'wrong_status');
  }
  const { version, tickets } = await current();
  assert.deepEqual([version, tickets[0].status], [2, 'accepted']);
});

test('only the outlet’s department acts on a ticket, and front of house sees all', async (t) => {
  const file = sampleResort();
  file.outlets.find(({ id }) => id === ids.juiceBar).department = 'spa';
  const { resort, cook, order, grill, juice } = await setUp(t, undefined, file);
  const [spa, admin, maid] = await Promise.all(['spa', 'admin', 'housekeeping'].map(resort.as));
  const sockets = [await spa.socket(), await admin.socket()];

  const boards = await Promise.all([cook, spa, admin, maid].map(fetchBoard));
  assert.deepEqual(
    boards.map((board) => board.map(({ outletName }) => outletName).sort()),
    [['Kitchen'], ['Juice Bar'], ['Juice Bar', 'Kitchen'], []],
  );
  for (const [member, ticket] of [
    [cook, juice],
    [spa, grill],
    [admin, grill],
  ]) {
    await setStatus(member, ticket, 'accepted').expect(403);
    await voidTicket(member, ticket).expect(403);
  }
  await setStatus(spa, juice, 'accepted').expect(200);
  const fetched = (await spa.get(`/staff/orders/${order.id}`).expect(200)).body;
  for (const socket of sockets) assert.deepEqual((await socket.next('order.status')).data, fetched);
  await maid.get(`/staff/orders/${order.id}`).expect(403);
});

test('an order that leaves a villa names the one that its card last showed', async (t) => {
  const { resort, cook } = await setUp(t, [line('coconut')]);
  const [anna, front] = [await resort.as('anna'), await resort.as('front')];
  const [{ orderId }] = await fetchBoard(cook);
  await front.patch(`/staff/reservations/${ids.mullerStay}`, { villaId: ids.villa9 }).expect(200);

  await anna.patch(`/orders/${orderId}/destination`, toSpot('sunBed14')).expect(200);
  assert.equal((await fetchBoard(cook))[0].movedFrom, 'Villa 9');
});

test('the board is oldest first, and follows a stay to its new villa', async (t) => {
  const { resort, cook } = await setUp(t, [line('coconut')]);
  await placeOrder(await resort.as('ren'), [line('lassi')], toSpot('sunBed14'));
  const front = await resort.as('front');
  await front.patch(`/staff/reservations/${ids.mullerStay}`, { villaId: ids.villa9 }).expect(200);

  assert.deepEqual(
    (await fetchBoard(cook)).map((card) => [
      card.orderNumber,
      card.guest.name,
      card.destination.label,
      card.party.length,
    ]),
    [
      [1, 'Anna Müller', 'Villa 9', 3],
      [2, 'Ren Tanaka', 'Sun bed 14', 1],
    ],
  );
});

test('cancelling reverses the charge once, and is refused after any ticket is accepted', async (t) => {
  const { anna, cook, order } = await setUp(t);
  const cancel = ({ id }) => anna.post(`/orders/${id}/cancel`);

  assert.equal((await cancel(order).expect(200)).body.status, 'cancelled');
  await cancel(order).expect(200);
  assert.deepEqual(await ledgerOf(anna), [
    ['order', 210_000],
    ['cancellation', -210_000],
  ]);
  assert.deepEqual(await fetchBoard(cook), []);

  const second = await placeOrder(anna);
  await advanceTo(cook, second.tickets[1], 'accepted');
  assert.equal(await errorOf(cancel(second)), 'wrong_status');
});

test('when cancel and accept race, one wins, and both screens and the ledger agree', async (t) => {
  const resort = await resortFor(t);
  const [anna, cook] = [await resort.as('anna'), await resort.as('kitchen')];
  const accepted = [];

  for (let round = 0; round < 20; round += 1) {
    const order = await placeOrder(anna, [line('coconut')]);
    const racers = [
      anna.post(`/orders/${order.id}/cancel`),
      setStatus(cook, order.tickets[0], 'accepted'),
    ];
    const replies = await Promise.all(round % 2 ? racers : racers.toReversed());

    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
    const outcome = replies.find(({ ok }) => ok).body.status;
    assert.equal((await fetchOrder(anna, order)).status, outcome);
    if (outcome === 'accepted') accepted.push(order.id);
  }
  assert.deepEqual(
    (await fetchBoard(cook)).map(({ orderId }) => orderId),
    accepted,
  );
  assert.equal((await fetchCharges(anna)).totalIdr, accepted.length * 40_000);
});

test('voiding a line, then its ticket, reverses each once and tells the guest why', async (t) => {
  const lines = [line('nasiGoreng', 2), line('papayaSalad'), line('coconut')];
  const { anna, cook, order, grill, juice, current } = await setUp(t, lines);
  const [rice, , coconut] = order.lines;
  await advanceTo(cook, juice, 'delivered');

  await voidTicket(cook, grill, { reason: ' ' }).expect(400);
  await voidTicket(cook, grill, { lineId: coconut.id }).expect(404);
  assert.equal(await errorOf(voidTicket(cook, juice)), 'wrong_status');
  await voidTicket(cook, grill, { lineId: rice.id, reason: 'No rice left' }).expect(200);
  await voidTicket(cook, grill, { lineId: rice.id }).expect(200);
  assert.equal((await current()).totalIdr, 110_000);
  await voidTicket(cook, grill, { reason: 'Power cut' }).expect(200);

  const voided = await current();
  assert.deepEqual(
    voided.lines.map(({ voidReason }) => voidReason),
    ['No rice left', 'Power cut', null],
  );
  assert.deepEqual([voided.status, voided.totalIdr], ['delivered', 40_000]);
  assert.deepEqual(await ledgerOf(anna), [
    ['order', 280_000],
    ['void', -170_000],
    ['void', -70_000],
  ]);
});

test('a changed need or dish stops a ticket until the version on screen is acknowledged', async (t) => {
  const { resort, anna, cook, grill } = await setUp(t, [line('nasiGoreng')]);
  const otherBoard = await (await resort.as('kitchen')).socket();
  const alertShown = async () => (await fetchBoard(cook))[0].dietaryAlert;
  const acknowledge = ({ version }) =>
    cook.post(`/staff/tickets/${grill.id}/acknowledge`, { version });
  assert.equal(await alertShown(), null);

  const dietaryUpdatedAt = toInstant(resort.clock.now());
  await anna.patch('/guest/dietary', { dietary: ['allergy_sesame'], dietaryUpdatedAt }).expect(200);
  const first = await alertShown();
  assert.equal(await errorOf(setStatus(cook, grill, 'accepted')), 'dietary_alert');

  await cook
    .patch(`/staff/menu-items/${ids.nasiGoreng}`, { tags: ['contains_sesame'] })
    .expect(200);
  assert.equal(await errorOf(acknowledge(first)), 'dietary_alert');

  const card = (await acknowledge(await alertShown()).expect(200)).body;
  assert.equal(card.dietaryAlert, null);
  assert.deepEqual(
    card.lines[0].flags.map(({ need, confirmed }) => [need, confirmed]),
    [['allergy_sesame', false]],
  );
  await otherBoard.next('order.status');
  await setStatus(cook, grill, 'accepted').expect(200);
});

test('a finished order can’t be moved, however it ended', async (t) => {
  const { anna, cook, order: delivered, grill } = await setUp(t, [line('nasiGoreng')]);
  await advanceTo(cook, grill, 'delivered');
  const cancelled = await placeOrder(anna, [line('coconut')]);
  await anna.post(`/orders/${cancelled.id}/cancel`).expect(200);
  const voided = await placeOrder(anna, [line('coconut')]);
  await voidTicket(cook, voided.tickets[0], { reason: 'Sold out' }).expect(200);

  for (const order of [delivered, cancelled, voided]) {
    const before = await fetchOrder(anna, order);
    const { body } = await anna
      .patch(`/orders/${order.id}/destination`, toSpot('sunBed3'))
      .expect(409);
    assert.equal(body.error, 'wrong_status');
    assert.deepEqual(await fetchOrder(anna, order), before);
  }
});

test('erasing a guest’s orders keeps the money and drops the words and needs', async (t) => {
  const { resort, anna, cook, grill, juice, current } = await setUp(t, [
    line('nasiGoreng'),
    line('coconut', 1, [], { note: 'Diabetic' }),
  ]);
  await voidTicket(cook, grill, { reason: 'Mia is unwell' }).expect(200);
  await advanceTo(cook, juice, 'delivered');

  await transaction(eraseOrderDetails)(resort.ctx, { guestIds: [ids.anna] });

  assert.deepEqual(
    (await current()).lines.map(({ note, voidReason }) => [note, voidReason]),
    [
      [null, 'Voided'],
      [null, null],
    ],
  );
  assert.doesNotMatch(
    JSON.stringify(await resort.db.selectFrom('tickets').selectAll().execute()),
    /Mia|peanuts/,
  );
  assert.equal((await fetchCharges(anna)).totalIdr, 40_000);
});
