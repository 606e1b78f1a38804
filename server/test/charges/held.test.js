import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { HOUR, MINUTE, toInstant } from '@concierge/rules/resortTime';

import { recoverFromRestore } from '../../controllers/operations/restores.js';
import { withResort } from '../../controllers/resort.js';
import { adjust, book, exportAll, fetchStatement } from '../support/bills.js';
import { line, placeOrder, voidTicket } from '../support/orders.js';
import { ids, START } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const stay = ids.mullerStay;

/** The resort learns that it has lost whatever happened until `hoursLater`. Returns the desk. */
async function restore(resort, hoursLater = 1) {
  resort.clock.set(START + hoursLater * HOUR);
  await recoverFromRestore(await withResort(resort.ctx));
  resort.clock.advance(MINUTE);
  return resort.as('front');
}

const heldBy = async (desk) =>
  (await desk.get('/staff/held-charges').expect(200)).body.stays.flatMap(({ charges }) => charges);
const heldAmounts = async (desk) => (await heldBy(desk)).map(({ amountIdr }) => amountIdr);

const answer = (desk, charges, isPosted) =>
  desk.post(`/staff/held-charges/${stay}`, { chargeIds: charges.map(({ id }) => id), isPosted });

for (const [how, change, hoursLater, isHeld] of [
  ['completed', { status: 'completed' }, 1, false],
  ['completed', { status: 'completed' }, 27, true],
  ['missed', { status: 'cancelled', isNoShow: true, charge: true }, 27, true],
  ['cancelled late', { status: 'cancelled', charge: true }, 21, false],
  ['cancelled late', { status: 'cancelled', charge: true }, 23, true],
]) {
  test(`a booking ${how} is ${isHeld ? '' : 'not '}held after a restore at hour ${hoursLater}`, async (t) => {
    const resort = await resortFor(t);
    const { id } = await book(await resort.as('anna'), ids.massageTomorrow);
    const desk = await restore(resort, hoursLater);
    resort.clock.set(START + 28 * HOUR);
    await desk.patch(`/staff/bookings/${id}`, change).expect(200);

    await desk.post('/staff/postings', { clientId: randomUUID() }).expect(isHeld ? 409 : 201);
    assert.equal((await heldBy(desk)).length, Number(isHeld));
  });
}

test('a void or credit of an earlier charge is held, and of a new one is not', async (t) => {
  const resort = await resortFor(t);
  const earlier = await placeOrder(await resort.as('anna'));
  await exportAll(await resort.as('front'));
  const desk = await restore(resort);
  const [anna, kitchen] = await Promise.all(['anna', 'kitchen'].map(resort.as));

  const [{ id: reversesId }] = (await fetchStatement(desk, stay)).charges;
  await voidTicket(kitchen, earlier.tickets[0]).expect(200);
  await adjust(desk, stay, -5000, { reversesId }).expect(201);
  await voidTicket(kitchen, (await placeOrder(anna)).tickets[0]).expect(200);

  assert.deepEqual(await heldAmounts(desk), [-170_000, -5000]);
  assert.equal((await exportAll(desk)).totalIdr, 40_000);
});

test('a restock that the restore reopened is held, and the next is not', async (t) => {
  const resort = await resortFor(t);
  const ask = async () =>
    (await (await resort.as('anna')).post('/requests', { clientId: randomUUID(), kind: 'minibar' }))
      .body;
  async function finish({ id }, amountIdr) {
    const housekeeping = await resort.as('housekeeping');
    const move = (body) => housekeeping.patch(`/staff/requests/${id}`, body).expect(200);
    await move({ status: 'in_progress' });
    await move({ status: 'done', charge: { amountIdr, description: 'Beer' } });
  }
  const reopened = await ask();
  const desk = await restore(resort);
  await finish(reopened, 90_000);
  await finish(await ask(), 45_000);

  assert.deepEqual(await heldAmounts(desk), [90_000]);
  assert.equal((await exportAll(desk)).totalIdr, 45_000);
});

test('an order first tried before the restore is held, and so is its later refund', async (t) => {
  const resort = await resortFor(t);
  const desk = await restore(resort);
  const anna = await resort.as('anna');
  const retry = (time) => placeOrder(anna, [line('coconut')], { firstTriedAt: toInstant(time) });
  const resent = await retry(START + HOUR / 2);
  await retry(resort.clock.now());
  assert.equal((await exportAll(desk)).chargeCount, 1);

  await answer(desk, await heldBy(desk), true).expect(204);
  await anna.post(`/orders/${resent.id}/cancel`).expect(200);
  assert.deepEqual(await heldAmounts(desk), [-40_000]);
});

test('a phone’s clock that is ahead does not keep its order’s refund from being held', async (t) => {
  const resort = await resortFor(t);
  const firstTriedAt = toInstant(START + 48 * HOUR);
  const { id } = await placeOrder(await resort.as('anna'), [line('coconut')], { firstTriedAt });
  await exportAll(await resort.as('front'));
  const desk = await restore(resort);
  await (await resort.as('anna')).post(`/orders/${id}/cancel`).expect(200);
  assert.deepEqual(await heldAmounts(desk), [-40_000]);
});

test('the desk’s typed lines are held until an admin says that all is redone', async (t) => {
  const resort = await resortFor(t);
  const desk = await restore(resort);
  for (const amountIdr of [70_000, -20_000]) await adjust(desk, stay, amountIdr).expect(201);

  const admin = await resort.as('admin');
  const [{ missingSince }] = (await admin.get('/staff/health')).body.problems;
  await admin.post('/staff/health/restore-seen', { missingSince }).expect(204);
  await adjust(desk, stay, 30_000).expect(201);

  assert.deepEqual(await heldAmounts(desk), [70_000, -20_000]);
  assert.equal((await exportAll(desk)).totalIdr, 30_000);
});

test('an answer covers only the charges that it names, and only once', async (t) => {
  const resort = await resortFor(t);
  const desk = await restore(resort);
  for (const amountIdr of [1000, 2000, 4000]) await adjust(desk, stay, amountIdr).expect(201);
  const [posted, unposted, unanswered] = await heldBy(desk);

  await answer(desk, [posted], true).expect(204);
  await answer(desk, [posted, unanswered], false).expect(409);
  await answer(desk, [unposted], false).expect(204);
  assert.deepEqual(await heldAmounts(desk), [4000]);
  assert.equal((await exportAll(desk)).totalIdr, 2000);
});
