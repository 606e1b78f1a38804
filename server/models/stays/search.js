import { groupBy, keyBy } from '@concierge/rules/groupBy';
import { searchTermsOf } from '@concierge/rules/stays/search';

import { batchesOf } from '../batches.js';
import { findGuestsOfStays } from '../guests/guests.js';
import { selectStaysBefore } from '../guests/stays.js';
import { findRowsAmong, insertRows } from '../rows.js';

const COMMON = 2000;
const LAST_CHARACTER = '\u{10FFFF}';

/** Files these stays under their names and codes as they now are. Call it after changing any. */
export async function indexStays(db, stayIds) {
  for await (const ids of batchesOf(stayIds)) {
    await db.deleteFrom('stayTerms').where('reservationId', 'in', ids).execute();
    const parties = groupBy(await findGuestsOfStays(db, ids), 'reservationId');
    const rows = (await findRowsAmong(db, 'reservations', 'id', ids)).flatMap((stay) =>
      searchTermsOf(stay, parties.get(stay.id)).map((term) => ({ term, reservationId: stay.id })),
    );
    await insertRows(db, 'stayTerms', rows);
  }
}

const termsStarting = (db, start) =>
  db
    .selectFrom('stayTerms')
    .select('reservationId')
    .where('term', '>=', start)
    .where('term', '<', start + LAST_CHARACTER);

/**
 * Starts from the rarest term's stays. Where every term is common, the latest stays soon fill the
 * list, so it reads those instead.
 */
async function findWithAll(db, stays, terms) {
  const hits = await Promise.all(
    terms.map((start) => termsStarting(db, start).limit(COMMON).execute()),
  );
  const [rarest] = hits.sort((a, b) => a.length - b.length);
  if (rarest.length === 0) return [];

  const ids = rarest.map(({ reservationId }) => reservationId);
  let query = ids.length < COMMON ? stays.where('reservations.id', 'in', ids) : stays;
  for (const start of terms) {
    const own = termsStarting(db, start).whereRef('reservationId', '=', 'reservations.id');
    query = query.where(({ exists }) => exists(own));
  }
  return query.execute();
}

/** The latest past stays in one of these villas or with one of these lists of terms. */
export async function searchStaysBefore(db, day, { villaIds, termLists }, limit) {
  const past = selectStaysBefore(db, day, limit);
  // One query each, because joined by "or" they would read every stay.
  const lists = await Promise.all([
    ...villaIds.map((id) => past.where('villaId', '=', id).execute()),
    ...termLists.map((terms) => findWithAll(db, past, terms)),
  ]);
  return [...keyBy(lists.flat()).values()]
    .sort((a, b) => Date.parse(b.checkOut) - Date.parse(a.checkOut))
    .slice(0, limit);
}
