import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { test } from 'node:test';

import { DAY, toInstant } from '@concierge/rules/resortTime';

import { explainFailure } from '../../cli/fullDisk.js';
import { backupFolder } from '../../controllers/operations/backupFolders.js';
import { backUpDaily } from '../../controllers/operations/backups.js';
import { createHealthWatch } from '../../controllers/operations/health.js';
import { prune } from '../../controllers/operations/prune.js';
import { letSpaceReturn } from '../../controllers/operations/upgrade.js';
import { PHOTO_ALLOWANCE_BYTES } from '../../controllers/photos/photos.js';
import { withResort } from '../../controllers/resort.js';
import { embeddedBytes } from '../../models/database/backupFormats.js';
import { sqliteFile } from '../../models/database/sqlite.js';
import { connectSqlite } from '../../models/database/sqliteDriver.js';
import { insertRows } from '../../models/rows.js';
import { doChores } from '../support/chores.js';
import { startMailServer } from '../support/mailServer.js';
import { picture, postPhoto, uploadSample } from '../support/pictures.js';
import { day, ids } from '../support/sampleResort.js';
import { scratchFor } from '../support/scratch.js';
import { resortFor } from '../support/startResort.js';

const embedded = { embedded: true, expectFaults: true };

const leaveFree = (t, bytes) =>
  t.mock.method(fs, 'statfs', async () => ({ bavail: bytes, bsize: 1 }));

const daily = (days) => `daily-${day(days)}.db`;

const problemsOf = async (admin) => (await admin.get('/staff/health').expect(200)).body.problems;

async function withThreeBackups(t) {
  const resort = await resortFor(t, undefined, embedded);
  const backUp = async () => backUpDaily(await withResort(resort.ctx));
  for (let days = 0; days < 3; days += 1) {
    await backUp();
    resort.clock.advance(DAY);
  }
  resort.ctx.database.scrub();
  const folder = backupFolder(resort.dataDir);
  return { backUp, folder, bytes: await embeddedBytes(resort.dataDir) };
}

test('the oldest backups make room, and what a killed one left is removed', async (t) => {
  const { backUp, folder, bytes } = await withThreeBackups(t);
  for (const name of [`${daily(1)}.partial`, `${daily(1)}.partial-journal`, 'my-own.db'])
    await fs.writeFile(join(folder, name), 'x');
  leaveFree(t, bytes / 2);
  await backUp();
  assert.deepEqual(await fs.readdir(folder), [daily(1), daily(2), daily(3), 'my-own.db']);
});

/** Overwrites the start of a table, and leaves the file its length. */
async function spoil(file) {
  const database = connectSqlite(file, { readonly: true });
  const page = database
    .prepare("select rootpage from sqlite_schema where name = 'spots'")
    .pluck()
    .get();
  const position = (page - 1) * database.pragma('page_size', { simple: true });
  database.close();
  const handle = await fs.open(file, 'r+');
  await handle.write(Buffer.alloc(64, 0xff), { position }).finally(() => handle.close());
}

for (const [state, harm] of [
  ['cut short', (file) => fs.truncate(file, 5000)],
  ['damaged', spoil],
]) {
  test(`the last good backup never makes room, even when a later one is ${state}`, async (t) => {
    const { backUp, folder, bytes } = await withThreeBackups(t);
    await harm(join(folder, daily(2)));
    leaveFree(t, bytes / 10);
    await backUp();
    assert.deepEqual(await fs.readdir(folder), [daily(1), daily(3)]);
  });
}

test('a copy of a damaged database never counts as a backup', async (t) => {
  const { backUp, folder } = await withThreeBackups(t);
  await spoil(sqliteFile(dirname(folder)));
  await assert.rejects(backUp(), /damaged|malformed/);
  assert.deepEqual(await fs.readdir(folder), [0, 1, 2].map(daily));
});

test('no backup is deleted when that could not make enough room', async (t) => {
  const { backUp, folder } = await withThreeBackups(t);
  await fs.rm(join(folder, daily(1)));
  await fs.truncate(join(folder, daily(0)), 5000);
  leaveFree(t, 0);
  await assert.rejects(backUp(), /no room/);
  assert.deepEqual(await fs.readdir(folder), [daily(0), daily(2)]);
});

test('backups dated by a clock that ran ahead go before the true ones', async (t) => {
  const { backUp, folder, bytes } = await withThreeBackups(t);
  for (let days = 365; days < 365 + 14; days += 1)
    await fs.copyFile(join(folder, daily(0)), join(folder, daily(days)));
  await backUp();
  assert.deepEqual((await fs.readdir(folder)).slice(0, 5), [0, 1, 2, 3, 369].map(daily));

  await fs.rm(join(folder, daily(3)));
  leaveFree(t, -bytes * 10.5);
  await backUp();
  assert.deepEqual(await fs.readdir(folder), [2, 3].map(daily));
});

test('a backup dated ahead does not hide that there is no recent one', async (t) => {
  const resort = await resortFor(t, undefined, embedded);
  const folder = backupFolder(resort.dataDir);
  leaveFree(t, 1e12);
  await backUpDaily(await withResort(resort.ctx));
  await fs.copyFile(join(folder, daily(0)), join(folder, daily(20)));
  resort.clock.advance(2 * DAY);
  assert.deepEqual(await problemsOf(await resort.as('admin')), [
    { code: 'no_recent_backup', folder },
  ]);
});

test('a second folder gets its own backups, and admins hear of a missing one or a small disk', async (t) => {
  const secondBackupDir = join((await scratchFor(t, embedded)).dataDir, 'mounted');
  const resort = await resortFor(t, undefined, { ...embedded, secondBackupDir });
  const ctx = await withResort(resort.ctx);
  const admin = await resort.as('admin');
  leaveFree(t, 1e12);

  await doChores(resort);
  assert.deepEqual(await problemsOf(admin), [
    { code: 'no_recent_backup', folder: secondBackupDir },
  ]);
  await fs.mkdir(secondBackupDir);
  await doChores(resort);
  assert.deepEqual(await fs.readdir(secondBackupDir), [daily(0)]);
  assert.deepEqual(await problemsOf(admin), []);

  const socket = await admin.socket();
  leaveFree(t, 200e6);
  await createHealthWatch()(ctx);
  await socket.next('health.update');
  assert.deepEqual(await problemsOf(admin), [{ code: 'little_disk', freeMb: 200 }]);
});

test('admins hear that mail is failing, until one is sent', async (t) => {
  const gone = await startMailServer();
  await gone.stop();
  const resort = await resortFor(t, undefined, { smtpUrl: gone.url });
  const admin = await resort.as('admin');
  const send = () => resort.ctx.sendMail({ to: 'anna@example.com', subject: 'Hello', text: 'Hi' });
  const isTold = async () => (await problemsOf(admin)).some(({ code }) => code === 'mail_failing');

  await assert.rejects(send());
  assert.equal(await isTold(), true);
  t.after((await startMailServer(Number(new URL(gone.url).port))).stop);
  await send();
  assert.equal(await isTold(), false);
});

test('an I/O error is explained as a full disk only when the disk is full', async (t) => {
  const error = Object.assign(new Error('disk I/O error'), { code: 'SQLITE_IOERR_SHMSIZE' });
  leaveFree(t, 1e12);
  assert.equal(await explainFailure(error, 'data'), 'disk I/O error');
  leaveFree(t, 0);
  assert.match(await explainFailure(error, 'data'), /The disk is full.*Free some space/);
});

const storePhoto = ({ ctx }, uploadedBy, size) =>
  ctx.database.write((db) =>
    insertRows(db, 'photos', [
      {
        id: randomUUID(),
        uploadedBy,
        isPublic: false,
        contentType: 'image/jpeg',
        createdAt: toInstant(ctx.now()),
        bytes: Buffer.alloc(size),
      },
    ]),
  );

test('a party shares one allowance of photos, and others keep theirs', async (t) => {
  const resort = await resortFor(t);
  await storePhoto(resort, ids.jonas, PHOTO_ALLOWANCE_BYTES - 10);
  const photo = await picture(40, 30).jpeg().toBuffer();

  const { body } = await postPhoto(await resort.as('anna'), photo).expect(413);
  assert.equal(body.code, 'photo_limit');
  for (const who of ['ren', 'front']) await uploadSample(await resort.as(who));
});

for (const isOld of [false, true]) {
  test(`pruned photos give their space back, in ${isOld ? 'an older' : 'a new'} file`, async (t) => {
    const resort = await resortFor(t, undefined, embedded);
    if (isOld)
      connectSqlite(sqliteFile(resort.dataDir)).exec('pragma auto_vacuum = NONE; vacuum').close();
    await storePhoto(resort, ids.anna, 10e6);
    letSpaceReturn(resort.ctx);
    assert.ok((await embeddedBytes(resort.dataDir)) > 10e6);

    resort.clock.advance(8 * DAY);
    await prune(await withResort(resort.ctx));
    assert.ok((await embeddedBytes(resort.dataDir)) < 2e6);
  });
}
