import assert from 'node:assert/strict';
import { test } from 'node:test';

import { orderSchema } from '@concierge/rules/orders/schemas';

import { enterInLedger } from '../../controllers/charges/ledger.js';
import { cancelOrder } from '../../controllers/orders/guestOrders.js';
import { placeOrder as place } from '../../controllers/orders/place.js';
import { withResort } from '../../controllers/resort.js';
import { transaction } from '../../controllers/transaction.js';
import { findRow } from '../../models/rows.js';
import { createClient } from '../support/clients.js';
import {
  advanceTo,
  fetchCharges,
  fetchOrder,
  line,
  orderBody,
  placeOrder,
  voidTicket,
} from '../support/orders.js';
import { openFixture, readFixture } from '../support/releasedData.js';
import { ids, UTC_OFFSET } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

async function readLedger(db) {
  const charges = await db.selectFrom('charges').selectAll().orderBy('sequence').execute();
  const parts = await db.selectFrom('chargeParts').selectAll().orderBy('position').execute();
  return charges.map((charge) => ({
    ...charge,
    parts: parts.filter(({ chargeId }) => chargeId === charge.id),
  }));
}

const summarise = ({ kind, reason, staffId, parts }) => [
  kind,
  reason,
  staffId,
  parts.map(({ outletId, amountIdr }) => [outletId, amountIdr]),
];

const staffIn = (resort, department) =>
  resort.db
    .selectFrom('staff')
    .selectAll()
    .where('department', '=', department)
    .executeTakeFirstOrThrow();

test('each ticket keeps its own steps, and each charge its outlets, reason and author', async (t) => {
  const resort = await resortFor(t);
  const [anna, cook] = [await resort.as('anna'), await resort.as('kitchen')];
  const cookId = (await staffIn(resort, 'kitchen')).id;
  const order = await placeOrder(anna);
  const [grill, juice] = order.tickets;
  await advanceTo(cook, grill, 'on_the_way');
  await voidTicket(cook, juice, { reason: undefined }).expect(400);
  await voidTicket(cook, juice, { reason: undefined, reasonCode: 'soldOut' }).expect(200);

  const cooked = await findRow(resort.db, 'tickets', grill.id);
  const voided = await findRow(resort.db, 'tickets', juice.id);
  assert.deepEqual([cooked.placedBy, cooked.onTheWayBy, cooked.deliveredAt], [null, cookId, null]);
  assert.ok(cooked.placedAt <= cooked.acceptedAt && cooked.acceptedAt <= cooked.onTheWayAt);
  assert.deepEqual([voided.acceptedAt, voided.cancelledBy], [null, cookId]);
  assert.deepEqual((await readLedger(resort.db)).map(summarise), [
    [
      'order',
      null,
      null,
      [
        [grill.outletId, 170_000],
        [juice.outletId, 40_000],
      ],
    ],
    ['void', { code: 'soldOut' }, cookId, [[juice.outletId, -40_000]]],
  ]);

  await voidTicket(cook, grill, { reason: 'Sold out' }).expect(200);
  assert.deepEqual(
    (await fetchOrder(anna, order)).lines.map(({ voidReason, voidCode }) => [voidReason, voidCode]),
    [
      ['Sold out', null],
      ['Sold out', 'soldOut'],
    ],
  );
});

test('staff who place and cancel for a guest are recorded, and that is no void', async (t) => {
  const resort = await resortFor(t);
  const actor = { type: 'staff', ...(await staffIn(resort, 'front')) };
  const ctx = { ...resort.ctx, actor, resort: { utcOffset: UTC_OFFSET } };
  const input = orderSchema.parse(orderBody([line('coconut')]));
  const { record: order } = await place(ctx, { ...input, guestId: ids.anna });
  await cancelOrder(ctx, { id: order.id, guestId: ids.anna });

  const { guestId, placedBy, cancelledBy } = await findRow(resort.db, 'orders', order.id);
  assert.deepEqual([guestId, placedBy, cancelledBy], [ids.anna, actor.id, actor.id]);
  assert.equal((await fetchOrder(await resort.as('anna'), order)).cancelCode, 'guestAsked');
  assert.deepEqual((await readLedger(resort.db)).map(summarise), [
    ['order', null, actor.id, [[order.outletIds[0], 40_000]]],
    ['cancellation', { code: 'guestAsked' }, actor.id, [[order.outletIds[0], -40_000]]],
  ]);
});

test('a charge that belongs to no order reaches the bill', async (t) => {
  const resort = await resortFor(t);
  await transaction(enterInLedger)(await withResort(resort.ctx), {
    kind: 'credit',
    reservationId: ids.mullerStay,
    description: 'Goodwill',
    parts: [{ description: 'Goodwill', amountIdr: 50_000 }],
  });
  const { charges, totalIdr } = await fetchCharges(await resort.as('anna'));
  assert.deepEqual([charges[0].orderId, charges[0].description], [null, 'Goodwill']);
  assert.equal(totalIdr, -50_000);
});

test('1.1.0’s charges are divided by outlet, its words become codes, and ordering goes on', async (t) => {
  const { now, tokens } = JSON.parse(await readFixture('busy-1.1.0.replies.json'));
  const { url, db } = await openFixture(t, 'busy-1.1.0.db', Date.parse(now));
  const ledger = await readLedger(db);
  const orders = await db.selectFrom('orders').selectAll().orderBy('sequence').execute();
  const sum = (rows) => rows.reduce((total, row) => total + row.amountIdr, 0);

  for (const charge of ledger) assert.equal(sum(charge.parts), charge.amountIdr);
  assert.ok(ledger.some(({ parts }) => parts.length > 1));
  for (const { id, status, lines } of orders) {
    const parts = ledger.filter(({ orderId }) => orderId === id).flatMap((each) => each.parts);
    const paid = lines
      .filter(({ voidReason }) => status !== 'cancelled' && !voidReason)
      .map(({ outletId, qty, unitPriceIdr }) => ({ outletId, amountIdr: qty * unitPriceIdr }));
    for (const { outletId } of parts) {
      const sumAtOutlet = (rows) => sum(rows.filter((row) => row.outletId === outletId));
      assert.equal(sumAtOutlet(parts), sumAtOutlet(paid));
    }
  }
  const reasons = ledger.filter(({ kind }) => kind === 'void').map(({ reason }) => reason);
  assert.ok(reasons.some(({ code }) => code === 'soldOut') && reasons.some(({ text }) => text));

  const next = await placeOrder(createClient(url, tokens.anna), [
    line('nasiGoreng', 1, [], { forGuestId: ids.anna }),
  ]);
  assert.equal(next.number, orders.at(-1).number + 1);
  assert.equal((await readLedger(db)).at(-1).orderId, next.id);
});
