import { readFile, writeFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import { Migrator, sql } from 'kysely';

import { openContext } from '../../context.js';
import { upgradeDatabase } from '../../controllers/operations/upgrade.js';
import { appliedMigrations } from '../../models/database/migrate.js';
import { openSqlite, sqliteFile } from '../../models/database/sqlite.js';
import { startServer } from '../../server.js';
import { readSettings } from '../../settings.js';
import { scratchFor } from './scratch.js';

export const readFixture = async (name) =>
  gunzipSync(await readFile(new URL(`../fixtures/${name}.gz`, import.meta.url)));

async function migrateThrough(db, names) {
  const load = async (name) => [name, await import(`../../migrations/${name}.js`)];
  const getMigrations = async () => Object.fromEntries(await Promise.all(names.map(load)));
  const migrator = new Migrator({ db, provider: { getMigrations }, disableTransactions: true });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

/** Gives an empty PostgreSQL database the tables of the fixture's release, and its rows. */
async function copyToPostgres(fixture, db) {
  await migrateThrough(db, await appliedMigrations(fixture));
  const { rows: links } = await sql`
    select t.name, k."table" as parent from sqlite_master t, pragma_foreign_key_list(t.name) k
    where t.type = 'table'`.execute(fixture);
  const tables = await db.introspection.getTables();
  const copied = new Set();

  async function copy(name) {
    if (copied.has(name)) return;
    copied.add(name);
    for (const link of links) if (link.name === name) await copy(link.parent);
    const rows = await fixture.selectFrom(name).selectAll().execute();
    for (const row of rows) await db.insertInto(name).values(row).execute();
  }

  for (const { name, columns } of tables) {
    await copy(name);
    for (const key of columns.filter((column) => column.isAutoIncrementing)) {
      await sql`select setval(pg_get_serial_sequence(quote_ident(${name}), ${key.name}),
        max(${sql.ref(key.name)})) from ${sql.table(name)}`.execute(db);
    }
  }
}

/** Upgrades a released database and serves it with a stopped clock. Resolves with `{url, db}`. */
export async function openFixture(t, name, now) {
  const { dataDir, databaseUrl, beforeRemoving } = await scratchFor(t);
  await writeFile(sqliteFile(dataDir), await readFixture(name));
  const settings = readSettings({ LOG_LEVEL: 'warn', DATABASE_URL: databaseUrl });
  const ctx = await openContext({ dataDir, settings, now: () => now });

  const fixture = databaseUrl && openSqlite(dataDir);
  try {
    if (fixture) await ctx.database.write((db) => copyToPostgres(fixture.reader, db));
    await upgradeDatabase(ctx);
  } catch (error) {
    await ctx.database.close();
    throw error;
  } finally {
    fixture?.close();
  }
  const server = await startServer(ctx, { port: 0, host: '127.0.0.1' });
  beforeRemoving.push(() => server.stop().then(ctx.database.close));
  return { url: server.url, db: ctx.db };
}

export const serveFixture = async (t, name, now) => (await openFixture(t, name, now)).url;
