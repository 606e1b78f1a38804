import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { copyFile, readdir, rename, stat, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';

import { HOUR } from '@concierge/rules/resortTime';

import { backUp, restore } from '../../controllers/operations/backups.js';
import { sqliteFile } from '../../models/database/sqlite.js';
import { concierge } from '../support/commands.js';
import { orderBody, placeOrder } from '../support/orders.js';
import { at, ids, START } from '../support/sampleResort.js';
import { createScratch, scratchFor } from '../support/scratch.js';
import { resortFor } from '../support/startResort.js';

const embedded = { embedded: true };

async function backupOf(t, resort) {
  const file = join((await scratchFor(t, embedded)).dataDir, 'backup.db');
  await backUp(resort.dataDir, file);
  return file;
}

async function restored(t, file, { hoursLater = 1, put = restore } = {}) {
  const place = await createScratch(embedded);
  await put(file, place.dataDir);
  return resortFor(t, undefined, { place, start: START + hoursLater * HOUR });
}

const exportAll = (desk) => desk.post('/staff/postings', { clientId: randomUUID() });

test('charges that may be posted wait for the desk, and no export’s number comes twice', async (t) => {
  const before = await resortFor(t, undefined, embedded);
  for (const who of ['anna', 'ren']) await placeOrder(await before.as(who));
  const file = await backupOf(t, before);
  const numbers = [(await exportAll(await before.as('front')).expect(201)).body.number];

  for (const hoursLater of [1, 2]) {
    const after = await restored(t, file, { hoursLater });
    const desk = await after.as('front');
    const settle = (stay, isPosted) => desk.post(`/staff/held-charges/${ids[stay]}`, { isPosted });
    await exportAll(desk).expect(409);
    const { stays } = (await desk.get('/staff/held-charges')).body;
    assert.deepEqual(
      stays.map(({ unpostedIdr }) => unpostedIdr),
      [210_000, 210_000],
    );

    await placeOrder(await after.as('anna'));
    const ofStay = { clientId: randomUUID(), reservationId: ids.mullerStay };
    assert.equal((await desk.post('/staff/postings', ofStay)).body.code, 'charges_held');
    const { body: fresh } = await exportAll(desk).expect(201);
    await settle('mullerStay', true).expect(204);
    await settle('mullerStay', false).expect(409);
    await settle('tanakaStay', false).expect(204);
    const { body: released } = await exportAll(desk).expect(201);

    assert.deepEqual([fresh.chargeCount, released.chargeCount], [1, 1]);
    assert.match((await desk.get(`/staff/postings/${released.id}/csv`)).text, /Tanaka/);
    const [, settled] = (await desk.get('/staff/postings')).body.postings;
    const isMarked = async ({ id }) =>
      (await desk.get(`/staff/postings/${id}/csv`)).text.includes('Already posted');
    assert.deepEqual([await isMarked(settled), await isMarked(released)], [true, false]);
    assert.deepEqual((await desk.get('/staff/charges')).body.stays, []);
    numbers.push(fresh.number, released.number);
  }
  assert.equal(new Set(numbers).size, 5);
});

const byHand = (file, dataDir) => copyFile(file, sqliteFile(dataDir));

for (const put of [restore, byHand]) {
  test(`a backup put back (${put.name}) ends every session, and tells admins from when`, async (t) => {
    const before = await resortFor(t, undefined, embedded);
    const [anna, kitchen] = await Promise.all(['anna', 'kitchen'].map(before.as));
    await placeOrder(anna);
    const after = await restored(t, await backupOf(t, before), { put });

    for (const { token } of [anna, kitchen])
      await after.withToken(token).get('/auth/session').expect(401);
    const admin = await after.as('admin');
    const problem = async () =>
      (await admin.get('/staff/health')).body.problems.find(({ code }) => code === 'restored');
    const { missingSince } = await problem();
    assert.ok(at(0, '12:00') <= missingSince && missingSince < at(0, '12:05'), missingSince);

    await admin.post('/staff/health/restore-seen', { missingSince: at(-1, '12:00') }).expect(204);
    assert.ok(await problem());
    await admin.post('/staff/health/restore-seen', { missingSince }).expect(204);
    assert.equal(await problem(), undefined);
  });
}

test('a phone that returns refetches, sends what it had queued, and is asked to check its needs', async (t) => {
  const before = await resortFor(t, undefined, embedded);
  const file = await backupOf(t, before);
  await placeOrder(await before.as('anna'));
  const since = (await (await before.as('anna')).socket()).hello.lastId;
  const queued = orderBody();

  const after = await restored(t, file);
  const anna = await after.as('anna');
  for (let orders = 0; orders <= since; orders += 1) await placeOrder(anna);

  await (await anna.socket(since)).next('resync');
  await anna.post('/orders', queued).expect(201);
  const { notices } = (await anna.get('/notices')).body;
  assert.deepEqual(
    notices.map(({ kind }) => kind),
    ['records_restored'],
  );
});

test('a server whose folder is moved aside acknowledges nothing more', async (t) => {
  const resort = await resortFor(t, undefined, { ...embedded, expectFaults: true });
  const anna = await resort.as('anna');
  const file = await backupOf(t, resort);
  await rename(resort.dataDir, join((await scratchFor(t, embedded)).dataDir, 'aside'));
  await restore(file, resort.dataDir);

  await anna.post('/orders', orderBody()).expect(503);
  await resort.nobody.get('/health').expect(503);
  assert.match(resort.logLines.join(), /moved or replaced: restart the server/);
});

test('a machine’s rollback, once it is told, counts as a restore', async (t) => {
  const resort = await resortFor(t, undefined, { start: Date.now() });
  const desk = await resort.as('front');
  const laundry = { amountIdr: 90_000, description: 'Laundry' };
  await desk.post(`/staff/reservations/${ids.mullerStay}/charges`, laundry).expect(201);
  const socket = await desk.socket();

  assert.equal((await concierge(resort, ['rolled-back'])).code, 0);
  assert.equal(await socket.closed, 4401);
  const { stays } = (await (await resort.as('front')).get('/staff/held-charges')).body;
  assert.equal(stays[0].unpostedIdr, 90_000);
});

test('a backup that is cut short is refused', async (t) => {
  const file = await backupOf(t, await resortFor(t, undefined, embedded));
  const { dataDir } = await scratchFor(t, embedded);
  const { size } = await stat(file);

  for (const missing of [1, 100, 4096]) {
    await truncate(file, size - missing);
    await assert.rejects(restore(file, dataDir), /Could not restore/);
  }
  assert.deepEqual(await readdir(dataDir), []);
});
