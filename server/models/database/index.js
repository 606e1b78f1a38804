import { shareCommits } from './shareCommits.js';

/**
 * - `reader`: a Kysely that sees only what is committed.
 * - `write(work)`: runs `work(db)` alone and atomically; resolves once it is durable.
 * - `signals`: emits `commit` after any process's write, and `broadcast` for `broadcast(message)`.
 * - `copyId()`: differs in a database that was restored from this one. `isBeingRestored()`: not whole yet.
 * - `skipNumbers(db, {table, key, to})`: a numbered table's next row comes after `to`.
 * - `scrub()`: what has been deleted leaves the live files, as soon as no reader needs it.
 * - `makeShrinkable()`: from then on, the space that deleting frees returns to the disk.
 */
export async function openDatabase({ dataDir, url, log }) {
  const engine = url
    ? await (await import('./postgres.js')).openPostgres(url, log)
    : (await import('./sqlite.js')).openSqlite(dataDir, log);
  const { write, settled } = shareCommits(engine.inTransaction);
  return { ...engine, write, close: () => settled().then(engine.close) };
}
