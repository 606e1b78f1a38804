import assert from 'node:assert/strict';
import { test } from 'node:test';

import { adjust, fetchStatement } from '../support/bills.js';
import { fetchCharges, fetchOrder, placeOrder, voidTicket } from '../support/orders.js';
import { ids } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

/** Two nasi goreng at 85,000 from the kitchen, and a coconut at 40,000 from the juice bar. */
async function openOrder(t) {
  const resort = await resortFor(t);
  const [anna, desk, kitchen] = await Promise.all(['anna', 'front', 'kitchen'].map(resort.as));
  const order = await placeOrder(anna);
  const [{ id: reversesId }] = (await fetchCharges(anna)).charges;
  const [rice, coconut] = order.lines;

  async function voidOne({ id: lineId, outletId }) {
    const ticket = order.tickets.find((each) => each.outletId === outletId);
    await voidTicket(kitchen, ticket, { lineId, qty: 1 }).expect(200);
  }
  return {
    ...{ anna, desk, order, rice, coconut, voidOne },
    credit: (amountIdr, { outletId } = {}) =>
      adjust(desk, ids.mullerStay, -amountIdr, { reversesId, outletId }).expect(201),
    owed: async () => (await fetchCharges(anna)).totalIdr,
  };
}

test('a dish that was credited is not refunded again by its void, but the next one is', async (t) => {
  const { anna, order, rice, credit, voidOne, owed } = await openOrder(t);
  await credit(85_000, rice);
  await voidOne(rice);
  assert.deepEqual([await owed(), (await fetchOrder(anna, order)).totalIdr], [125_000, 125_000]);
  await voidOne(rice);
  assert.equal(await owed(), 40_000);
});

test('a dish that was credited in part is refunded the rest', async (t) => {
  const { rice, credit, voidOne, owed } = await openOrder(t);
  await credit(30_000, rice);
  await voidOne(rice);
  assert.equal(await owed(), 125_000);
});

test('a credit that starts from no line takes nothing from a void', async (t) => {
  const { desk, rice, voidOne, owed } = await openOrder(t);
  await adjust(desk, ids.mullerStay, -30_000).expect(201);
  await voidOne(rice);
  assert.equal(await owed(), 95_000);
});

test('a credit for one outlet takes nothing from a void at another', async (t) => {
  const { rice, coconut, credit, voidOne, owed } = await openOrder(t);
  await credit(40_000, coconut);
  await voidOne(rice);
  assert.equal(await owed(), 85_000);
});

test('a credit that named no outlet counts whole, and the last void leaves no outlet anything', async (t) => {
  const { desk, rice, coconut, credit, voidOne, owed } = await openOrder(t);
  await credit(40_000);
  await voidOne(coconut);
  assert.equal(await owed(), 170_000);
  await voidOne(rice);
  assert.equal(await owed(), 85_000);
  await voidOne(rice);
  const { totalIdr, charges } = await fetchStatement(desk, ids.mullerStay);
  assert.deepEqual([totalIdr, charges[0].creditable], [0, []]);
});

test('cancelling a credited order refunds what is left of it', async (t) => {
  const { anna, order, credit, owed } = await openOrder(t);
  await credit(50_001);
  await anna.post(`/orders/${order.id}/cancel`).expect(200);
  assert.equal(await owed(), 0);
});
