import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DAY, HOUR, MINUTE, toInstant } from '@concierge/rules/resortTime';

import { isClockDoubted } from '../../controllers/clock.js';
import { createClockWatch, trustClock } from '../../controllers/operations/clockWatch.js';
import { withResort } from '../../controllers/resort.js';
import { doChores } from '../support/chores.js';
import { createClient } from '../support/clients.js';
import { concierge, spawnServer } from '../support/commands.js';
import { dumpTables } from '../support/dumpTables.js';
import { orderBody } from '../support/orders.js';
import { START } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const isDoubted = async ({ ctx }) => isClockDoubted(await withResort(ctx));

async function livedIn(t) {
  const resort = await resortFor(t);
  await doChores(resort);
  const [anna, admin] = await Promise.all(['anna', 'admin'].map(resort.as));
  await anna.patch('/villa/status', { roomStatus: 'dnd' }).expect(200);
  await anna.post('/requests', { clientId: randomUUID(), kind: 'minibar' }).expect(201);
  return { ...resort, anna, admin };
}

const records = ({ db }) => dumpTables(db, ['write_counts']);

test('at 1970 the server waits, says why and changes nothing, until the clock is set', async (t) => {
  const resort = await livedIn(t);
  const before = await records(resort);
  resort.clock.set(0);
  await doChores(resort);

  const { body } = await resort.anna.post('/orders', orderBody()).expect(503);
  assert.equal(body.code, 'clock_wrong');
  await resort.nobody.get('/health').expect(503);
  assert.match(resort.logLines.join(), /The clock says 1970.*Set the clock/);
  assert.deepEqual(await records(resort), before);

  resort.clock.set(START + MINUTE);
  await resort.anna.post('/orders', orderBody()).expect(201);
});

test('a year ahead destroys nothing, and all is well once the clock is put back', async (t) => {
  const resort = await livedIn(t);
  const before = await records(resort);
  resort.clock.advance(365 * DAY);
  await doChores(resort);
  assert.deepEqual(await records(resort), before);

  resort.clock.set(START + MINUTE);
  assert.equal((await resort.anna.get('/me').expect(200)).body.stay.roomStatus, 'dnd');
  assert.equal(await isDoubted(resort), false);
});

test('a year ahead signs nobody out: staff work on, and a guest’s phone waits', async (t) => {
  const { anna, admin, clock } = await livedIn(t);
  const order = orderBody();
  clock.advance(365 * DAY);

  assert.equal((await anna.post('/orders', order).expect(503)).body.code, 'clock_wrong');
  const { problems } = (await admin.get('/staff/health').expect(200)).body;
  assert.equal(problems[0].code, 'clock_doubted');

  clock.set(START + MINUTE);
  await anna.post('/orders', order).expect(201);
});

test('weeks ahead, staff stay signed in and a guest’s session is kept', async (t) => {
  const resort = await livedIn(t);
  const { anna, admin, clock } = resort;
  clock.advance(20 * DAY);
  await doChores(resort);
  await admin.get('/staff/health').expect(200);
  await anna.get('/me').expect(403);

  clock.set(START + MINUTE);
  await anna.get('/me').expect(200);
});

test('once a time far ahead is confirmed, stays and sessions end by it', async (t) => {
  const { anna, admin, clock } = await livedIn(t);
  clock.advance(365 * DAY);
  await admin.post('/staff/health/clock', { time: toInstant(clock.now()) }).expect(204);
  await anna.get('/me').expect(403);
  await admin.get('/staff/health').expect(401);
});

test('a step of minutes either way is harmless', async (t) => {
  const resort = await livedIn(t);
  for (const step of [-10 * MINUTE, 20 * MINUTE]) {
    resort.clock.advance(step);
    assert.equal(await isDoubted(resort), false);
    await doChores(resort);
    await resort.anna.post('/orders', orderBody()).expect(201);
  }
});

test('a server that was off for days serves at once, and clears up on an admin’s word', async (t) => {
  const resort = await livedIn(t);
  const { admin, clock, db } = resort;
  const events = async () => (await db.selectFrom('events').select('id').execute()).length;
  clock.advance(2 * DAY + HOUR);
  await resort.anna.post('/orders', orderBody()).expect(201);
  const kept = await events();
  await doChores(resort);
  // The one more tells the desk that the restock is overdue.
  assert.equal(await events(), kept + 1);

  const [{ code, time }] = (await admin.get('/staff/health')).body.problems;
  assert.equal(code, 'clock_doubted');
  await admin.post('/staff/health/clock', { time: toInstant(START) }).expect(409);
  await admin.post('/staff/health/clock', { time }).expect(204);
  await doChores(resort);
  assert.ok((await events()) < kept);
});

for (const [days, steadyFor] of [
  [3, HOUR],
  [365, DAY],
]) {
  test(`a clock ${days} days on is believed after ${steadyFor / HOUR} steady hours`, async (t) => {
    const resort = await resortFor(t);
    const watch = createClockWatch();
    await watch(await withResort(resort.ctx));
    resort.clock.advance(days * DAY);

    for (let waited = 0; waited <= steadyFor; waited += MINUTE) {
      const ctx = await withResort(resort.ctx);
      assert.ok(isClockDoubted(ctx), `after ${waited / MINUTE} minutes`);
      await watch(ctx);
      resort.clock.advance(MINUTE);
    }
    assert.equal(await isDoubted(resort), false);
  });
}

test('a second server whose clock is days ahead never locks out the first', async (t) => {
  const resort = await resortFor(t);
  const ahead = { ...resort.ctx, now: () => resort.ctx.now() + 3 * DAY };
  const [watchFirst, watchSecond] = [createClockWatch(), createClockWatch()];
  for (let waited = 0; waited <= HOUR + MINUTE; waited += MINUTE) {
    await watchFirst(await withResort(resort.ctx));
    await watchSecond(await withResort(ahead));
    resort.clock.advance(MINUTE);
  }
  await resort.nobody.get('/health').expect(200);
  assert.ok(await isDoubted({ ctx: ahead }));
});

test('records made under a wrong clock hold up a start only until trust-clock', async (t) => {
  const resort = await resortFor(t, undefined, { start: Date.now() + 365 * DAY });
  await trustClock(resort.ctx);
  const server = await spawnServer(resort);
  const nobody = createClient(server.url);

  assert.match(server.output(), /waiting for the right time/);
  await nobody.get('/health').expect(503);
  assert.match((await concierge(resort, ['unlock'])).output, /concierge trust-clock/);
  assert.equal((await concierge(resort, ['trust-clock'])).code, 0);
  await nobody.get('/health').expect(200);
  await server.stop();
});
