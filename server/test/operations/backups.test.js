import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs, { readdir, readFile, writeFile } from 'node:fs/promises';
import path, { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { DAY } from '@concierge/rules/resortTime';
import { FileMigrationProvider, Kysely, Migrator, SqliteDialect } from 'kysely';

import { backUpDaily } from '../../controllers/operations/backups.js';
import { withResort } from '../../controllers/resort.js';
import { connectSqlite } from '../../models/database/sqliteDriver.js';
import { createClient } from '../support/clients.js';
import { concierge, initFrom, spawnServer } from '../support/commands.js';
import { day, sampleResort } from '../support/sampleResort.js';
import { scratchFor } from '../support/scratch.js';
import { resortFor } from '../support/startResort.js';

const embedded = { embedded: true };

function inFile(file, work) {
  const database = connectSqlite(file);
  try {
    return work(database);
  } finally {
    database.close();
  }
}

test('a backup made during writes restores whole', async (t) => {
  const resort = await resortFor(t, undefined, { ...embedded, start: Date.now() });
  const kitchen = await resort.as('kitchen');
  const addPair = (db) =>
    db
      .insertInto('villas')
      .values([randomUUID(), randomUUID()].map((id) => ({ id, number: id })))
      .execute();
  const file = join(resort.dataDir, 'copy.db');

  let backup;
  concierge(resort, ['backup', file]).then((result) => (backup = result));
  while (!backup) await resort.ctx.database.write(addPair);
  assert.equal(backup.code, 0, backup.output);

  const place = await scratchFor(t, embedded);
  assert.equal((await concierge(place, ['restore', file])).code, 0);
  const villas = inFile(join(place.dataDir, 'resort.db'), (db) =>
    db.prepare('select count(*) from villas').pluck().get(),
  );
  assert.ok(villas > 4 && villas % 2 === 0, `${villas} villas`);

  const server = await spawnServer(place);
  const { status } = await createClient(server.url, kitchen.token).get('/staff/tickets');
  await server.stop();
  assert.equal(status, 401);
});

test('backup and restore overwrite nothing, and restore takes only a resort’s backup', async (t) => {
  const place = await scratchFor(t, embedded);
  const empty = await scratchFor(t, embedded);
  await initFrom(place, sampleResort());
  const live = join(place.dataDir, 'resort.db');
  const junk = join(place.dataDir, 'junk.db');
  await writeFile(junk, 'not a database at all');

  assert.match((await concierge(place, ['backup', live])).output, /already exists/);
  assert.match((await concierge(place, ['restore', live])).output, /is not empty/);
  assert.match(
    (await concierge(empty, ['restore', junk])).output,
    /Could not restore .*not a database/,
  );
  assert.deepEqual(await readdir(empty.dataDir), []);
  const env = { DATABASE_URL: 'postgres://127.0.0.1/resort' };
  assert.match((await concierge(place, ['backup', 'x.db'], { env })).output, /pg_dump/);
});

test('one backup is made each day, and the last fourteen are kept', async (t) => {
  const resort = await resortFor(t, undefined, embedded);
  for (let halfDays = 0; halfDays < 31; halfDays += 1) {
    await backUpDaily(await withResort(resort.ctx));
    resort.clock.advance(DAY / 2);
  }
  const expected = Array.from({ length: 14 }, (_, days) => `daily-${day(days + 2)}.db`);
  assert.deepEqual(await readdir(join(resort.dataDir, 'backups')), expected);
});

test('a database from a newer release is refused untouched', async (t) => {
  const place = await scratchFor(t, embedded);
  await initFrom(place, sampleResort());
  const file = join(place.dataDir, 'resort.db');
  inFile(file, (db) =>
    db.exec("insert into kysely_migration values ('99-from-the-future', '2030-01-01')"),
  );
  const before = await readFile(file);

  const { code, output } = await concierge(place, ['serve', '--port', '0']);
  assert.equal(code, 1);
  assert.match(output, /newer release/);
  assert.deepEqual(await readFile(file), before);
  assert.match(
    (await concierge(await scratchFor(t, embedded), ['restore', file])).output,
    /newer release/,
  );
});

async function olderResort(t) {
  const place = await scratchFor(t, embedded);
  const file = join(place.dataDir, 'resort.db');
  const db = new Kysely({ dialect: new SqliteDialect({ database: connectSqlite(file) }) });
  const migrationFolder = fileURLToPath(new URL('../../migrations', import.meta.url));
  await new Migrator({
    db,
    provider: new FileMigrationProvider({ fs, path, migrationFolder }),
  }).migrateTo('02-catalogue');
  await db
    .insertInto('resort')
    .values({ id: 1, name: 'Old Resort', utcOffset: '+08:00' })
    .execute();
  await db.destroy();
  return { place, file };
}

test('an upgrade that fails leaves no backup, so restarts cannot crowd out the daily ones', async (t) => {
  const { place, file } = await olderResort(t);
  inFile(file, (db) => db.exec('create table bookings (id text)'));

  const { code, output } = await concierge(place, ['serve', '--port', '0']);
  assert.equal(code, 1);
  assert.match(output, /already exists/);
  assert.deepEqual(await readdir(join(place.dataDir, 'backups')), []);
});

test('an older database is backed up, then upgraded', async (t) => {
  const { place, file } = await olderResort(t);
  const server = await spawnServer(place);
  assert.match(server.output(), /Old Resort is open/);
  await server.stop();

  const hasOrders = (copy) =>
    inFile(copy, (database) => database.pragma('table_info(orders)').length > 0);
  const backups = join(place.dataDir, 'backups');
  const before = (await readdir(backups)).find((name) => name.startsWith('before-upgrade'));
  assert.equal(hasOrders(join(backups, before)), false);
  assert.equal(hasOrders(file), true);
});
