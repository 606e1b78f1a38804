import { stat } from 'node:fs/promises';

import { sql } from 'kysely';

import { checkDump, makeDump } from './dump.js';
import { checkSnapshot, copySnapshot, isWholeFile } from './snapshot.js';
import { sqliteFile } from './sqlite.js';

export const sizeOf = async (file) => (await stat(file)).size;

export async function embeddedBytes(dataDir) {
  const file = sqliteFile(dataDir);
  return (await sizeOf(file)) + (await sizeOf(`${file}-wal`).catch(() => 0));
}

const snapshots = (dataDir) => ({
  extension: 'db',
  mostBytes: () => embeddedBytes(dataDir),
  make: (file) => copySnapshot(sqliteFile(dataDir), file),
  check: checkSnapshot,
  looksWhole: isWholeFile,
});

const DATABASE_BYTES = sql`select pg_database_size(current_database()) as bytes`;

const dumps = (db, url) => ({
  extension: 'dump',
  mostBytes: async () => (await DATABASE_BYTES.execute(db)).rows[0].bytes,
  make: (file) => makeDump(url, file),
  check: checkDump,
  looksWhole: async (file) => (await sizeOf(file)) > 0,
});

/**
 * How this resort's engine is backed up. `make(file)` leaves a checked backup or nothing.
 * `check(file)` reads all of one and rejects if it is damaged; `looksWhole(file)` only glances.
 */
export const backupFormatOf = ({ db, dataDir, settings }) =>
  settings.databaseUrl ? dumps(db, settings.databaseUrl) : snapshots(dataDir);
