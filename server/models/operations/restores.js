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

export const holdUnpostedCharges = (db) =>
  db.updateTable('charges').set({ mayBePosted: true }).where('postingId', 'is', null).execute();

const isHeld = (reservationId) => (eb) =>
  eb.and([
    eb('postingId', 'is', null),
    eb('mayBePosted', '=', true),
    ...(reservationId ? [eb('reservationId', '=', reservationId)] : []),
  ]);

/** Each stay with held charges, or that one. */
export const staysWithHeldCharges = (db, reservationId) =>
  db
    .selectFrom('charges')
    .innerJoin('reservations', 'reservations.id', 'charges.reservationId')
    .innerJoin('villas', 'villas.id', 'reservations.villaId')
    .select(['reservations.id', 'lastName', 'isErased', 'villas.number as villaNumber'])
    .select(({ fn }) => [fn.countAll().as('chargeCount'), fn.sum('amountIdr').as('totalIdr')])
    .where(isHeld(reservationId))
    .groupBy(['reservations.id', 'villas.number'])
    .orderBy('villas.number')
    .execute();

export const releaseHeldCharges = (db, reservationId, postingId) =>
  db
    .updateTable('charges')
    .set({ mayBePosted: false, postingId })
    .where(isHeld(reservationId))
    .execute();
