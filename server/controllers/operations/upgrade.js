import { join } from 'node:path';

import { toInstant } from '@concierge/rules/resortTime';

import { migrate, pendingMigrations } from '../../models/database/migrate.js';
import { backUp, backupFolder } from './backups.js';

/** Brings a database to this release's format, with a backup of the embedded one first. */
export async function upgradeDatabase({ database, db, dataDir, settings, now, log }) {
  const pending = await pendingMigrations(db);
  if (pending.length === 0) return;

  if (!settings.databaseUrl) {
    const stamp = toInstant(now()).replaceAll(':', '-');
    await backUp(dataDir, join(backupFolder(dataDir), `before-upgrade-${stamp}.db`));
  }
  await database.write(migrate);
  log.info({ migrations: pending }, 'upgraded the database');
}
