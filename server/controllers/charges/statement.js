import { sumOf } from '@concierge/rules/charges';
import { checkOutTime } from '@concierge/rules/guests/stay';

import { partsOfStay } from '../../models/charges/ledger.js';
import { chargesWithPostings, findChargedStay } from '../../models/charges/postings.js';
import { found } from '../../refusal.js';
import { partsLeftOf } from './ledger.js';

/** A stay that arrived already checked out has no stamp. */
export function isAfterCheckOut(instant, stay, { utcOffset }) {
  if (stay.status !== 'checked_out') return false;
  const left = stay.checkedOutAt ? Date.parse(stay.checkedOutAt) : checkOutTime(stay, utcOffset);
  return Date.parse(instant) > left;
}

export async function describeStatement({ db, resort }, { id }) {
  const stay = found(await findChargedStay(db, id));
  const charges = await chargesWithPostings(db, id);
  const parts = await partsOfStay(db, id);
  const unposted = charges.filter((charge) => !charge.postingNumber);
  const toLine = (charge) => {
    const { id, orderNumber, bookingId, reversesId, kind, description, amountIdr } = charge;
    const { reason, staffName, createdAt, postingNumber } = charge;
    return {
      ...{ id, orderNumber, bookingId, reversesId, kind, description, amountIdr },
      ...{ staffName, createdAt, postingNumber },
      reason: reason?.text ?? null,
      reasonCode: reason?.code ?? null,
      afterCheckOut: isAfterCheckOut(createdAt, stay, resort),
      creditable: partsLeftOf(id, parts).filter((part) => part.amountIdr > 0),
    };
  };
  return {
    stay,
    charges: charges.map(toLine),
    totalIdr: sumOf(charges),
    unpostedCount: unposted.length,
    unpostedIdr: sumOf(unposted),
  };
}
