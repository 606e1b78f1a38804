import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { resortDate } from '@concierge/rules/resortTime';

import { backupFormatOf } from '../../models/database/backupFormats.js';
import { appliedMigrations, pendingMigrations } from '../../models/database/migrate.js';
import { copySnapshot, readSnapshot } from '../../models/database/snapshot.js';
import { sqliteFile } from '../../models/database/sqlite.js';
import { backupFolder, backupsIn, makeRoom, removeUnfinished } from './backupFolders.js';

const DAILY_BACKUPS_KEPT = 14;

export async function backUp(dataDir, file) {
  if (!existsSync(sqliteFile(dataDir)))
    throw new Error(`There is no resort in the data folder ${dataDir}.`);
  if (existsSync(file)) throw new Error(`${file} already exists. Choose a new name.`);
  await mkdir(dirname(file), { recursive: true });
  await copySnapshot(sqliteFile(dataDir), file);
}

/** One of the server's own backups, for which older ones make room. Resolves with its path. */
export async function backUpInto(ctx, folder, name) {
  // A second folder that is missing is most likely a disk that is not mounted.
  if (folder === backupFolder(ctx.dataDir)) await mkdir(folder, { recursive: true });
  await removeUnfinished(folder);
  const format = backupFormatOf(ctx);
  const file = join(folder, `${name}.${format.extension}`);
  // Not `existsSync`, which on a hung disk would stop the server.
  if ((await backupsIn(ctx, folder)).some((backup) => backup.file === file)) return file;
  await makeRoom(ctx, folder, await format.mostBytes());
  await format.make(file);
  ctx.log.debug({ file }, 'made a backup');
  return file;
}

/** Makes today's backup if the folder has none yet, then drops the oldest. */
export async function backUpDaily(ctx, folder = backupFolder(ctx.dataDir)) {
  await backUpInto(ctx, folder, `daily-${resortDate(ctx.now(), ctx.resort.utcOffset)}`);
  const dailies = (await backupsIn(ctx, folder)).filter(({ name }) => name.startsWith('daily'));
  for (const { file } of dailies.slice(0, -DAILY_BACKUPS_KEPT)) await rm(file);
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
