import { randomUUID } from 'node:crypto';

import { sumOf } from '@concierge/rules/charges';
import { groupBy } from '@concierge/rules/groupBy';
import { toInstant } from '@concierge/rules/resortTime';

import {
  findPosting,
  heldCharges,
  markPosted,
  POSTINGS_PER_PAGE,
  postingsBefore,
  releaseHeldCharges,
  unpostedStays,
} from '../../models/charges/postings.js';
import { insertRows } from '../../models/rows.js';
import { conflict, wrongStatus } from '../../refusal.js';
import { to } from '../audiences.js';
import { recordAction } from '../staffActions.js';
import { Created, once, transaction } from '../transaction.js';
import { keepPostingLines } from './postingFile.js';
import { isAfterCheckOut } from './statement.js';

export async function listUnpostedStays({ db, resort }) {
  const toEntry = ({ lastChargedAt, ...stay }) => ({
    ...stay,
    afterCheckOut: isAfterCheckOut(lastChargedAt, stay, resort),
  });
  return { stays: (await unpostedStays(db)).map(toEntry) };
}

function toHeldLine({ id, kind, orderNumber, description, amountIdr, createdAt, reason }) {
  return {
    id,
    kind,
    orderNumber,
    description,
    amountIdr,
    createdAt,
    reasonCode: reason?.code ?? null,
  };
}

export async function listHeldStays({ db }) {
  const stays = await unpostedStays(db, { isHeld: true });
  const byStay = groupBy(await heldCharges(db), 'reservationId');
  const withCharges = (stay) => ({ ...stay, charges: byStay.get(stay.id)?.map(toHeldLine) ?? [] });
  return { stays: stays.map(withCharges) };
}

async function makePosting(tx, which) {
  const stays = await unpostedStays(tx.db, which);
  if (stays.length === 0) throw conflict('nothing_to_post');

  const id = randomUUID();
  await insertRows(tx.db, 'postings', [
    {
      id,
      staffId: tx.actor.id,
      chargeCount: sumOf(stays, 'unpostedCount'),
      totalIdr: sumOf(stays, 'unpostedIdr'),
      hasSplitColumns: true,
      createdAt: toInstant(tx.now()),
    },
  ]);
  await markPosted(tx.db, id, which);
  await keepPostingLines(tx, id, { isAlreadyPosted: which.isHeld });
  return id;
}

/** Marks as posted every charge that is not yet, of one stay or of all, but none that is held. */
export const postCharges = once('charges.post', {
  async work(tx, { reservationId }) {
    // A stay's own export settles its bill, so it must not leave a part out.
    if (reservationId && (await heldCharges(tx.db, reservationId)).length > 0)
      throw wrongStatus('charges_held');
    return new Created(await findPosting(tx.db, await makePosting(tx, { reservationId })));
  },
  reload: (tx, id) => findPosting(tx.db, id),
});

/** The desk's answer for a stay's held charges: those in `chargeIds`, or else all. */
export const settleHeldCharges = transaction(async (tx, { id, chargeIds, isPosted }) => {
  const heldIds = (await heldCharges(tx.db, id)).map((charge) => charge.id);
  if (heldIds.length === 0 || chargeIds?.some((each) => !heldIds.includes(each)))
    throw wrongStatus('charges_not_held');

  const which = { reservationId: id, chargeIds, isHeld: true };
  if (isPosted) await makePosting(tx, which);
  else await releaseHeldCharges(tx.db, which);
  await recordAction(tx, 'charges.settle', [id], { isPosted });
  tx.announce('charge.settled', {}, [to.department('front'), to.admins]);
});

export async function listPostings({ db }, { before }) {
  const postings = await postingsBefore(db, before);
  return {
    postings: postings.slice(0, POSTINGS_PER_PAGE),
    hasMore: postings.length > POSTINGS_PER_PAGE,
  };
}
