import { shareCommits } from './shareCommits.js';

/**
 * - `reader`: a Kysely that sees only what is committed.
 * - `write(work)`: runs `work(db)` alone and atomically; resolves once it is durable.
 * - `signals`: emits `commit` after any process's write, and `broadcast` for `broadcast(message)`.
 */
export async function openDatabase({ dataDir, url, log }) {
  const engine = url
    ? await (await import('./postgres.js')).openPostgres(url, log)
    : (await import('./sqlite.js')).openSqlite(dataDir);
  const { write, settled } = shareCommits(engine.inTransaction);
  return { ...engine, write, close: () => settled().then(engine.close) };
}
