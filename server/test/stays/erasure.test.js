import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';

import sharp from 'sharp';

import { toInstant } from '@concierge/rules/resortTime';

import { backUp } from '../../controllers/operations/backups.js';
import { connectSqlite } from '../../models/database/sqliteDriver.js';
import { line, placeOrder } from '../support/orders.js';
import { ids } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const STAY = `/staff/reservations/${ids.mullerStay}`;

// The party's names and needs, and a word put in everything that they or staff write about them.
const PERSONAL = /Müller|Weber|Anna|Jonas|\bMia\b|anna@example|allergy_(peanuts|lupin)|private/i;
const WORDS = /Müller|anna@example|private/;

const create = async (client, path, fields) =>
  (await client.post(path, { clientId: randomUUID(), ...fields }).expect(201)).body;

async function uploadPhoto(client) {
  const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  return (await client.post('/photos').attach('photo', bytes, 'photo.png').expect(201)).body.id;
}

const order = (guest, note) =>
  placeOrder(guest, [line('coconut', 2, [], { note, forGuestId: ids.mia })]);

/** Uses every feature that keeps something about a guest. */
async function leaveTraces(resort) {
  const [anna, jonas, front, kitchen] = await Promise.all(
    ['anna', 'jonas', 'front', 'kitchen'].map(resort.as),
  );
  const needs = { dietary: ['allergy_lupin'], dietaryNote: 'private note' };
  const dietaryUpdatedAt = toInstant(resort.clock.now());

  await resort.nobody
    .post('/auth/session', { code: 'K7MP4XQ2', lastName: 'Müller' })
    .set('User-Agent', 'private phone')
    .expect(200);
  await anna
    .patch('/guest/contact', { email: 'private@example.com', phone: 'private 123' })
    .expect(200);
  await anna.patch('/guest/dietary', { ...needs, dietaryUpdatedAt }).expect(200);
  await jonas
    .patch(`/party/${ids.anna}/dietary`, {
      dietary: [],
      dietaryNote: 'private, too late',
      dietaryUpdatedAt: '2027-01-01T00:00:00Z',
    })
    .expect(200);

  const { threadId } = await create(anna, '/messages', {
    department: 'front',
    body: 'private question',
    photoId: await uploadPhoto(anna),
  });
  await create(front, '/messages', {
    threadId,
    body: 'private answer',
    photoId: await uploadPhoto(front),
  });
  await create(jonas, '/requests', {
    kind: 'special',
    body: 'private wish',
    photoId: await uploadPhoto(jonas),
  });
  await create(anna, '/requests', { kind: 'minibar', body: 'private drinks' });
  await create(anna, '/bookings', {
    slotId: ids.massageTomorrow,
    partySize: 1,
    note: 'private injury',
  });
  await uploadPhoto(anna);

  const [ticket] = (await order(anna, 'private taste')).tickets;
  for (const status of ['accepted', 'preparing', 'on_the_way', 'delivered'])
    await kitchen.patch(`/staff/tickets/${ticket.id}`, { status }).expect(200);
  const cancelled = await order(jonas, 'private regret');
  await jonas.post(`/orders/${cancelled.id}/cancel`).expect(200);
  return anna;
}

async function tablesHolding(db, pattern) {
  const names = [];
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    if (pattern.test(JSON.stringify(rows))) names.push(name);
  }
  return names;
}

test('erasing a departed party leaves nothing of them in any table, and keeps their charges', async (t) => {
  const resort = await resortFor(t);
  const anna = await leaveTraces(resort);
  const [admin, ren] = [await resort.as('admin'), await resort.as('ren')];
  await create(ren, '/messages', {
    department: 'front',
    body: 'Hello',
    photoId: await uploadPhoto(ren),
  });
  await admin.patch(STAY, { status: 'checked_out' }).expect(200);
  const statement = (await admin.get(`${STAY}/charges`)).body;
  const socket = await anna.socket();
  const holding = await tablesHolding(resort.db, PERSONAL);
  for (const table of [
    'bookings',
    'dietaryChanges',
    'events',
    'guests',
    'messages',
    'orders',
    'requests',
    'reservations',
  ])
    assert.ok(holding.includes(table), `the search finds what ${table} holds`);

  await admin.post(`${STAY}/erase`).expect(204);

  assert.deepEqual(await tablesHolding(resort.db, PERSONAL), []);
  const photos = await resort.db.selectFrom('photos').select('uploadedBy').execute();
  assert.deepEqual(photos, [{ uploadedBy: ids.ren }]);
  const kept = (await admin.get(`${STAY}/charges`)).body;
  assert.deepEqual([kept.charges, kept.totalIdr], [statement.charges, 80_000]);

  await socket.closed;
  await anna.get('/me').expect(401);
  assert.equal((await ren.get('/me')).body.guest.name, 'Ren Tanaka');
  assert.equal((await admin.get('/staff/threads').expect(200)).body.threads.length, 1);
  await admin.get(STAY).expect(200);
  await admin.post(`${STAY}/erase`).expect(204);
});

test('a backup made afterwards holds nothing of them, even in its free pages', async (t) => {
  const resort = await resortFor(t, undefined, { embedded: true });
  await leaveTraces(resort);
  const admin = await resort.as('admin');
  await admin.patch(STAY, { status: 'checked_out' }).expect(200);
  await admin.post(`${STAY}/erase`).expect(204);

  const copy = join(resort.dataDir, 'copy.db');
  await backUp(resort.dataDir, copy);

  assert.equal((await readFile(copy, 'utf8')).match(WORDS)?.[0], undefined);
});

test('the live files hold nothing of them, at once or when a backup has finished reading', async (t) => {
  for (const isBackingUp of [false, true]) {
    const resort = await resortFor(t, undefined, { embedded: true });
    const file = join(resort.dataDir, 'resort.db');
    const traces = async () =>
      ((await readFile(file, 'utf8')) + (await readFile(`${file}-wal`, 'utf8'))).match(WORDS)?.[0];
    await leaveTraces(resort);
    const admin = await resort.as('admin');
    await admin.patch(STAY, { status: 'checked_out' }).expect(200);
    const reader = isBackingUp && connectSqlite(file).exec('begin; select * from guests');
    await admin.post(`${STAY}/erase`).expect(204);

    if (reader) {
      assert.ok(await traces());
      reader.close();
      await resort.as('ren');
    }
    assert.equal(await traces(), undefined);
  }
});

test('the old code signs nobody in afterwards', async (t) => {
  const resort = await resortFor(t);
  const admin = await resort.as('admin');
  await admin.patch(STAY, { status: 'checked_out' }).expect(200);
  await admin.post(`${STAY}/erase`).expect(204);
  await admin.patch(STAY, { status: 'in_house' }).expect(200);

  for (const lastName of ['Müller', 'Erased guest'])
    await resort.nobody.post('/auth/session', { code: 'K7MP4XQ2', lastName }).expect(401);
});

test('a reply that is retried after its thread was erased is not found', async (t) => {
  const resort = await resortFor(t);
  const [anna, admin] = [await resort.as('anna'), await resort.as('admin')];
  const { threadId } = await create(anna, '/messages', { department: 'front', body: 'Goodbye' });
  const reply = { clientId: randomUUID(), threadId, body: 'Safe travels' };
  await create(admin, '/messages', reply);
  await admin.patch(STAY, { status: 'checked_out' }).expect(200);
  await admin.post(`${STAY}/erase`).expect(204);

  await admin.post('/messages', reply).expect(404);
});

test('guests who are still here, or still waiting for an order, are not erased', async (t) => {
  const resort = await resortFor(t);
  const admin = await resort.as('admin');
  await order(await resort.as('anna'));

  assert.equal((await admin.post(`${STAY}/erase`).expect(409)).body.reason, 'notDeparted');
  await admin.patch(STAY, { status: 'checked_out' }).expect(200);
  assert.equal((await admin.post(`${STAY}/erase`).expect(409)).body.reason, 'stayHasOrders');
});
