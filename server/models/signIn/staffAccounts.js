export const findAccount = (db, username) =>
  db.selectFrom('staff').selectAll().where('username', '=', username).executeTakeFirst();
