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

export const deleteAttemptsStarting = (db, prefix) =>
  db.deleteFrom('attempts').where('key', 'like', `${prefix}%`).execute();

export async function deleteExpiredCodesAndAttempts(db, now) {
  for (const table of ['emailCodes', 'attempts'])
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
}
