import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { toInstant } from '@concierge/rules/resortTime';

import { migrate, pendingMigrations } from '../../models/database/migrate.js';
import { backupFolder } from './backupFolders.js';
import { backUpInto } from './backups.js';

/** Brings a database to this release's format, with a backup of the embedded one first. */
export async function upgradeDatabase(ctx) {
  const { database, db, dataDir, settings, now, log } = ctx;
  const pending = await pendingMigrations(db);
  if (pending.length === 0) return;

  const folder = backupFolder(dataDir);
  const name = `before-upgrade-${toInstant(now()).replaceAll(':', '-')}.db`;
  if (!settings.databaseUrl) await backUpInto(ctx, folder, name);
  await database.write(migrate).catch(async (error) => {
    // Nothing has changed, and a copy from every restart would crowd out the daily backups.
    await rm(join(folder, name), { force: true });
    throw error;
  });
  log.info({ migrations: pending }, 'upgraded the database');
}

/** Earlier releases' files never shrink until they are rewritten once, which takes room. */
export function letSpaceReturn({ database, log }) {
  try {
    database.makeShrinkable();
  } catch (err) {
    log.warn({ err }, 'could not compact the database: the next start tries again');
  }
}
