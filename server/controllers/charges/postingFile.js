// An export's rows are worked out once, when it is made, and kept.

import { ratesOf, splitAmount, sumOf } from '@concierge/rules/charges';
import { groupBy } from '@concierge/rules/groupBy';
import { resortDate, resortTimeOfDay } from '@concierge/rules/resortTime';

import { partsOfStay } from '../../models/charges/ledger.js';
import {
  chargesOfPosting,
  exportedRatesOfStay,
  linesOfPosting,
} from '../../models/charges/postings.js';
import { findRow, insertRows } from '../../models/rows.js';
import { found } from '../../refusal.js';
import { writeCsv } from '../csv.js';
import { isAfterCheckOut } from './statement.js';

const COLUMNS = {
  number: 'Export',
  date: 'Date',
  time: 'Time',
  villaNumber: 'Villa',
  lastName: 'Guest',
  reference: 'Reference',
  orderNumber: 'Order',
  kind: 'Type',
  description: 'Description',
  amountIdr: 'Amount IDR',
  note: 'Note',
};
const SPLIT_COLUMNS = {
  outlet: 'Outlet',
  netIdr: 'Net IDR',
  serviceIdr: 'Service IDR',
  taxIdr: 'Tax IDR',
};
const NOTES = { noShow: 'No-show', lateCancellation: 'Late cancellation', restock: 'Minibar' };
const SELLERS = { treatment: 'Spa', experience: 'Activities' };

/** Empty for what the desk or housekeeping added. */
const sellerOf = ({ outletName, bookedType }) => outletName ?? SELLERS[bookedType] ?? '';

function aboutCharge(charge, resort, isAlreadyPosted) {
  const { id: chargeId, villaNumber, lastName, reference, createdAt, reason } = charge;
  const notes = [
    isAlreadyPosted && 'Already posted before a restore',
    NOTES[reason?.code],
    isAfterCheckOut(createdAt, charge, resort) && 'After check-out',
  ];
  return {
    ...{ chargeId, villaNumber, lastName, reference },
    date: resortDate(Date.parse(createdAt), resort.utcOffset),
    time: resortTimeOfDay(Date.parse(createdAt), resort.utcOffset),
    note: notes.filter(Boolean).join('; '),
  };
}

/** One row for the whole charge without rates, and one for each outlet with them. */
function amountsOf({ id, description, amountIdr }, stayParts, rates) {
  const parts = stayParts.filter(({ chargeId }) => chargeId === id);
  if (!rates) return [{ description, amountIdr, outlet: parts.map(sellerOf).join(', ') }];

  return parts.map((part) => {
    const { reversesId, outletId } = part;
    const reversedBefore = stayParts
      .slice(0, stayParts.indexOf(part))
      .filter((each) => reversesId && each.reversesId === reversesId && each.outletId === outletId);
    return {
      description: part.description,
      amountIdr: part.amountIdr,
      outlet: sellerOf(part),
      rates,
      ...splitAmount(part.amountIdr, rates, -sumOf(reversedBefore)),
    };
  });
}

export async function keepPostingLines({ db, resort }, postingId, { isAlreadyPosted }) {
  const byStay = groupBy(await chargesOfPosting(db, postingId), 'reservationId');
  for (const [reservationId, charges] of byStay) {
    const stayParts = await partsOfStay(db, reservationId);
    const exported = await exportedRatesOfStay(db, reservationId);
    // A reversal mirrors its charge's export. What was sold before any rate was set takes today's.
    const ratesFor = ({ reversesId, rates }) =>
      exported.has(reversesId) ? exported.get(reversesId) : (rates ?? ratesOf(resort));
    const lines = charges.flatMap((charge) =>
      amountsOf(charge, stayParts, ratesFor(charge)).map((amounts, position) => ({
        ...aboutCharge(charge, resort, isAlreadyPosted),
        ...amounts,
        position,
      })),
    );
    await insertRows(db, 'postingLines', lines);
  }
}

/** Reading a posting's file changes nothing, so a lost one can be fetched again. */
export async function writePostingCsv({ db }, { id }) {
  const { number, hasSplitColumns } = found(await findRow(db, 'postings', id));
  const lines = (await linesOfPosting(db, id)).map((line) => ({ ...line, number }));
  return writeCsv(lines, { ...COLUMNS, ...(hasSplitColumns && SPLIT_COLUMNS) });
}
