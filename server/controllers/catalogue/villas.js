import { villaSchema } from '@concierge/rules/catalogue/records';
import { resortDate } from '@concierge/rules/resortTime';

import { staysToComeIn } from '../../models/catalogue.js';
import { allRows } from '../../models/rows.js';
import { transaction } from '../transaction.js';
import { inTheWay, isBeingArchived, recordSaver, uniqueField } from './saveRecords.js';

async function requireNoStays({ db, now, resort }, villa) {
  const stays = await staysToComeIn(db, villa.id, resortDate(now(), resort.utcOffset));
  if (stays.length === 0) return;
  const names = stays.map((stay) => stay.lastName).join(', ');
  throw inTheWay('villa_has_stays', { names });
}

export const saveVillas = recordSaver({
  table: 'villas',
  schema: villaSchema,
  prepare(tx) {
    const claimNumber = uniqueField(tx.db, 'villas', {
      field: 'number',
      plain: (number) => number.replace(/^vill?a\s*(?=\d)|(?<!\d)0+(?=\d)/gi, ''),
      code: 'villa_number_taken',
    });
    return async (villa, before) => {
      await claimNumber(villa, before);
      if (isBeingArchived(villa, before)) await requireNoStays(tx, villa);
      return villa;
    };
  },
});

/** Adds a villa for each number that none has yet, so a repeat changes nothing. */
export const addVillaRange = transaction(async (tx, { first, last }) => {
  const taken = new Set((await allRows(tx.db, 'villas')).map(({ number }) => Number(number)));
  const wanted = Array.from({ length: last - first + 1 }, (_, index) => first + index);
  const edits = wanted.filter((each) => !taken.has(each)).map((each) => ({ number: String(each) }));

  await saveVillas(tx, edits);
  return { changed: edits.length, skipped: wanted.length - edits.length };
});
