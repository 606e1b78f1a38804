import { villaSchema } from '@concierge/rules/records';
import { resortDate } from '@concierge/rules/resortTime';

import { staysToComeIn } from '../../models/catalogue.js';
import { inTheWay, isBeingArchived, recordSaver, uniqueField } from './saveRecords.js';

async function requireNoStays({ db, now, resort }, villa) {
  const stays = await staysToComeIn(db, villa.id, resortDate(now(), resort.utcOffset));
  if (stays.length === 0) return;
  const names = stays.map((stay) => stay.lastName).join(', ');
  throw inTheWay('villaHasStays', `Move or cancel this villa’s stays first: ${names}`, { names });
}

export const saveVillas = recordSaver({
  table: 'villas',
  schema: villaSchema,
  prepare(tx) {
    const claimNumber = uniqueField(tx.db, 'villas', {
      field: 'number',
      message: 'Another villa has this number',
    });
    return async (villa, before) => {
      await claimNumber(villa, before);
      if (isBeingArchived(villa, before)) await requireNoStays(tx, villa);
      return villa;
    };
  },
});
