import { randomUUID } from 'node:crypto';

import { stringify } from 'csv-stringify/sync';

import { resortDate, resortTimeOfDay, toInstant } from '@concierge/rules/resortTime';
import { checkOutTime } from '@concierge/rules/stay';

import { openOrdersOfStay } from '../models/orders.js';
import {
  chargesOfPosting,
  chargesWithPostings,
  findChargedStay,
  findPosting,
  POSTINGS_PER_PAGE,
  postingsBefore,
  unpostedCharges,
} from '../models/postings.js';
import { insertRows } from '../models/rows.js';
import { found, Refusal } from '../refusal.js';
import { groupBy } from './groupBy.js';
import { Created, once } from './transaction.js';

const total = (charges) => charges.reduce((sum, charge) => sum + charge.amountIdr, 0);

/** `charge` carries its stay's columns. A stay that arrived already checked out has no stamp. */
function isAfterCheckOut(charge, { utcOffset }) {
  if (charge.status !== 'checked_out') return false;
  const left = charge.checkedOutAt
    ? Date.parse(charge.checkedOutAt)
    : checkOutTime(charge, utcOffset);
  return Date.parse(charge.createdAt) > left;
}

export async function listUnpostedStays({ db, resort }) {
  const byStay = groupBy(await unpostedCharges(db), 'reservationId');
  const toStay = ([id, charges]) => {
    const [{ villaNumber, lastName, status, checkOut }] = charges;
    return {
      id,
      villaNumber,
      lastName,
      status,
      checkOut,
      unpostedCount: charges.length,
      unpostedIdr: total(charges),
      afterCheckOut: charges.some((charge) => isAfterCheckOut(charge, resort)),
    };
  };
  return { stays: [...byStay].map(toStay) };
}

export async function describeStatement({ db, resort }, { id }) {
  const stay = found(await findChargedStay(db, id));
  const charges = await chargesWithPostings(db, id);
  const unposted = charges.filter((charge) => !charge.postingNumber);
  const toLine = (charge) => {
    const { id, orderNumber, kind, description, amountIdr, createdAt, postingNumber } = charge;
    const afterCheckOut = isAfterCheckOut(charge, resort);
    return {
      id,
      orderNumber,
      kind,
      description,
      amountIdr,
      createdAt,
      postingNumber,
      afterCheckOut,
    };
  };
  return {
    stay,
    charges: charges.map(toLine),
    totalIdr: total(charges),
    unpostedCount: unposted.length,
    unpostedIdr: total(unposted),
    openOrders: (await openOrdersOfStay(db, id))
      .map(({ id, number }) => ({ id, number }))
      .sort((a, b) => a.number - b.number),
  };
}

/** Marks as posted every charge that is not yet, of one stay or of all. */
export const postCharges = once('charges.post', {
  async work(tx, { reservationId }) {
    const charges = await unpostedCharges(tx.db, reservationId);
    if (charges.length === 0)
      throw new Refusal(409, 'nothing_to_post', 'Every charge has already been exported');

    const id = randomUUID();
    await insertRows(tx.db, 'postings', [
      {
        id,
        staffId: tx.actor.id,
        chargeCount: charges.length,
        totalIdr: total(charges),
        createdAt: toInstant(tx.now()),
      },
    ]);
    await insertRows(
      tx.db,
      'postedCharges',
      charges.map((charge) => ({ chargeId: charge.id, postingId: id })),
    );
    return new Created(await findPosting(tx.db, id));
  },
  reload: (tx, id) => findPosting(tx.db, id),
});

export async function listPostings({ db }, { before }) {
  const postings = await postingsBefore(db, before);
  return { postings, hasMore: postings.length === POSTINGS_PER_PAGE };
}

/** A posting's file. Reading it changes nothing, so a lost one can be fetched again. */
export async function writePostingCsv({ db, resort }, { id }) {
  const posting = found(await findPosting(db, id));
  const toRow = (charge) => ({
    Export: posting.number,
    Date: resortDate(Date.parse(charge.createdAt), resort.utcOffset),
    Time: resortTimeOfDay(Date.parse(charge.createdAt), resort.utcOffset),
    Villa: charge.villaNumber,
    Guest: charge.lastName,
    Reference: charge.reference,
    Order: charge.orderNumber,
    Type: charge.kind,
    Description: charge.description,
    'Amount IDR': charge.amountIdr,
    Note: isAfterCheckOut(charge, resort) ? 'After check-out' : '',
  });
  return stringify((await chargesOfPosting(db, id)).map(toRow), {
    header: true,
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
  });
}
