import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DAY, HOUR } from '@concierge/rules/resortTime';

import {
  adjust,
  book,
  exportAll,
  fetchFile,
  fetchStatement,
  resortWith,
  rowsIn,
  TEN_AND_TEN,
} from '../support/bills.js';
import { fetchCharges, line, placeOrder, voidTicket } from '../support/orders.js';
import { ids } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const stay = ids.mullerStay;
const UNTIL_THE_MASSAGE = DAY + 2 * HOUR;

async function open(t, details) {
  const resort = await resortFor(t, resortWith(details));
  const [anna, desk, admin] = await Promise.all(
    ['anna', 'front', 'admin'].map((who) => resort.as(who)),
  );
  const settle = ({ id }, change) => admin.patch(`/staff/bookings/${id}`, change);
  const totalIdr = async () => (await fetchCharges(anna)).totalIdr;
  return { resort, anna, desk, admin, settle, totalIdr };
}

const splitsIn = (csv) =>
  rowsIn(csv).map((row) =>
    ['Outlet', 'Amount IDR', 'Net IDR', 'Service IDR', 'Tax IDR'].map((column) => row[column]),
  );

test('a completed booking is charged once, at the price agreed, and check-out hears of it until then', async (t) => {
  const { resort, anna, desk, admin, settle, totalIdr } = await open(t);
  const booking = await book(anna, ids.massageTomorrow);
  await admin.patch(`/staff/resources/${ids.massage}`, { priceIdr: 990_000 }).expect(200);
  const unsettled = async () => (await fetchStatement(desk, stay)).unsettledBookings.length;
  assert.equal(await unsettled(), 0);

  resort.clock.advance(UNTIL_THE_MASSAGE);
  assert.equal(await unsettled(), 1);
  const complete = () => settle(booking, { status: 'completed' }).expect(200);
  await Promise.all([complete(), complete()]);
  assert.equal(await totalIdr(), 850_000);
  assert.equal(await unsettled(), 0);
});

test('a resort that bills bookings itself is never charged for one here', async (t) => {
  const { resort, anna, settle, totalIdr } = await open(t, { chargeBookings: false });
  const booking = await book(anna, ids.massageTomorrow);
  resort.clock.advance(UNTIL_THE_MASSAGE);
  await settle(booking, { status: 'cancelled', isNoShow: true, charge: true }).expect(400);
  await settle(booking, { status: 'completed' }).expect(200);
  assert.equal(await totalIdr(), 0);
});

test('staff choose whether a no-show or a late cancellation is charged, but not an early one', async (t) => {
  const { resort, anna, settle } = await open(t);
  const massage = await book(anna, ids.massageTomorrow);
  const charged = await book(anna, ids.snorkelTomorrow, 2);
  const forgiven = await book(await resort.as('ren'), ids.snorkelTomorrow);
  await settle(massage, { status: 'cancelled', charge: true }).expect(400);

  resort.clock.advance(DAY);
  await settle(massage, { status: 'cancelled', charge: true }).expect(200);
  await settle(charged, { status: 'cancelled', isNoShow: true, charge: true }).expect(200);
  await settle(forgiven, { status: 'cancelled', isNoShow: true }).expect(200);
  assert.deepEqual(
    (await fetchCharges(anna)).charges.map((charge) => [charge.reasonCode, charge.amountIdr]),
    [
      ['noShow', 900_000],
      ['lateCancellation', 850_000],
    ],
  );
  assert.equal((await fetchCharges(await resort.as('ren'))).totalIdr, 0);
});

test('the desk’s charge counts once, bears its name, and reaches the guest at once', async (t) => {
  const { anna, desk, totalIdr } = await open(t);
  const socket = await anna.socket();
  const laundry = { clientId: randomUUID(), description: 'Laundry' };
  const { body: line } = await adjust(desk, stay, 120_000, laundry).expect(201);
  await socket.next('charge.new');
  assert.deepEqual((await adjust(desk, stay, 120_000, laundry).expect(200)).body, line);
  assert.deepEqual([line.staffName, line.reason], ['Putu Ariani', 'Laundry']);

  await adjust(desk, stay, 0).expect(400);
  await adjust(desk, stay, 1000, { description: ' ' }).expect(400);
  await adjust(desk, randomUUID(), 1000).expect(404);
  assert.equal(await totalIdr(), 120_000);
});

test('a line is never given back twice, by credits or by a void after one', async (t) => {
  const { resort, anna, desk, totalIdr } = await open(t);
  const { tickets } = await placeOrder(anna);
  const [{ id: reversesId }] = (await fetchCharges(anna)).charges;
  const ofTheKitchen = { reversesId, outletId: ids.mainKitchen };
  await adjust(desk, stay, -100_000, ofTheKitchen).expect(201);
  await adjust(desk, stay, -100_000, ofTheKitchen).expect(400);
  await adjust(desk, stay, 1000, { reversesId }).expect(400);
  await adjust(desk, ids.tanakaStay, -1000, { reversesId }).expect(404);

  await voidTicket(await resort.as('kitchen'), tickets[0]).expect(200);
  assert.equal(await totalIdr(), 40_000);
});

test('finishing a restock charges what was used, once', async (t) => {
  const { resort, anna, totalIdr } = await open(t);
  const housekeeping = await resort.as('housekeeping');
  const { id } = (await anna.post('/requests', { clientId: randomUUID(), kind: 'minibar' })).body;
  const move = (change) => housekeeping.patch(`/staff/requests/${id}`, change);
  const charge = { amountIdr: 90_000, description: '2 Bintang' };
  const finish = { status: 'done', charge, clientId: randomUUID() };

  await move(finish).expect(409);
  await move({ status: 'in_progress', charge }).expect(400);
  await move({ status: 'in_progress' }).expect(200);
  await move(finish).expect(200);
  await move(finish).expect(200);
  await move({ ...finish, clientId: randomUUID() }).expect(409);
  assert.equal(await totalIdr(), 90_000);
});

test('an export splits by outlet, and a reversal mirrors its charge after the rates change', async (t) => {
  const { anna, desk, admin } = await open(t, TEN_AND_TEN);
  const order = await placeOrder(anna);
  await adjust(desk, stay, 242_000).expect(201);
  assert.deepEqual(splitsIn(await fetchFile(desk, await exportAll(desk))), [
    ['Kitchen', 170_000, 140_496, 14_049, 15_455],
    ['Juice Bar', 40_000, 33_058, 3306, 3636],
    ['', 242_000, 200_000, 20_000, 22_000],
  ]);

  await admin.patch('/staff/resort', { taxPercent: 12.5 }).expect(200);
  await anna.post(`/orders/${order.id}/cancel`).expect(200);
  await adjust(desk, stay, 247_500).expect(201);
  assert.deepEqual(splitsIn(await fetchFile(desk, await exportAll(desk))), [
    ['Kitchen', -170_000, -140_496, -14_049, -15_455],
    ['Juice Bar', -40_000, -33_058, -3306, -3636],
    ['', 247_500, 200_000, 20_000, 27_500],
  ]);
});

test('a charge keeps the rates that it was sold at, or takes the first that are set', async (t) => {
  const { anna, desk, admin } = await open(t);
  await adjust(desk, stay, 247_500).expect(201);
  await admin.patch('/staff/resort', TEN_AND_TEN).expect(200);
  const order = await placeOrder(anna, [line('coconut')]);
  await admin.patch('/staff/resort', { taxPercent: 12.5 }).expect(200);
  await anna.post(`/orders/${order.id}/cancel`).expect(200);

  assert.deepEqual(splitsIn(await fetchFile(desk, await exportAll(desk))), [
    ['', 247_500, 200_000, 20_000, 27_500],
    ['Juice Bar', 40_000, 33_058, 3306, 3636],
    ['Juice Bar', -40_000, -33_058, -3306, -3636],
  ]);
});

test('an export reads the same after a villa move, new names, new rates and a new clock', async (t) => {
  const { anna, desk, admin } = await open(t, TEN_AND_TEN);
  await placeOrder(anna);
  const posting = await exportAll(desk);
  const file = await fetchFile(desk, posting);

  const moved = { villaId: ids.villa9, lastName: 'Weber', reference: 'R-2' };
  await desk.patch(`/staff/reservations/${stay}`, moved).expect(200);
  await admin.patch(`/staff/outlets/${ids.juiceBar}`, { name: 'Juicery' }).expect(200);
  await admin.patch('/staff/resort', { taxPercent: 11, utcOffset: '+09:00' }).expect(200);
  assert.equal(await fetchFile(desk, posting), file);
});

test('erasure takes the guest’s name and what staff typed out of the bill and its exports', async (t) => {
  const { desk, admin } = await open(t, TEN_AND_TEN);
  await adjust(desk, ids.endedStay, 242_000, { description: 'Cake for Giulia' }).expect(201);
  const posting = await exportAll(desk);
  await admin.post(`/staff/reservations/${ids.endedStay}/erase`).expect(204);

  const file = await fetchFile(desk, posting);
  assert.doesNotMatch(
    file + JSON.stringify(await fetchStatement(desk, ids.endedStay)),
    /Giulia|Rossi/,
  );
  assert.deepEqual(splitsIn(file), [['', 242_000, 200_000, 20_000, 22_000]]);
});
