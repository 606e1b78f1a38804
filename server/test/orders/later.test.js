import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isOverdue } from '@concierge/rules/orders/status';
import { MINUTE } from '@concierge/rules/resortTime';

import { initFrom } from '../support/commands.js';
import {
  advanceTo,
  fetchCharges,
  fetchOrder,
  line,
  orderBody,
  placeOrder,
  setStatus,
  twoOutlets,
} from '../support/orders.js';
import { at, day, ids, sampleResort } from '../support/sampleResort.js';
import { scratchFor } from '../support/scratch.js';
import { resortFor, startResort } from '../support/startResort.js';

const BREAKFAST = at(1, '08:00');

async function orderBreakfast(t, lines = [line('nasiGoreng')]) {
  const resort = await resortFor(t);
  const [anna, kitchen] = [await resort.as('anna'), await resort.as('kitchen')];
  const order = await placeOrder(anna, lines, { deliverAt: BREAKFAST });
  async function boardAt(instant) {
    resort.clock.set(instant);
    return (await (await resort.as('kitchen')).get('/staff/tickets').expect(200)).body;
  }
  return { resort, anna, kitchen, order, boardAt };
}

const outletsOf = (tickets) => tickets.map(({ outletName }) => outletName);

test('each ticket waits until its outlet’s lead time, and is late only from then', async (t) => {
  const { resort, order, boardAt } = await orderBreakfast(t, twoOutlets());
  const admin = await resort.as('admin');
  await admin.patch(`/staff/outlets/${ids.juiceBar}`, { leadMin: 10 }).expect(200);
  assert.deepEqual(
    [order, ...order.tickets].map(({ deliverAt }) => deliverAt),
    [BREAKFAST, BREAKFAST, BREAKFAST],
  );

  const early = await boardAt(at(1, '07:29'));
  assert.deepEqual([early.tickets, outletsOf(early.later)], [[], ['Kitchen', 'Juice Bar']]);

  const { tickets, later } = await boardAt(at(1, '07:30'));
  assert.deepEqual([outletsOf(tickets), outletsOf(later)], [['Kitchen'], ['Juice Bar']]);
  assert.equal(isOverdue(tickets[0], resort.clock.now()), false);
  assert.equal(isOverdue(tickets[0], resort.clock.now() + 6 * MINUTE), true);
  assert.deepEqual((await boardAt(at(1, '07:50'))).later, []);
});

test('a ticket waits through one restart, and falls due during another', async (t) => {
  const place = { ...(await scratchFor(t)), remove() {} };
  await initFrom(place, sampleResort());
  async function onNewServer(instant, who, work) {
    const resort = await startResort(undefined, { place, start: Date.parse(instant) });
    return work(await resort.as(who)).finally(resort.stop);
  }
  async function ordersOnBoard(kitchen) {
    const { tickets, later } = (await kitchen.get('/staff/tickets').expect(200)).body;
    return [tickets, later].map((cards) => cards.map(({ orderId }) => orderId));
  }

  const { id } = await onNewServer(at(0, '21:00'), 'anna', (anna) =>
    placeOrder(anna, [line('nasiGoreng')], { deliverAt: BREAKFAST }),
  );
  assert.deepEqual(await onNewServer(at(1, '07:28'), 'kitchen', ordersOnBoard), [[], [id]]);
  assert.deepEqual(await onNewServer(at(1, '07:31'), 'kitchen', ordersOnBoard), [[id], []]);
});

test('hours are checked for the time asked for', async (t) => {
  const anna = await (await resortFor(t)).as('anna');
  await placeOrder(anna, [line('snapper')], { deliverAt: at(0, '19:00') });
  const closed = orderBody([line('coconut')], { deliverAt: at(0, '19:00') });
  const { body } = await anna.post('/orders', closed).expect(422);
  assert.equal(body.items[0].reason, 'outlet_closed');
});

test('the time is ahead, within two days and within the stay', async (t) => {
  const resort = await resortFor(t);
  async function refusalFor(deliverAt) {
    const order = orderBody([line('nasiGoreng')], { deliverAt });
    const { body } = await (await resort.as('anna')).post('/orders', order).expect(400);
    assert.equal(body.field, 'deliverAt');
    return body.message;
  }
  assert.match(await refusalFor(at(0, '11:59')), /has passed/);
  assert.match(await refusalFor(at(2, '12:15')), /two days/);
  resort.clock.set(at(2, '12:00'));
  assert.match(await refusalFor(at(3, '12:15')), /during the stay/);
  await placeOrder(await resort.as('anna'), [line('nasiGoreng')], { deliverAt: at(3, '12:00') });
});

test('the guest can cancel until it is accepted, which puts it on the board', async (t) => {
  const { anna, kitchen, order, boardAt } = await orderBreakfast(t);
  const other = await placeOrder(anna, [line('nasiGoreng')], { deliverAt: BREAKFAST });
  await anna.post(`/orders/${other.id}/cancel`, {}).expect(200);
  await setStatus(kitchen, order.tickets[0], 'accepted').expect(200);
  await anna.post(`/orders/${order.id}/cancel`, {}).expect(409);

  const { tickets, later } = await boardAt(at(0, '13:00'));
  assert.deepEqual([tickets.map(({ orderId }) => orderId), later], [[order.id], []]);
  assert.equal((await fetchCharges(anna)).totalIdr, 85_000);
  assert.deepEqual((await anna.get('/notices').expect(200)).body.notices, []);
});

test('an allergy added overnight stops the ticket in the morning', async (t) => {
  const { anna, kitchen, order, boardAt } = await orderBreakfast(t);
  const needs = { dietary: ['allergy_soy'], dietaryUpdatedAt: at(0, '12:00') };
  await anna.patch('/guest/dietary', needs).expect(200);

  const [ticket] = (await boardAt(at(1, '07:30'))).tickets;
  assert.deepEqual(ticket.dietaryAlert.people[0].added, ['allergy_soy']);
  await setStatus(kitchen, order.tickets[0], 'accepted').expect(409);
});

const changeStay = async (resort, changes) =>
  (await resort.as('front')).patch(`/staff/reservations/${ids.mullerStay}`, changes).expect(200);

test('it follows the stay to another villa', async (t) => {
  const { resort, anna, order, boardAt } = await orderBreakfast(t);
  await changeStay(resort, { villaId: ids.villa9 });
  assert.equal((await fetchOrder(anna, order)).destination.label, 'Villa 9');
  assert.equal((await boardAt(at(1, '07:30'))).tickets[0].destination.label, 'Villa 9');
});

for (const ending of [{ status: 'checked_out' }, { checkOut: day(0) }]) {
  test(`${JSON.stringify(ending)} refunds it once, and leaves an order for now`, async (t) => {
    const { resort, anna, order, boardAt } = await orderBreakfast(t);
    const drink = await placeOrder(anna, [line('coconut')]);
    await changeStay(resort, ending);
    await changeStay(resort, { lastName: 'Mueller' });

    const { status, cancelCode } = await fetchOrder(anna, order);
    assert.deepEqual([status, cancelCode], ['cancelled', 'stayEnded']);
    assert.equal((await fetchCharges(anna)).totalIdr, drink.totalIdr);
    const { notices } = (await anna.get('/notices').expect(200)).body;
    assert.equal(notices.filter(({ kind }) => kind === 'order_cancelled').length, 1);
    const { tickets, later } = await boardAt(at(1, '07:00'));
    assert.deepEqual([tickets.map(({ orderId }) => orderId), later], [[drink.id], []]);
  });
}

test('the desk is shown it before a shorter stay cancels it', async (t) => {
  const { resort, anna, order } = await orderBreakfast(t);
  const front = await resort.as('front');
  const shorter = { checkOut: day(0), acceptedConsequences: [] };
  const { body } = await front.patch(`/staff/reservations/${ids.mullerStay}`, shorter).expect(409);
  assert.deepEqual(body.consequences, [
    { kind: 'order', id: order.id, stayId: ids.mullerStay, name: '1 × Nasi goreng', at: BREAKFAST },
  ]);
  assert.equal((await fetchOrder(anna, order)).status, 'placed');

  await changeStay(resort, { ...shorter, acceptedConsequences: [order.id] });
  assert.equal((await fetchOrder(anna, order)).status, 'cancelled');
});

test('one that the kitchen has begun outlasts a check-out', async (t) => {
  const { resort, anna, kitchen, order } = await orderBreakfast(t);
  await advanceTo(kitchen, order.tickets[0], 'preparing');
  await changeStay(resort, { status: 'checked_out' });
  assert.equal((await fetchOrder(anna, order)).status, 'preparing');
});
