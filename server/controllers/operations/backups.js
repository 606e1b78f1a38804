import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { resortDate } from '@concierge/rules/resortTime';

import { appliedMigrations, pendingMigrations } from '../../models/database/migrate.js';
import { copySnapshot, readSnapshot } from '../../models/database/snapshot.js';
import { sqliteFile } from '../../models/database/sqlite.js';

const DAILY_BACKUPS_KEPT = 14;
const DAILY_BACKUP = /^daily-[\d-]{10}\.db$/;

export const backupFolder = (dataDir) => join(dataDir, 'backups');

export async function backUp(dataDir, file) {
  if (!existsSync(sqliteFile(dataDir)))
    throw new Error(`There is no resort in the data folder ${dataDir}.`);
  if (existsSync(file)) throw new Error(`${file} already exists. Choose a new name.`);
  await mkdir(dirname(file), { recursive: true });
  await copySnapshot(sqliteFile(dataDir), file);
}

/** Makes today's backup if there is none yet, then drops the oldest. */
export async function backUpDaily({ dataDir, settings, resort, now, log }) {
  const folder = backupFolder(dataDir);
  const file = join(folder, `daily-${resortDate(now(), resort.utcOffset)}.db`);
  if (settings.databaseUrl || existsSync(file)) return;

  await backUp(dataDir, file);
  log.debug({ file }, 'made the daily backup');
  const dailies = (await readdir(folder)).filter((name) => DAILY_BACKUP.test(name)).sort();
  for (const name of dailies.slice(0, -DAILY_BACKUPS_KEPT)) await rm(join(folder, name));
}

export async function restore(file, dataDir) {
  if (existsSync(dataDir) && (await readdir(dataDir)).length > 0) {
    throw new Error(
      `${dataDir} is not empty. Restore into an empty folder, so that nothing is lost.`,
    );
  }
  await readSnapshot(file, async (db) => {
    if ((await appliedMigrations(db)).length === 0) throw new Error('it is not a resort’s backup');
    await pendingMigrations(db);
  }).catch((cause) => {
    throw new Error(`Could not restore ${file}: ${cause.message}`, { cause });
  });
  await mkdir(dataDir, { recursive: true });
  await copySnapshot(file, sqliteFile(dataDir));
}
