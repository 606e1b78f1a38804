export const insertAttempt = (db, attempt) => db.insertInto('attempts').values(attempt).execute();

/** The attempt that fills this key's limit, if it is full. The key is free again when it expires. */
export const findLimitingAttempt = (db, { key, limit }, now) =>
  db
    .selectFrom('attempts')
    .select('expiresAt')
    .where('key', '=', key)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .offset(limit - 1)
    .executeTakeFirst();

export const deleteAttempts = (db, keys) =>
  db.deleteFrom('attempts').where('key', 'in', keys).execute();

export const deleteAttemptsStarting = (db, prefix) =>
  db.deleteFrom('attempts').where('key', 'like', `${prefix}%`).execute();

export const deleteExpiredAttempts = (db, now) =>
  db.deleteFrom('attempts').where('expiresAt', '<=', now).execute();
