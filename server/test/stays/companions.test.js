import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { fetchBoard, line, placeOrder } from '../support/orders.js';
import { at, ids } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const add = (client, name) => client.post('/party', { clientId: randomUUID(), name });

async function withLeo(t) {
  const resort = await resortFor(t);
  const anna = await resort.as('anna');
  const { body: leo } = await add(anna, 'Leo').expect(201);
  const path = `/party/${leo.id}`;
  const edit = { dietary: ['allergy_celery'], dietaryUpdatedAt: at(0, '11:00') };
  await anna.patch(`${path}/dietary`, edit).expect(200);
  return { resort, anna, leo, path };
}

test('someone who is already on the stay is refused, and pointed to', async (t) => {
  const { anna, leo } = await withLeo(t);
  for (const name of [
    'Mia Müller',
    ' mia   MULLER ',
    'Mia Mueller',
    'Müller, Mia',
    'Mía',
    'Miss Mia Müller',
  ]) {
    const { body } = await add(anna, name).expect(400);
    assert.deepEqual([body.error, body.field, body.guestId], ['invalid_request', 'name', ids.mia]);
  }
  assert.equal((await add(anna, 'Leo Müller').expect(400)).body.guestId, leo.id);
  for (const name of ['Mia Weber', 'Ren Tanaka', '王伟', '汪伟']) await add(anna, name).expect(201);
});

test('a renamed companion keeps their needs, and can’t become a twin', async (t) => {
  const { anna, path } = await withLeo(t);
  const { body } = await anna.patch(path, { name: 'Leo Müller', maySignIn: true }).expect(200);
  assert.deepEqual(
    [body.name, body.dietary, body.maySignIn],
    ['Leo Müller', ['allergy_celery'], false],
  );
  assert.equal((await anna.patch(path, { name: 'mia muller' }).expect(400)).body.guestId, ids.mia);
});

test('removing a companion tells the party, and the kitchen that is cooking for them', async (t) => {
  const { resort, anna, leo, path } = await withLeo(t);
  await placeOrder(anna, [{ ...line('nasiGoreng'), forGuestId: leo.id }]);
  assert.ok((await anna.delete(path)).ok);
  await anna.delete(path).expect(404);
  assert.equal((await anna.get('/me')).body.party.length, 3);

  const [{ dietaryAlert }] = await fetchBoard(await resort.as('kitchen'));
  assert.equal(dietaryAlert.people[0].guestId, leo.id);
  const { notices } = (await (await resort.as('jonas')).get('/notices')).body;
  assert.deepEqual(
    notices.map(({ kind, details }) => [kind, details.name]),
    [['companion_removed', 'Leo']],
  );
});

test('only the desk changes someone who was booked, or who may now sign in', async (t) => {
  const { resort, anna, leo } = await withLeo(t);
  const desk = await resort.as('front');
  await desk
    .patch(`/staff/reservations/${leo.reservationId}/guests/${leo.id}`, { maySignIn: true })
    .expect(200);
  for (const id of [ids.mia, ids.anna, leo.id]) {
    await anna.patch(`/party/${id}`, { name: 'Someone' }).expect(403);
    await anna.delete(`/party/${id}`).expect(403);
  }
});
