import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';

import { openContext } from '../context.js';
import { isClockFarBehind } from '../controllers/clock.js';
import { describeClockBehind } from '../controllers/operations/clockWatch.js';
import { whenReady } from '../controllers/operations/readiness.js';
import { upgradeDatabase } from '../controllers/operations/upgrade.js';
import { withResort } from '../controllers/resort.js';
import { appliedMigrations } from '../models/database/migrate.js';
import { sqliteFile } from '../models/database/sqlite.js';
import { readSettings } from '../settings.js';

/** A subcommand with the `--data` option. */
export const resortCommand = (program, usage, description) =>
  program
    .command(usage)
    .description(description)
    .requiredOption('--data <dir>', 'the folder that holds the resort’s data');

/** Opens the place where a resort is or will be kept, making its folder if need be. */
export async function openPlace(dataDir, settings = readSettings(process.env)) {
  await mkdir(dataDir, { recursive: true });
  return openContext({ dataDir, settings });
}

/** Whether there is a database to look in, since opening an embedded one would create it. */
export const hasDatabase = (dataDir, settings = readSettings(process.env)) =>
  Boolean(settings.databaseUrl) || existsSync(sqliteFile(dataDir));

/** Opens an existing resort, upgraded to this release. */
export async function openResort(dataDir, settings = readSettings(process.env)) {
  const missing = (place) =>
    new Error(
      `There is no resort in ${place}. Check the name, or create one with “concierge init --data ${dataDir}”.`,
    );
  if (!hasDatabase(dataDir, settings)) throw missing(`the data folder ${dataDir}`);

  const ctx = await openContext({ dataDir, settings });
  if ((await appliedMigrations(ctx.db)).length === 0)
    throw missing(settings.databaseUrl ? 'the DATABASE_URL database' : dataDir);
  await upgradeDatabase(ctx);
  return withResort(ctx);
}

/** Runs `work(ctx)` on an existing resort, then closes it. */
export async function onResort(dataDir, work) {
  const ctx = await openResort(dataDir);
  try {
    if (isClockFarBehind(ctx)) throw new Error(describeClockBehind(ctx));
    return await work(await whenReady(ctx));
  } finally {
    await ctx.database.close();
  }
}
