import fs from 'node:fs/promises';
import { join } from 'node:path';

import { DAY, toInstant } from '@concierge/rules/resortTime';

import { backupFormatOf, sizeOf } from '../../models/database/backupFormats.js';

const OWN_BACKUP =
  /^(daily|before-upgrade)-(?<made>(?<date>[\d-]{10}).*)\.(?<extension>db|dump)(?<rest>\.partial.*)?$/;
// A backup that only just fits would leave the resort nowhere to write.
const ROOM_TO_SPARE = 1.25;

export const backupFolder = (dataDir) => join(dataDir, 'backups');

export const backupFolders = ({ dataDir, settings }) =>
  [backupFolder(dataDir), settings.secondBackupDir].filter(Boolean);

export async function freeBytes(folder) {
  const { bavail, bsize } = await fs.statfs(folder);
  return bavail * bsize;
}

async function ownFiles(folder) {
  return (await fs.readdir(folder))
    .map((name) => ({ file: join(folder, name), ...name.match(OWN_BACKUP)?.groups, name }))
    .filter(({ made }) => made)
    .sort((one, other) => (one.made < other.made ? -1 : 1));
}

/**
 * The backups that the server made here, oldest first, as `{file, name, date}`. One that is dated
 * after any time zone's today was made under a wrong clock, and counts as older than the true ones.
 */
export async function backupsIn(ctx, folder) {
  const isMisdated = ({ date }) => date > toInstant(ctx.now() + DAY);
  const { extension } = backupFormatOf(ctx);
  const backups = (await ownFiles(folder)).filter(
    (each) => !each.rest && each.extension === extension,
  );
  return backups.sort((one, other) => isMisdated(other) - isMisdated(one));
}

/** The newest for which `isGood(file)` holds. */
export async function lastBackup(ctx, folder, isGood) {
  for (const backup of (await backupsIn(ctx, folder)).reverse())
    if (await isGood(backup.file)) return backup;
}

/** Each was checked as it was made, but a disk can spoil one later. */
const lastGoodBackup = (ctx, folder) =>
  lastBackup(ctx, folder, (file) =>
    backupFormatOf(ctx)
      .check(file)
      .then(
        () => true,
        (err) => void ctx.log.warn({ err, file }, 'a backup is damaged'),
      ),
  );

export async function removeUnfinished(folder) {
  for (const { file, rest } of await ownFiles(folder)) if (rest) await fs.rm(file);
}

/** Deletes the oldest backups until `bytes` fit, or none if that could not be enough or leave a good one. */
export async function makeRoom(ctx, folder, bytes) {
  let free = await freeBytes(folder);
  if (free >= bytes * ROOM_TO_SPARE) return;

  const lastGood = await lastGoodBackup(ctx, folder);
  const spare = (await backupsIn(ctx, folder)).filter(
    ({ file }) => lastGood && file !== lastGood.file,
  );
  const sizes = await Promise.all(spare.map(({ file }) => sizeOf(file)));
  if (sizes.reduce((sum, size) => sum + size, free) < bytes)
    throw Object.assign(new Error(`${folder} has no room for a backup.`), { code: 'ENOSPC' });

  for (const [place, { file }] of spare.entries()) {
    if (free >= bytes * ROOM_TO_SPARE) return;
    await fs.rm(file);
    free += sizes[place];
    ctx.log.warn({ file }, 'deleted an old backup to make room');
  }
}
