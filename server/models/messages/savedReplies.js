export const allSavedReplies = (db) =>
  db.selectFrom('savedReplies').selectAll().orderBy('createdAt').execute();

export const deleteSavedReply = (db, id) =>
  db.deleteFrom('savedReplies').where('id', '=', id).execute();
