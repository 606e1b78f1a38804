import { setImmediate as nextTurn } from 'node:timers/promises';

import { CompiledQuery } from 'kysely';
import pLimit from 'p-limit';

const SAVE = CompiledQuery.raw('savepoint one_write');
const KEEP = CompiledQuery.raw('release savepoint one_write');
const UNDO = CompiledQuery.raw('rollback to savepoint one_write');

/** Runs one write in a savepoint, and returns how to answer it once the commit is durable. */
async function attempt(db, { work, resolve, reject }) {
  await db.executeQuery(SAVE);
  let answer;
  try {
    const result = await work(db);
    answer = () => resolve(result);
  } catch (error) {
    // A full disk or a lost connection takes the whole transaction with it.
    await db.executeQuery(UNDO).catch(() => Promise.reject(error));
    answer = () => reject(error);
  }
  await db.executeQuery(KEEP);
  return answer;
}

/** Writes that arrive together run one after another, and share one sync to disk. */
export function shareCommits(inTransaction) {
  let waiting = [];
  const inTurn = pLimit(1);

  async function commitWaiting() {
    await nextTurn();
    const batch = waiting;
    waiting = [];
    try {
      const answers = [];
      await inTransaction(async (db) => {
        for (const write of batch) answers.push(await attempt(db, write));
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
  }

  return {
    write: (work) =>
      new Promise((resolve, reject) => {
        if (waiting.push({ work, resolve, reject }) === 1) inTurn(commitWaiting);
      }),
    settled: () => inTurn(() => {}),
  };
}
