import assert from 'node:assert/strict';
import { test } from 'node:test';

import { importer } from '../support/importFiles.js';
import { day, ids } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const arrivals = ({ reference, name = 'Eva Lind', from, status = 'booked' }) => [
  `${reference ? 'Reference' : 'Remark'};Name;Villa;Arrival;Departure;Status;Email`,
  `${reference ?? ''};${name};9;${day(from)};${day(from + 3)};${status};eva@lind.example`,
];

/** Imports a stay, gives it `status`, and erases its guests. */
async function withErased(t, stay, status) {
  const resort = await resortFor(t);
  const { admin, apply } = await importer(resort, 'reservations');
  const inVilla = () =>
    resort.db
      .selectFrom('reservations')
      .innerJoin('guests', 'guests.reservationId', 'reservations.id')
      .select(['reservations.id', 'status', 'name', 'signInEmail'])
      .where('villaId', '=', ids.villa9)
      .where('checkIn', '=', day(stay.from))
      .execute();
  await apply(arrivals(stay));
  const [{ id }] = await inVilla();
  if (status) await admin.patch(`/staff/reservations/${id}`, { status }).expect(200);
  await admin.post(`/staff/reservations/${id}/erase`).expect(204);
  return { apply, inVilla };
}

for (const [name, stay, status] of [
  ['was never checked out', { reference: 'A1', from: -30, status: 'in house' }],
  ['has no reference', { from: -30 }],
  ['has no reference and left early', { from: 0, status: 'in house' }, 'checked_out'],
  ['has no reference and was cancelled', { from: 30, status: 'cancelled' }],
]) {
  test(`an old file does not bring back an erased party that ${name}`, async (t) => {
    const { apply, inVilla } = await withErased(t, stay, status);
    const before = await inVilla();

    const { counts, notes } = await apply(arrivals(stay));
    assert.deepEqual(counts, { added: 0, changed: 0, unchanged: 1 });
    assert.equal(notes.find(({ code }) => code === 'erased').count, 1);
    assert.deepEqual(await inVilla(), before);
  });
}

test('a file still checks an erased party out', async (t) => {
  const stay = { reference: 'A1', from: -30, status: 'in house' };
  const { apply, inVilla } = await withErased(t, stay);

  await apply(arrivals({ ...stay, status: 'checked out' }));
  assert.deepEqual(
    (await inVilla()).map(({ status, name, signInEmail }) => [status, name, signInEmail]),
    [['checked_out', 'Erased guest', null]],
  );
});

test('the nights of an erased, cancelled stay can be sold again', async (t) => {
  const { apply } = await withErased(t, { from: 30 }, 'cancelled');
  assert.equal((await apply(arrivals({ name: 'Omar Said', from: 30 }))).counts.added, 1);
});
