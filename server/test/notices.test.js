import assert from 'node:assert/strict';
import { test } from 'node:test';

import { at, ids } from './support/sampleResort.js';
import { resortFor } from './support/startResort.js';

const MIA = `/party/${ids.mia}/dietary`;
const edit = (time, fields) => ({ dietary: [], dietaryUpdatedAt: at(0, time), ...fields });
const noticesOf = async (client) => (await client.get('/notices').expect(200)).body.notices;

async function setUp(t) {
  const resort = await resortFor(t);
  const [anna, jonas, ren, desk] = await Promise.all(
    ['anna', 'jonas', 'ren', 'front'].map((who) => resort.as(who)),
  );
  return { resort, anna, jonas, ren, desk };
}

test('the other parent is told of a removed allergy until they have seen it', async (t) => {
  const { anna, jonas, ren } = await setUp(t);
  await anna.patch(MIA, edit('11:00')).expect(200);

  const [{ id, kind, details }, ...more] = await noticesOf(jonas);
  assert.deepEqual([kind, more], ['allergy_removed', []]);
  assert.deepEqual(details, {
    guestId: ids.mia,
    name: 'Mia Müller',
    needs: ['allergy_peanuts'],
    byName: 'Anna Müller',
  });
  assert.deepEqual([await noticesOf(anna), await noticesOf(ren)], [[], []]);

  const otherDevice = await jonas.socket();
  await jonas.post(`/notices/${id}/seen`).expect(200);
  await otherDevice.next('notice.update');
  await jonas.post(`/notices/${id}/seen`).expect(200);
  assert.deepEqual(await noticesOf(jonas), []);
});

test('both parents are told when staff remove an allergy or dismiss a reported one', async (t) => {
  const { anna, jonas, desk } = await setUp(t);
  const path = `/staff/guests/${ids.mia}/dietary`;
  const dietary = ['allergy_peanuts'];
  await anna.patch(
    MIA,
    edit('10:00', { dietary: [...dietary, 'vegan'], otherAllergies: ['mango'] }),
  );
  await desk.patch(path, edit('11:00', { dietary, otherAllergies: [] })).expect(200);
  await anna.patch(MIA, edit('10:30', { dietary, otherAllergies: ['kiwi'] })).expect(200);
  await desk.post(`${path}/settle`, { allergies: ['other:kiwi'], keep: false }).expect(200);

  for (const parent of [anna, jonas]) {
    assert.deepEqual(
      (await noticesOf(parent)).map(({ details }) => [details.byDepartment, ...details.needs]),
      [
        ['front', 'other:kiwi'],
        ['front', 'other:mango'],
      ],
    );
  }
});

test('notices and other allergies are erased with the guests', async (t) => {
  const { resort, anna } = await setUp(t);
  const { body: mia } = await anna.patch(MIA, edit('11:00', { otherAllergies: ['Durian'] }));
  const stored = (table) => resort.db.selectFrom(table).selectAll().execute();
  assert.equal((await stored('notices')).length, 1);

  resort.clock.set(at(30, '12:00'));
  const admin = await resort.as('admin');
  assert.ok((await admin.post(`/staff/reservations/${mia.reservationId}/erase`)).ok);
  assert.deepEqual(await stored('notices'), []);
  assert.doesNotMatch(JSON.stringify(await stored('guests')), /Durian/);
});
