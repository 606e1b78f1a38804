/** Newest first. */
export const findUnseenNotices = (db, guestId) =>
  db
    .selectFrom('notices')
    .select(['id', 'kind', 'details', 'createdAt'])
    .where('guestId', '=', guestId)
    .where('seenAt', 'is', null)
    .orderBy('position', 'desc')
    .execute();
