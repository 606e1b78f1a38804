import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createClient } from '../support/clients.js';
import { readFixture, serveFixture } from '../support/releasedData.js';

test('the stay that 1.1.0 erased is marked so, and no other, until it is renamed', async (t) => {
  const { now, tokens } = JSON.parse(await readFixture('busy-1.1.0.replies.json'));
  const admin = createClient(await serveFixture(t, 'busy-1.1.0.db', Date.parse(now)), tokens.admin);
  const list = async (query) =>
    (await admin.get(`/staff/reservations${query}`).expect(200)).body.reservations;
  const stays = [...(await list('')), ...(await list('?past=true'))];

  for (const { isErased, lastName } of stays.flatMap((stay) => [stay, ...stay.guests]))
    assert.equal(isErased, lastName === 'Erased guest');

  const { id, guests } = stays.find(({ isErased }) => isErased);
  const renamed = { lastName: 'Tan', guests: [{ id: guests[0].id, name: 'Mei Tan' }] };
  const { body } = await admin.patch(`/staff/reservations/${id}`, renamed).expect(200);
  assert.deepEqual([body.isErased, body.guests[0].isErased], [false, false]);
});
