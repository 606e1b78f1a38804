import { shareAmong, sumOf } from '@concierge/rules/charges';
import { resortDate } from '@concierge/rules/resortTime';

import { findRow } from '../../models/rows.js';
import { found, invalid } from '../../refusal.js';
import { Created, once } from '../transaction.js';
import { enterInLedger, loadPartsLeft, reverseInLedger } from './ledger.js';
import { describeStatement } from './statement.js';

/** The credit is taken from the line's outlets by their share, or from the one that is named. */
async function creditLine(tx, { id, reversesId, outletId, amountIdr, description }) {
  if (amountIdr > 0) throw invalid('amountIdr', 'only_credit_from_line');
  const charge = found(await findRow(tx.db, 'charges', { reservationId: id, id: reversesId }));
  const left = (await loadPartsLeft(tx.db, charge)).filter(
    (part) => !outletId || part.outletId === outletId,
  );
  if (-amountIdr > sumOf(left)) throw invalid('amountIdr', 'more_than_charged');

  const parts = shareAmong(left, -amountIdr).map((part) => ({ ...part, description }));
  const reason = { text: description };
  return reverseInLedger(tx, charge, { kind: 'credit', description, reason, parts });
}

/** Until an admin says that all is redone, a typed line may be one that the restore lost. */
const earliestOn = ({ checkIn }, { missingSince, restoredAt, utcOffset }) =>
  missingSince && checkIn <= resortDate(Date.parse(restoredAt), utcOffset) ? missingSince : null;

const adjustStay = (tx, { id, amountIdr, description }, stay) =>
  enterInLedger(tx, {
    kind: amountIdr > 0 ? 'extra' : 'credit',
    reservationId: id,
    description,
    reason: { text: description },
    earliestAt: earliestOn(stay, tx.resort),
    parts: [{ description, amountIdr: Math.abs(amountIdr) }],
  });

async function loadLine(tx, chargeId) {
  const { reservationId } = await findRow(tx.db, 'charges', chargeId);
  const { charges } = await describeStatement(tx, { id: reservationId });
  return charges.find(({ id }) => id === chargeId);
}

/** A charge or a credit that the desk puts on the stay `id`. */
export const addCharge = once('charge.add', {
  async work(tx, input) {
    const stay = found(await findRow(tx.db, 'reservations', input.id));
    const chargeId = await (input.reversesId ? creditLine : adjustStay)(tx, input, stay);
    return new Created(await loadLine(tx, chargeId));
  },
  reload: loadLine,
});
