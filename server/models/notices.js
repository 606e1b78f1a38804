/** Newest first. */
export const findUnseenNotices = (db, guestId) =>
  db
    .selectFrom('notices')
    .select(['id', 'kind', 'details', 'createdAt'])
    .where('guestId', '=', guestId)
    .where('seenAt', 'is', null)
    .orderBy('position', 'desc')
    .execute();

const unseenOf = (query, guestId) =>
  query.where('guestId', '=', guestId).where('seenAt', 'is', null);

export const findUnseenOnTopic = (db, guestId, topic) =>
  unseenOf(db.selectFrom('notices'), guestId)
    .select(['id', 'mailedAt'])
    .where('topic', '=', topic)
    .executeTakeFirst();

/** Those with a notice of this span that is neither seen nor mailed, each with their stay's end. */
export const guestsToRemind = (db, { from, until }) =>
  db
    .selectFrom('guests')
    .innerJoin('reservations', 'reservations.id', 'reservationId')
    .selectAll('guests')
    .select(['checkOut', 'checkedOutAt'])
    .where('mailMuted', '=', false)
    .where('status', '<>', 'cancelled')
    .where(
      'guests.id',
      'in',
      db
        .selectFrom('notices')
        .select('guestId')
        .where('seenAt', 'is', null)
        .where('mailedAt', 'is', null)
        .where('createdAt', '>=', from)
        .where('createdAt', '<=', until),
    )
    .execute();

/** Returns the ids of the guest's unseen notices that had not been mailed. */
export async function markMailed(db, guestId, mailedAt) {
  const marked = await unseenOf(db.updateTable('notices').set({ mailedAt }), guestId)
    .where('mailedAt', 'is', null)
    .returning('id')
    .execute();
  return marked.map(({ id }) => id);
}

export const unmarkMailed = (db, ids) =>
  db.updateTable('notices').set({ mailedAt: null }).where('id', 'in', ids).execute();

export const findAnnouncement = (db, now) =>
  db.selectFrom('announcements').selectAll().where('endsAt', '>', now).executeTakeFirst();

export const deleteAnnouncements = (db) => db.deleteFrom('announcements').execute();
