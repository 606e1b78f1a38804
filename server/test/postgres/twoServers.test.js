import assert from 'node:assert/strict';
import { exec, execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { HOUR, toInstant } from '@concierge/rules/resortTime';
import pg from 'pg';

import { createClient } from '../support/clients.js';
import { initFrom, spawnServer } from '../support/commands.js';
import {
  generateOrder,
  generateResort,
  signInGuest,
  signInStaff,
  times,
} from '../support/generatedResort.js';
import { ids } from '../support/sampleResort.js';
import { createScratch } from '../support/scratch.js';
import { seededRandom } from '../support/seededRandom.js';

const file = generateResort({ villas: 20, dishes: 8 });
// Twenty slots that all overlap, with one therapist.
file.slots = times(20, (index) => {
  const start = Date.now() + 24 * HOUR + index * 60_000;
  return {
    id: ids[`slot${index}`],
    resourceId: ids.massage,
    start: toInstant(start),
    end: toInstant(start + HOUR),
    capacity: 1,
    staffId: ids.spa,
  };
});
const random = seededRandom(1);
const newOrder = (index) => generateOrder(random, file, file.reservations[index], randomUUID());
const statusesOf = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();
const run = promisify(execFile);
const pgCtl = (command) => promisify(exec)(`${process.env.TEST_PG_CTL} ${command}`);

let place;
let servers;
let guests;
let kitchen;
/** The same session, on the first or second server by turns. */
const via = (turn, client) => createClient(servers[turn % 2].url, client.token);

before(async () => {
  assert.ok(process.env.TEST_PG_CTL, 'Run these with “npm run test:postgres”');
  place = await createScratch();
  await initFrom(place, file);
  servers = await Promise.all(times(2, () => spawnServer(place)));
  guests = await Promise.all(file.reservations.map((stay) => signInGuest(servers[0].url, stay)));
  kitchen = await signInStaff(servers[0].url, 'kitchen');
});

after(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await place.remove();
});

test('writes racing on both servers reach both in one order, live and by replay', async () => {
  const live = await Promise.all(times(2, (turn) => via(turn, kitchen).socket()));
  const placed = await Promise.all(
    times(60, (turn) =>
      via(turn, guests[turn % 20])
        .post('/orders', newOrder(turn % 20))
        .expect(201),
    ),
  );
  const replayed = await via(1, kitchen).socket(live[0].hello.lastId);

  const heard = [];
  for (const socket of [...live, replayed]) {
    for (const { body } of placed) await socket.next('order.status', ({ id }) => id === body.id);
    heard.push(socket.frames.slice(1).map(({ id }) => id));
  }
  assert.equal(heard[0].length, 60);
  assert.deepEqual(heard, Array(3).fill(heard[0].toSorted((a, b) => a - b)));
});

test('one clientId sent to both servers at once is one order', async () => {
  const order = newOrder(0);
  assert.deepEqual(
    await statusesOf(times(20, (turn) => via(turn, guests[0]).post('/orders', order))),
    [...Array(19).fill(200), 201],
  );
});

test('restock taps on both servers make one request', async () => {
  const taps = times(20, (turn) =>
    via(turn, guests[1]).post('/requests', { clientId: randomUUID(), kind: 'minibar' }),
  );
  assert.deepEqual(await statusesOf(taps), [...Array(19).fill(200), 201]);
});

test('a therapist is booked once, whichever server is asked', async () => {
  const tries = times(20, (turn) =>
    via(turn, guests[turn]).post('/bookings', {
      clientId: randomUUID(),
      slotId: file.slots[turn].id,
      partySize: 1,
    }),
  );
  assert.deepEqual(await statusesOf(tries), [201, ...Array(19).fill(409)]);
});

test('a dish sold out on one server is sold out on the other', async () => {
  const { id } = file.menuItems[0];
  const isAvailable = async () =>
    (await via(1, guests[2]).get('/menu')).body.items.find((item) => item.id === id).available;
  assert.equal(await isAvailable(), true);
  await via(0, kitchen).patch(`/staff/menu-items/${id}`, { available: false }).expect(200);
  assert.equal(await isAvailable(), false);
  await via(0, kitchen).patch(`/staff/menu-items/${id}`, { available: true }).expect(200);
});

test('signing out on one server closes the socket on the other', async () => {
  const guest = await signInGuest(servers[0].url, file.reservations[3]);
  const socket = await via(1, guest).socket();
  await via(0, guest).delete('/auth/session').expect(204);
  assert.equal(await socket.closed, 4401);
  await via(1, guest).get('/me').expect(401);
});

test('failed sign-ins are counted across both', async () => {
  const signIn = (turn, lastName) =>
    via(turn, {}).post('/auth/session', { code: file.reservations[4].code, lastName });
  for (let turn = 0; turn < 10; turn += 1) await signIn(turn, 'Wrong').expect(401);
  await signIn(0, file.reservations[4].lastName).expect(429);
});

test('typing crosses between servers', async () => {
  const { body } = await via(0, guests[5]).post('/messages', {
    clientId: randomUUID(),
    department: 'kitchen',
    body: 'Hello',
  });
  const listening = await via(1, kitchen).socket();
  (await via(0, guests[5]).socket()).send('typing', { threadId: body.threadId });
  assert.equal((await listening.next('typing')).data.threadId, body.threadId);
});

test('while PostgreSQL restarts calls get a clear error, and both servers then recover by themselves', async () => {
  const board = await via(1, kitchen).socket();
  const order = newOrder(6);

  await pgCtl('stop -m fast');
  const whileDown = await Promise.all([
    via(0, guests[6]).post('/orders', order),
    via(1, {}).get('/health'),
  ]);
  await sleep(1200);
  await pgCtl('start');

  for (const { status, body } of whileDown)
    assert.deepEqual([status, body.error], [503, 'unavailable']);
  const { body } = await via(0, guests[6]).post('/orders', order).expect(201);
  assert.equal((await board.next('order.status')).data.id, body.id);
});

test('staff read their board on one server while the other is frozen with the write lock', async (t) => {
  const client = new pg.Client(place.databaseUrl);
  await client.connect();
  t.after(() => client.end());
  const isTrue = async (query) => (await client.query(query)).rowCount > 0;
  // So that the read has a use of its session to note.
  await client.query('update sessions set "lastUsedAt" = $1', [toInstant(Date.now() - HOUR)]);

  // A locked table keeps the first server inside its write until it has been frozen.
  await client.query('begin; lock table charges in share mode');
  const placing = via(0, guests[8])
    .post('/orders', newOrder(8))
    .then(({ status }) => status);
  while (
    !(await isTrue(`select from pg_locks where relation = 'charges'::regclass and not granted`))
  )
    await sleep(10);
  process.kill(servers[0].pid, 'SIGSTOP');
  try {
    await client.query('commit');
    await via(1, kitchen).get('/staff/tickets').timeout(10_000).expect(200);
    assert.equal(await isTrue('select where pg_try_advisory_xact_lock(1)'), false);
  } finally {
    process.kill(servers[0].pid, 'SIGCONT');
  }
  assert.equal(await placing, 201);
});

// Last, since it signs everyone out.
test('a pg_restore under running servers closes their sockets, and new orders reach the board', async () => {
  const dump = join(place.dataDir, 'resort.dump');
  const order = async (turn, guest) =>
    (await via(turn, guest).post('/orders', newOrder(7)).expect(201)).body;
  await run('pg_dump', ['--format=custom', '--file', dump, place.databaseUrl]);
  const boards = await Promise.all(times(2, (turn) => via(turn, kitchen).socket()));
  await order(0, guests[7]);
  const { id: since } = await boards[1].next('order.status');

  await run('pg_restore', ['--clean', '--dbname', place.databaseUrl, dump]);
  await Promise.all(boards.map(({ closed }) => closed));
  await via(0, kitchen).get('/staff/tickets').expect(401);

  const board = await (await signInStaff(servers[1].url, 'kitchen')).socket(since);
  await board.next('resync');
  const { id } = await order(0, await signInGuest(servers[0].url, file.reservations[7]));
  assert.equal((await board.next('order.status')).data.id, id);

  const desk = await signInStaff(servers[0].url, 'front');
  await desk.post('/staff/postings', { clientId: randomUUID() }).expect(({ body }) => {
    assert.deepEqual([body.chargeCount, body.number > 1e8], [1, true]);
  });
});
