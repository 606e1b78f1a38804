import { rm } from 'node:fs/promises';

import { toInstant } from '@concierge/rules/resortTime';

import { migrate, pendingMigrations } from '../../models/database/migrate.js';
import { backupFolder } from './backupFolders.js';
import { backUpInto } from './backups.js';

function backUpFirst(ctx) {
  const name = `before-upgrade-${toInstant(ctx.now()).replaceAll(':', '-')}`;
  return backUpInto(ctx, backupFolder(ctx.dataDir), name).catch((err) => {
    if (!ctx.settings.databaseUrl) throw err;
    // PostgreSQL may be backed up by other means, with no `pg_dump` on this machine.
    ctx.log.warn({ err }, 'upgrading without a backup');
  });
}

/** Brings a database to this release's format, with a backup first. */
export async function upgradeDatabase(ctx) {
  const { database, db, log } = ctx;
  const pending = await pendingMigrations(db);
  if (pending.length === 0) return;

  const backup = await backUpFirst(ctx);
  await database.write(migrate).catch(async (error) => {
    // Nothing has changed, and a copy from every restart would crowd out the daily backups.
    if (backup) await rm(backup, { force: true });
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
