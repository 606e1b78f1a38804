import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  fetchBoard,
  fetchCharges,
  line,
  orderBody,
  placeOrder,
  toSpot,
  twoOutlets,
} from '../support/orders.js';
import { at, ids } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

async function setUp(t) {
  const resort = await resortFor(t);
  const [anna, admin] = [await resort.as('anna'), await resort.as('admin')];
  const everything = async () => [
    (await anna.get('/orders')).body,
    await fetchCharges(anna),
    await fetchBoard(admin),
  ];

  /** Posts an order that must be refused and leave no trace, and returns the refusal. */
  async function refused(status, lines, more) {
    const before = await everything();
    const { body } = await anna.post('/orders', orderBody(lines, more)).expect(status);
    assert.deepEqual(await everything(), before);
    return body;
  }
  const editDish = (dish, changes) =>
    admin.patch(`/staff/menu-items/${ids[dish]}`, changes).expect(200);
  return { resort, anna, admin, refused, editDish };
}

test('an outlet open 18:00 to 02:00 takes an order at 01:30 and refuses one at 02:00', async (t) => {
  const { resort, anna, refused } = await setUp(t);
  resort.clock.set(at(1, '01:30'));
  await placeOrder(anna, [line('snapper')]);

  resort.clock.set(at(1, '02:00'));
  assert.deepEqual((await refused(422, [line('snapper')])).items, [
    { itemId: ids.snapper, name: 'Grilled snapper', reason: 'outlet_closed' },
  ]);
});

test('one refusal names every item that is closed, sold out, archived or removed', async (t) => {
  const { refused, editDish } = await setUp(t);
  await editDish('coconut', { available: false });
  await editDish('lassi', { archived: true });
  await editDish('nasiGoreng', { options: [{ id: ids.friedEgg, available: false }] });

  const { error, items, message } = await refused(422, [
    line('mojito'),
    line('snapper'),
    line('coconut'),
    line('coconut', 2),
    line('lassi'),
    line('nasiGoreng', 1, ['friedEgg']),
    line('satay', 1, ['retiredSauce']),
    line('neverOnTheMenu'),
  ]);

  assert.equal(error, 'item_unavailable');
  assert.deepEqual(
    items.map(({ name, reason }) => [name, reason]),
    [
      ['Grilled snapper', 'outlet_closed'],
      ['Young coconut', 'sold_out'],
      ['Mango lassi', 'removed'],
      ['Nasi goreng', 'option_sold_out'],
      ['Chicken satay', 'option_removed'],
      [null, 'removed'],
    ],
  );
  assert.match(message, /Young coconut is sold out.*Fried egg for Nasi goreng is sold out/);
});

test('a changed total places nothing until the guest accepts it, under the same clientId', async (t) => {
  const { anna, refused, editDish } = await setUp(t);
  const { clientId } = orderBody();
  await editDish('coconut', { priceIdr: 45_000 });

  const { error, totalIdr } = await refused(409, twoOutlets(), {
    clientId,
    expectedTotalIdr: 210_000,
  });

  assert.deepEqual([error, totalIdr], ['price_changed', 215_000]);
  await refused(409, twoOutlets(), { expectedTotalIdr: 0 });
  await placeOrder(anna, twoOutlets(), { clientId, expectedTotalIdr: totalIdr });
});

test('bad lines and choices get a 400 that names the field', async (t) => {
  const { anna, refused } = await setUp(t);
  for (const [field, lines, more] of [
    ['lines', []],
    ['lines', Array(51).fill(line('coconut'))],
    ['lines.0.qty', [line('coconut', 0)]],
    ['lines.0.qty', [line('coconut', 21)]],
    ['lines.0.qty', [line('coconut', 1.5)]],
    ['lines.1.modifiers', [line('coconut'), line('satay')]],
    ['lines.0.modifiers', [line('satay', 1, ['peanutSauce', 'sambal'])]],
    ['lines.0.modifiers', [line('nasiGoreng', 1, ['friedEgg', 'friedEgg'])]],
    ['lines.0.note', [line('coconut', 1, [], { note: 'x'.repeat(501) })]],
    ['lines.0.forGuestId', [line('coconut', 1, [], { forGuestId: ids.ren })]],
    ['spotId', twoOutlets(), { destinationType: 'spot' }],
    ['clientId', twoOutlets(), { clientId: undefined }],
  ]) {
    assert.equal((await refused(400, lines, more)).field, field);
  }
  assert.equal((await placeOrder(anna, Array(50).fill(line('coconut', 20)))).totalIdr, 40_000_000);
});

test('the dearest order that the limits allow is charged to the rupiah', async (t) => {
  const { anna, editDish } = await setUp(t);
  await editDish('coconut', { priceIdr: 999_999_999 });
  await placeOrder(anna, Array(50).fill(line('coconut', 20)));
  assert.equal((await fetchCharges(anna)).totalIdr, 999_999_999_000);
});

test('an order to a dead or unknown spot is refused', async (t) => {
  const { refused } = await setUp(t);
  for (const spot of ['retiredSpot', 'nowhere']) {
    assert.equal((await refused(422, twoOutlets(), toSpot(spot))).error, 'tag_not_recognised');
  }
});

test('after check-out a guest can order to a spot, but not to the villa', async (t) => {
  const { anna, admin, refused } = await setUp(t);
  await admin.patch(`/staff/reservations/${ids.mullerStay}`, { status: 'checked_out' }).expect(200);

  assert.equal((await refused(409)).error, 'villa_not_held');
  const order = await placeOrder(anna, twoOutlets(), toSpot('sunBed14'));
  await anna.patch(`/orders/${order.id}/destination`, { destinationType: 'villa' }).expect(409);
});

test('an allergy conflict needs confirming, unless the line is for someone else', async (t) => {
  const { anna, admin, refused } = await setUp(t);
  const satay = line('satay', 1, ['peanutSauce']);

  const { error, conflicts } = await refused(409, [satay]);
  assert.equal(error, 'dietary_conflict');
  assert.deepEqual(conflicts, [{ itemId: ids.satay, guestId: ids.mia, need: 'allergy_peanuts' }]);

  await placeOrder(anna, [satay], { acceptedConflicts: conflicts });
  await placeOrder(anna, [{ ...satay, forGuestId: ids.anna }]);
  assert.deepEqual(
    (await fetchBoard(admin)).map(({ lines }) =>
      lines[0].flags.map(({ name, confirmed }) => [name, confirmed]),
    ),
    [[['Mia Müller', true]], []],
  );
});
