import { groupBy } from '@concierge/rules/groupBy';
import { searchTermsOf } from '@concierge/rules/stays/search';

import { insertRows } from '../models/rows.js';
import { byteOrderedText, index, pointsTo, required } from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('stayTerms')
    .addColumn('term', byteOrderedText(db), required)
    .addColumn('reservationId', 'text', pointsTo('reservations'))
    .addPrimaryKeyConstraint('stayTerms_key', ['reservationId', 'term'])
    .execute();
  await index(db, 'stayTerms', 'term', 'reservationId').execute();

  const guests = db.selectFrom('guests').selectAll().where('removed', '=', false);
  const parties = groupBy(await guests.execute(), 'reservationId');
  const stays = await db.selectFrom('reservations').selectAll().execute();
  const rows = stays.flatMap((stay) =>
    searchTermsOf(stay, parties.get(stay.id)).map((term) => ({ term, reservationId: stay.id })),
  );
  await insertRows(db, 'stayTerms', rows);
}
