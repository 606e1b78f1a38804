import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';

import { tooManyAttempts } from '../refusal.js';

const WRITES_PER_MINUTE = 300;

/** Returns `countWrite(sessionId)`, which refuses past the limit. Servers on one PostgreSQL share the count. */
export async function createWriteLimit({ database }) {
  const options = { points: WRITES_PER_MINUTE, duration: 60 };
  const limiter = database.pool
    ? await database.write(() => sharedLimiter({ ...options, storeClient: database.pool }))
    : new RateLimiterMemory(options);

  return (sessionId) =>
    limiter.consume(sessionId).catch((outcome) => {
      throw outcome instanceof Error ? outcome : tooManyAttempts(outcome.msBeforeNext);
    });
}

// Made under the write lock, or two servers starting together would both create its table.
const sharedLimiter = (options) =>
  new Promise((resolve, reject) => {
    const limiter = new RateLimiterPostgres(
      { ...options, storeType: 'pool', tableName: 'write_counts' },
      (error) => (error ? reject(error) : resolve(limiter)),
    );
  });
