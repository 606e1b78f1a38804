import { LIVE_STATUSES } from '@concierge/rules/guests/stay';

export async function newestEventTime(db) {
  const newest = db.selectFrom('events').select('createdAt').orderBy('id', 'desc').limit(1);
  return (await newest.executeTakeFirst())?.createdAt;
}

export async function forgetSignInsAndEvents(db) {
  for (const table of ['sessions', 'emailCodes', 'events']) await db.deleteFrom(table).execute();
  await db
    .updateTable('guests')
    .set({ pushToken: null })
    .where('pushToken', 'is not', null)
    .execute();
}

export const guestsStayingOn = (db, date) =>
  db
    .selectFrom('guests')
    .innerJoin('reservations', 'reservations.id', 'guests.reservationId')
    .selectAll('guests')
    .where('status', 'in', LIVE_STATUSES)
    .where('checkIn', '<=', date)
    .where('checkOut', '>=', date)
    .execute();
