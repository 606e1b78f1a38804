/** Newest first. */
export const findUnseenNotices = (db, guestId) =>
  db
    .selectFrom('notices')
    .select(['id', 'kind', 'details', 'createdAt'])
    .where('guestId', '=', guestId)
    .where('seenAt', 'is', null)
    .orderBy('position', 'desc')
    .execute();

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
  const marked = await db
    .updateTable('notices')
    .set({ mailedAt })
    .where((eb) => eb.and({ guestId, seenAt: null, mailedAt: null }))
    .returning('id')
    .execute();
  return marked.map(({ id }) => id);
}

export const findAnnouncement = (db, now) =>
  db.selectFrom('announcements').selectAll().where('endsAt', '>', now).executeTakeFirst();
