import assert from 'node:assert/strict';
import { test } from 'node:test';

import { at, ids, sampleResort } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const NOTHING = { dietary: [], otherAllergies: [] };

async function setUp(t, file) {
  const resort = await resortFor(t, file);
  const anna = await resort.as('anna');
  const edit = async (time, fields, status = 200) => {
    const body = { dietary: [], dietaryUpdatedAt: at(0, time), ...fields };
    return (await anna.patch('/guest/dietary', body).expect(status)).body;
  };
  return { resort, anna, edit };
}

test('a known food is stored as its key, and an edit without the list leaves it alone', async (t) => {
  const { edit } = await setUp(t);
  const saved = await edit('10:00', { otherAllergies: ['Mangga', 'mango', ' Star  fruit '] });
  assert.deepEqual(saved.otherAllergies, ['mango', 'Star fruit']);
  for (const [minute, seen] of [undefined, { dietary: [] }, saved].entries()) {
    const reply = await edit(`11:0${minute}`, { dietary: ['vegan'], seen });
    assert.deepEqual([reply.applied, reply.otherAllergies], [true, saved.otherAllergies]);
  }
});

test('other allergies merge, are reported and are confirmed as ticked ones are', async (t) => {
  const { anna, edit } = await setUp(t);
  await edit('10:00', { otherAllergies: ['mango'] });
  await edit('10:05', { otherAllergies: ['kiwi'], seen: NOTHING });
  const lost = await edit('09:00', { otherAllergies: ['Durian'], seen: NOTHING });
  assert.deepEqual(
    [lost.otherAllergies, lost.unconfirmed.allergies],
    [['mango', 'kiwi'], ['other:Durian']],
  );

  const { body } = await anna
    .post(`/party/${ids.anna}/dietary/settle`, { ...lost.unconfirmed, keep: true })
    .expect(200);
  assert.deepEqual([body.dietary, body.otherAllergies], [[], ['mango', 'kiwi', 'Durian']]);
});

test('a blank, a long entry, and a list that merging would overfill are refused', async (t) => {
  const { edit } = await setUp(t);
  await edit('10:00', { otherAllergies: Array.from({ length: 50 }, (_, index) => `E${index}`) });
  for (const entry of [' ', 'x'.repeat(81), 'mango']) {
    const { field } = await edit('11:00', { otherAllergies: [entry], seen: NOTHING }, 400);
    assert.match(field, /^otherAllergies/);
  }
});

test('the resort file gives other allergies, and the desk’s stay only adds to them', async (t) => {
  const file = sampleResort();
  const stay = file.reservations.find(({ guests }) => guests[0].id === ids.anna);
  stay.guests[0].otherAllergies = ['Buckwheat'];
  const desk = await (await setUp(t, file)).resort.as('front');

  const guests = [
    { id: ids.anna, otherAllergies: ['kiwi'] },
    { name: 'Leo', otherAllergies: ['corn'] },
  ];
  const { body } = await desk.patch(`/staff/reservations/${stay.id}`, { guests }).expect(200);
  assert.deepEqual(
    body.guests.map(({ otherAllergies }) => otherAllergies),
    [['buckwheat', 'kiwi'], ['corn']],
  );
});
