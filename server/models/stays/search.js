import { searchTermsOf } from '@concierge/rules/stays/search';

import { batchesOf } from '../batches.js';
import { groupBy } from '../groupBy.js';
import { findGuestsOfStays } from '../guests/guests.js';
import { findStaysBy, selectStaysBefore } from '../guests/stays.js';
import { insertRows } from '../rows.js';

const LAST_CHARACTER = '\u{10FFFF}';

/** Files these stays under their names and codes as they now are. Call it after changing any. */
export async function indexStays(db, stayIds) {
  for await (const ids of batchesOf(stayIds)) {
    await db.deleteFrom('stayTerms').where('reservationId', 'in', ids).execute();
    const parties = groupBy(await findGuestsOfStays(db, ids), 'reservationId');
    const rows = (await findStaysBy(db, 'id', ids)).flatMap((stay) =>
      searchTermsOf(stay, parties.get(stay.id)).map((term) => ({ term, reservationId: stay.id })),
    );
    await insertRows(db, 'stayTerms', rows);
  }
}

const termsStarting = (db, start, alias) =>
  db
    .selectFrom(`stayTerms as ${alias}`)
    .select(`${alias}.reservationId`)
    .where(`${alias}.term`, '>=', start)
    .where(`${alias}.term`, '<', start + LAST_CHARACTER);

const staysWithAll = (db, [first, ...others]) =>
  others.reduce(
    (query, start) =>
      query.where(({ exists }) =>
        exists(
          termsStarting(db, start, 'also').whereRef('also.reservationId', '=', 'hit.reservationId'),
        ),
      ),
    termsStarting(db, first, 'hit'),
  );

/** The latest past stays in one of these villas or with one of these lists of terms. */
export async function searchStaysBefore(db, day, { villaIds, termLists }, limit) {
  const past = selectStaysBefore(db, day, limit);
  // One query each, because joined by "or" they would read every stay.
  const queries = [
    ...villaIds.map((id) => past.where('villaId', '=', id)),
    ...termLists.map((terms) => past.where('reservations.id', 'in', staysWithAll(db, terms))),
  ];
  const stays = (await Promise.all(queries.map((query) => query.execute()))).flat();
  return [...new Map(stays.map((stay) => [stay.id, stay])).values()]
    .sort((a, b) => Date.parse(b.checkOut) - Date.parse(a.checkOut))
    .slice(0, limit);
}
