import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdir, stat, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { backupFolder } from '../../controllers/operations/backupFolders.js';
import { checkDump } from '../../models/database/dump.js';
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
