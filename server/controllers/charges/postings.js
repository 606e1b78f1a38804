import { randomUUID } from 'node:crypto';

import { stringify } from 'csv-stringify/sync';

import { checkOutTime } from '@concierge/rules/guests/stay';
import { resortDate, resortTimeOfDay, toInstant } from '@concierge/rules/resortTime';

import {
  chargesOfPosting,
  chargesWithPostings,
  findChargedStay,
  findPosting,
  markPosted,
  POSTINGS_PER_PAGE,
  postingsBefore,
  unpostedStays,
} from '../../models/charges/postings.js';
import { insertRows } from '../../models/rows.js';
import { found, Refusal } from '../../refusal.js';
import { Created, once } from '../transaction.js';

const sumOf = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

/** A stay that arrived already checked out has no stamp. */
function isAfterCheckOut(instant, stay, { utcOffset }) {
  if (stay.status !== 'checked_out') return false;
  const left = stay.checkedOutAt ? Date.parse(stay.checkedOutAt) : checkOutTime(stay, utcOffset);
  return Date.parse(instant) > left;
}

export async function listUnpostedStays({ db, resort }) {
  const toEntry = ({ lastChargedAt, ...stay }) => ({
    ...stay,
    afterCheckOut: isAfterCheckOut(lastChargedAt, stay, resort),
  });
  return { stays: (await unpostedStays(db)).map(toEntry) };
}

export async function describeStatement({ db, resort }, { id }) {
  const stay = found(await findChargedStay(db, id));
  const charges = await chargesWithPostings(db, id);
  const unposted = charges.filter((charge) => !charge.postingNumber);
  const toLine = (charge) => {
    const { id, orderNumber, kind, description, amountIdr, createdAt, postingNumber } = charge;
    const afterCheckOut = isAfterCheckOut(createdAt, stay, resort);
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
    totalIdr: sumOf(charges, 'amountIdr'),
    unpostedCount: unposted.length,
    unpostedIdr: sumOf(unposted, 'amountIdr'),
  };
}

/** Marks as posted every charge that is not yet, of one stay or of all. */
export const postCharges = once('charges.post', {
  async work(tx, { reservationId }) {
    const stays = await unpostedStays(tx.db, reservationId);
    if (stays.length === 0) throw new Refusal(409, 'nothing_to_post');

    const id = randomUUID();
    await insertRows(tx.db, 'postings', [
      {
        id,
        staffId: tx.actor.id,
        chargeCount: sumOf(stays, 'unpostedCount'),
        totalIdr: sumOf(stays, 'unpostedIdr'),
        createdAt: toInstant(tx.now()),
      },
    ]);
    await markPosted(tx.db, id, reservationId);
    return new Created(await findPosting(tx.db, id));
  },
  reload: (tx, id) => findPosting(tx.db, id),
});

export async function listPostings({ db }, { before }) {
  const postings = await postingsBefore(db, before);
  return {
    postings: postings.slice(0, POSTINGS_PER_PAGE),
    hasMore: postings.length > POSTINGS_PER_PAGE,
  };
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
    Note: isAfterCheckOut(charge.createdAt, charge, resort) ? 'After check-out' : '',
  });
  return stringify((await chargesOfPosting(db, id)).map(toRow), {
    header: true,
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
  });
}
