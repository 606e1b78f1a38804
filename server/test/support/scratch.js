import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

/** Set to run the suite on PostgreSQL: each resort then gets a database of its own there. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty place for one resort: `{dataDir, databaseUrl, remove}`. */
export async function createScratch({ embedded = !postgresUrl } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'concierge-'));
  const removeFolder = () => rm(dataDir, { recursive: true, force: true });
  if (embedded) return { dataDir, remove: removeFolder };

  const name = `resort_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    dataDir,
    databaseUrl: new URL(name, postgresUrl).href,
    remove: () => Promise.all([removeFolder(), administer(`drop database ${name} with (force)`)]),
  };
}

/** As `createScratch`, removed when the test `t` ends. */
export async function scratchFor(t, options) {
  const scratch = await createScratch(options);
  t.after(scratch.remove);
  return scratch;
}
