export const POSTINGS_PER_PAGE = 30;

const STAY_COLUMNS = [
  'villas.number as villaNumber',
  'lastName',
  'reservations.isErased',
  'reference',
  'status',
  'checkOut',
  'checkedOutAt',
];

const selectCharges = (db) =>
  db
    .selectFrom('charges')
    .innerJoin('reservations', 'reservations.id', 'charges.reservationId')
    .innerJoin('villas', 'villas.id', 'reservations.villaId')
    .leftJoin('postings', 'postings.id', 'charges.postingId')
    .leftJoin('staff', 'staff.id', 'charges.staffId')
    .select(['charges.id', 'reservationId', 'orderNumber', 'kind', 'description', 'amountIdr'])
    .select(['bookingId', 'reversesId', 'reason', 'rates', 'staff.name as staffName'])
    .select(['charges.createdAt', 'postings.number as postingNumber', ...STAY_COLUMNS])
    .orderBy('charges.sequence');

export const chargesWithPostings = (db, reservationId) =>
  selectCharges(db).where('reservationId', '=', reservationId).execute();

/** A held charge is one that may have been posted after the backup that the resort was restored from. */
const isUnposted =
  ({ reservationId, chargeIds, isHeld = false }) =>
  (eb) =>
    eb.and([
      eb('postingId', 'is', null),
      eb('mayBePosted', '=', isHeld),
      ...(reservationId ? [eb('reservationId', '=', reservationId)] : []),
      ...(chargeIds ? [eb('charges.id', 'in', chargeIds)] : []),
    ]);

/** Each stay with unposted charges, or that one: how many, how much, and when the last was made. */
export const unpostedStays = (db, which = {}) =>
  db
    .selectFrom((eb) =>
      eb
        .selectFrom('charges')
        .select(({ fn }) => [
          'reservationId',
          fn.countAll().as('unpostedCount'),
          fn.sum('amountIdr').as('unpostedIdr'),
          fn.max('createdAt').as('lastChargedAt'),
        ])
        .where(isUnposted(which))
        .groupBy('reservationId')
        .as('unposted'),
    )
    .innerJoin('reservations', 'reservations.id', 'unposted.reservationId')
    .innerJoin('villas', 'villas.id', 'reservations.villaId')
    .select(['reservations.id', 'unpostedCount', 'unpostedIdr', 'lastChargedAt', ...STAY_COLUMNS])
    .orderBy('lastChargedAt')
    .execute();

export const heldCharges = (db, reservationId) =>
  selectCharges(db)
    .where(isUnposted({ reservationId, isHeld: true }))
    .execute();

export const markPosted = (db, postingId, which) =>
  db
    .updateTable('charges')
    .set({ postingId, mayBePosted: false })
    .where(isUnposted(which))
    .execute();

export const holdUnpostedCharges = (db) =>
  db.updateTable('charges').set({ mayBePosted: true }).where(isUnposted({})).execute();

export const releaseHeldCharges = (db, which) =>
  db.updateTable('charges').set({ mayBePosted: false }).where(isUnposted(which)).execute();

export const chargesOfPosting = (db, postingId) =>
  selectCharges(db).where('postingId', '=', postingId).execute();

/** The rows of a posting's file, as they were when it was made. */
export const linesOfPosting = (db, postingId) =>
  db
    .selectFrom('charges')
    .innerJoin('postingLines', 'chargeId', 'charges.id')
    .selectAll('postingLines')
    .select(['orderNumber', 'kind'])
    .where('postingId', '=', postingId)
    .orderBy('sequence')
    .orderBy('position')
    .execute();

/** By charge, the rates at which it was exported: null if it went unsplit. */
export async function exportedRatesOfStay(db, reservationId) {
  const lines = await db
    .selectFrom('charges')
    .innerJoin('postingLines', 'chargeId', 'charges.id')
    .select(['chargeId', 'postingLines.rates'])
    .where('reservationId', '=', reservationId)
    .execute();
  return new Map(lines.map(({ chargeId, rates }) => [chargeId, rates]));
}

export const findChargedStay = (db, id) =>
  db
    .selectFrom('reservations')
    .innerJoin('villas', 'villas.id', 'reservations.villaId')
    .select(['reservations.id', 'checkIn', ...STAY_COLUMNS])
    .select((eb) =>
      eb
        .selectFrom('guests')
        .select('language')
        .where('reservationId', '=', id)
        .where('language', 'is not', null)
        .orderBy('position')
        .limit(1)
        .as('language'),
    )
    .where('reservations.id', '=', id)
    .executeTakeFirst();

const selectPostings = (db) =>
  db
    .selectFrom('postings')
    .innerJoin('staff', 'staff.id', 'postings.staffId')
    .select(['postings.id', 'number', 'chargeCount', 'totalIdr', 'createdAt'])
    .select('staff.name as staffName');

export const findPosting = (db, id) =>
  selectPostings(db).where('postings.id', '=', id).executeTakeFirst();

/** Newest first. The row past the page shows that there is another. */
export const postingsBefore = (db, number) =>
  selectPostings(db)
    .$if(Boolean(number), (query) => query.where('number', '<', number))
    .orderBy('number', 'desc')
    .limit(POSTINGS_PER_PAGE + 1)
    .execute();
