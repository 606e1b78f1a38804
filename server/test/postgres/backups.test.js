import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdir, stat, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { backupFolder } from '../../controllers/operations/backupFolders.js';
import { checkDump, connectionOf } from '../../models/database/dump.js';
import { doChores } from '../support/chores.js';
import { placeOrder } from '../support/orders.js';
import { day } from '../support/sampleResort.js';
import { createScratch } from '../support/scratch.js';
import { resortFor } from '../support/startResort.js';

const problemsOf = async (admin) =>
  (await admin.get('/staff/health')).body.problems.map(({ code }) => code);

test('PostgreSQL gets a daily dump, which restores whole', async (t) => {
  const resort = await resortFor(t);
  const order = await placeOrder(await resort.as('anna'));
  await doChores(resort);
  assert.deepEqual(await problemsOf(await resort.as('admin')), []);

  const dump = join(backupFolder(resort.dataDir), `daily-${day(0)}.dump`);
  const place = await createScratch();
  await promisify(execFile)('pg_restore', ['--dbname', place.databaseUrl, dump]);
  const restored = await resortFor(t, undefined, { place });
  await (await restored.as('anna')).get(`/orders/${order.id}`).expect(200);

  await truncate(dump, (await stat(dump)).size - 100);
  await assert.rejects(checkDump(dump));
});

test('without pg_dump, the log says what to install and admins are warned', async (t) => {
  const resort = await resortFor(t, undefined, { expectFaults: true });
  const { PATH } = process.env;
  process.env.PATH = resort.dataDir;
  await doChores(resort).finally(() => (process.env.PATH = PATH));

  assert.match(resort.logLines.join(), /pg_dump is not installed/);
  assert.deepEqual(await readdir(backupFolder(resort.dataDir)), []);
  assert.deepEqual(await problemsOf(await resort.as('admin')), ['no_recent_backup']);
});

test('pg_dump signs in as the server does, with no password among its arguments', () => {
  for (const [url, PGUSER, PGPASSWORD, dbname = 'postgres://db/resort'] of [
    ['postgres://ops:p%40s%2Fs@db/resort', 'ops', 'p@s/s'],
    ['postgres://ops:100%sure@db/resort', 'ops', '100%sure'],
    ['postgres://ops@cloud:p@ss@db/resort', 'ops@cloud', 'p@ss'],
    ['postgres://ops@db/resort?password=pw&port=1', 'ops', 'pw', 'postgres://db/resort?port=1'],
    ['postgres://ops:pw@db/r?sslmode=no-verify', 'ops', 'pw', 'postgres://db/r?sslmode=require'],
    ['postgres://ops:pw@db/r?uselibpqcompat=true&port=1', 'ops', 'pw', 'postgres://db/r?port=1'],
  ])
    assert.deepEqual(connectionOf(url), { dbname, env: { PGUSER, PGPASSWORD } });
});
