import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import Papa from 'papaparse';

import { MINUTE } from '@concierge/rules/resortTime';

import { line, placeOrder, toSpot } from '../support/orders.js';
import { ids, sampleResort } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const STATEMENT = `/staff/reservations/${ids.mullerStay}/charges`;

const orderCoconuts = (guest, qty) => placeOrder(guest, [line('coconut', qty)], toSpot('sunBed14'));

const post = (desk, more) => desk.post('/staff/postings', { clientId: randomUUID(), ...more });

async function rowsOf(desk, posting) {
  const { text } = await desk
    .get(`/staff/postings/${posting.id}/csv`)
    .expect(200)
    .expect('Content-Type', /csv/);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test('each charge is exported once, and a later reversal goes in the next export', async (t) => {
  const resort = await resortFor(t);
  const [anna, desk] = [await resort.as('anna'), await resort.as('front')];
  const order = await orderCoconuts(anna, 2);

  const first = (await post(desk).expect(201)).body;
  assert.deepEqual(await rowsOf(desk, first), [
    {
      Export: '1',
      Date: '2027-03-10',
      Time: '12:00',
      Villa: '12',
      Guest: 'Müller',
      Reference: '',
      Order: '1',
      Type: 'order',
      Description: '2 × Young coconut',
      'Amount IDR': '80000',
      Note: '',
      Outlet: 'Juice Bar',
      'Net IDR': '',
      'Service IDR': '',
      'Tax IDR': '',
    },
  ]);
  assert.equal((await post(desk).expect(409)).body.error, 'nothing_to_post');

  await anna.post(`/orders/${order.id}/cancel`).expect(200);
  const second = (await post(desk).expect(201)).body;
  assert.deepEqual(
    (await rowsOf(desk, second)).map((row) => row['Amount IDR']),
    ['-80000'],
  );
  assert.deepEqual((await desk.get('/staff/postings')).body.postings, [second, first]);
  assert.deepEqual((await desk.get('/staff/postings?before=2')).body.postings, [first]);
});

test('an export whose reply was lost is fetched again, and posts nothing more', async (t) => {
  const resort = await resortFor(t);
  const [anna, desk] = [await resort.as('anna'), await resort.as('front')];
  const clientId = randomUUID();
  await orderCoconuts(anna, 1);
  const posting = (await post(desk, { clientId }).expect(201)).body;
  await orderCoconuts(anna, 3);

  assert.deepEqual((await post(desk, { clientId }).expect(200)).body, posting);
  assert.equal((await rowsOf(desk, posting)).length, 1);
  assert.equal((await desk.get(STATEMENT)).body.unpostedIdr, 120_000);
});

test('of ten people exporting together, one gets the charge', async (t) => {
  const resort = await resortFor(t);
  const desk = await resort.as('front');
  await orderCoconuts(await resort.as('anna'), 1);

  const replies = await Promise.all(Array.from({ length: 10 }, () => post(desk)));

  assert.deepEqual(replies.map((reply) => reply.status).sort(), [201, ...Array(9).fill(409)]);
});

test('a statement tells check-out of open orders and unposted charges, for that stay alone', async (t) => {
  const resort = await resortFor(t);
  const desk = await resort.as('front');
  const order = await orderCoconuts(await resort.as('anna'), 1);
  await orderCoconuts(await resort.as('ren'), 2);

  const before = (await desk.get(STATEMENT).expect(200)).body;
  assert.deepEqual(before.openOrders, [{ id: order.id, number: order.number }]);
  assert.deepEqual(
    [before.totalIdr, before.unpostedCount, before.unpostedIdr],
    [40_000, 1, 40_000],
  );

  await post(desk, { reservationId: ids.mullerStay }).expect(201);
  const after = (await desk.get(STATEMENT)).body;
  assert.deepEqual(
    [after.totalIdr, after.unpostedCount, after.charges[0].postingNumber],
    [40_000, 0, 1],
  );
  const { stays } = (await desk.get('/staff/charges').expect(200)).body;
  assert.deepEqual(
    stays.map((stay) => [stay.lastName, stay.unpostedIdr]),
    [['Tanaka', 80_000]],
  );
});

test('a charge made after check-out stands out', async (t) => {
  const resort = await resortFor(t);
  const [anna, desk] = [await resort.as('anna'), await resort.as('front')];
  await orderCoconuts(anna, 1);
  resort.clock.advance(MINUTE);
  await desk.patch(`/staff/reservations/${ids.mullerStay}`, { status: 'checked_out' }).expect(200);
  resort.clock.advance(MINUTE);
  await orderCoconuts(anna, 2);

  const { charges } = (await desk.get(STATEMENT)).body;
  assert.deepEqual(
    charges.map((charge) => charge.afterCheckOut),
    [false, true],
  );
  assert.equal((await desk.get('/staff/charges')).body.stays[0].afterCheckOut, true);
  const rows = await rowsOf(desk, (await post(desk)).body);
  assert.deepEqual(
    rows.map((row) => row.Note),
    ['', 'After check-out'],
  );
});

test('text in a spreadsheet cell stays text', async (t) => {
  const file = sampleResort();
  Object.assign(file.reservations[0], { lastName: '=1+1', reference: '@SUM(A1);"x",\n-2' });
  const resort = await resortFor(t, file);
  const desk = await resort.as('front');
  await orderCoconuts(await resort.as('anna'), 1);

  const [row] = await rowsOf(desk, (await post(desk)).body);

  assert.deepEqual([row.Guest, row.Reference], [`'=1+1`, `'@SUM(A1);"x",\n-2`]);
});
