import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

/** Set to run the suite on PostgreSQL: each resort then gets a database of its own there. */
const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty place for one resort. `remove()` first awaits whatever was put in `beforeRemoving`. */
export async function createScratch({ embedded = !postgresUrl } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'concierge-'));
  const database = embedded ? undefined : `resort_${randomUUID().replaceAll('-', '')}`;
  if (database) await administer(`create database ${database}`);

  const beforeRemoving = [];
  async function remove() {
    await Promise.all(beforeRemoving.map((finish) => finish()));
    // A killed server's `pg_dump` may still be writing there.
    await rm(dataDir, { recursive: true, force: true, maxRetries: 3 });
    if (database) await administer(`drop database ${database} with (force)`);
  }
  return {
    dataDir,
    databaseUrl: database && new URL(database, postgresUrl).href,
    beforeRemoving,
    remove,
  };
}

/** As `createScratch`, removed when the test `t` ends. */
export async function scratchFor(t, options) {
  const scratch = await createScratch(options);
  t.after(scratch.remove);
  return scratch;
}
