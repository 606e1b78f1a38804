export const findEmailCode = (db, addressHash) =>
  db.selectFrom('emailCodes').selectAll().where('addressHash', '=', addressHash).executeTakeFirst();

/** An address has one code at a time: saving replaces the last. */
export const saveEmailCode = (db, code) =>
  db
    .insertInto('emailCodes')
    .values(code)
    .onConflict((conflict) => conflict.column('addressHash').doUpdateSet(code))
    .execute();

export const deleteEmailCode = (db, addressHash) =>
  db.deleteFrom('emailCodes').where('addressHash', '=', addressHash).execute();

export const deleteExpiredEmailCodes = (db, now) =>
  db.deleteFrom('emailCodes').where('expiresAt', '<=', now).execute();
