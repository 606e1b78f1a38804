import fs from 'node:fs/promises';

import { Migrator } from 'kysely';

const FOLDER = new URL('../../migrations/', import.meta.url);

async function getMigrations() {
  const files = (await fs.readdir(FOLDER)).filter((file) => /^\d+-.*\.js$/.test(file));
  const load = async (file) => [file.replace(/\.js$/, ''), await import(new URL(file, FOLDER))];
  return Object.fromEntries(await Promise.all(files.map(load)));
}

export async function appliedMigrations(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  const rows = await db.selectFrom('kysely_migration').select('name').execute();
  return rows.map(({ name }) => name);
}

/** The migrations still to run. Refuses a database that a newer release has migrated. */
export async function pendingMigrations(db) {
  const known = Object.keys(await getMigrations());
  const applied = await appliedMigrations(db);
  if (applied.some((name) => !known.includes(name))) {
    throw new Error('This database was made by a newer release. Upgrade the server to open it.');
  }
  return known.filter((name) => !applied.includes(name));
}

/** Call it inside a write, so that a power cut leaves all of an upgrade or none. */
export async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations }, disableTransactions: true });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
