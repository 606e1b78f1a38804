import { toInstant } from '@concierge/rules/resortTime';

import { bookedToCome, countSetUp } from '../../models/catalogue.js';
import { updateRows } from '../../models/rows.js';
import { to } from '../audiences.js';
import { describeResort, detailsOf, withResort } from '../resort.js';
import { recordAction } from '../staffActions.js';
import { transaction } from '../transaction.js';
import { checkPhoto, inTheWay } from './saveRecords.js';

export const editResort = transaction(async (tx, changes) => {
  const details = detailsOf({ ...tx.resort, ...changes });
  for (const field of ['logoPhotoId', 'coverPhotoId'])
    await checkPhoto(tx.db, changes, tx.resort, field);
  if (details.utcOffset !== tx.resort.utcOffset) {
    const { places } = await bookedToCome(tx.db, toInstant(tx.now()), {});
    if (places > 0) {
      throw inTheWay('bookings_would_shift', {
        field: 'utcOffset',
      });
    }
  }
  await updateRows(tx.db, 'resort', {}, details);
  const fields = Object.keys(changes).filter((field) => changes[field] !== tx.resort[field]);
  if (fields.length > 0) await recordAction(tx, 'resort.change', ['resort'], { fields });
  tx.announce('resort.update', {}, [to.everyone]);
  return describeResort(await withResort(tx));
});

/** How many of each kind of record are in use, which tells a new resort what to set up next. */
export const describeSetUp = ({ db, now }) => countSetUp(db, toInstant(now()));
