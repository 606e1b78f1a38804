import { randomUUID } from 'node:crypto';

import { sumOf } from '@concierge/rules/charges';
import { toInstant } from '@concierge/rules/resortTime';

import {
  findPosting,
  markPosted,
  POSTINGS_PER_PAGE,
  postingsBefore,
  releaseHeldCharges,
  unpostedStays,
} from '../../models/charges/postings.js';
import { insertRows } from '../../models/rows.js';
import { Refusal, wrongStatus } from '../../refusal.js';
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

export const listHeldStays = async ({ db }) => ({
  stays: await unpostedStays(db, { isHeld: true }),
});

const hasHeldCharges = async ({ db }, reservationId) =>
  (await unpostedStays(db, { reservationId, isHeld: true })).length > 0;

async function makePosting(tx, which) {
  const stays = await unpostedStays(tx.db, which);
  if (stays.length === 0) throw new Refusal(409, 'nothing_to_post');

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
    if (reservationId && (await hasHeldCharges(tx, reservationId)))
      throw wrongStatus('charges_held');
    return new Created(await findPosting(tx.db, await makePosting(tx, { reservationId })));
  },
  reload: (tx, id) => findPosting(tx.db, id),
});

/** The desk answers for a whole stay, since any export took all of its charges or none. */
export const settleHeldCharges = transaction(async (tx, { id, isPosted }) => {
  if (!(await hasHeldCharges(tx, id))) throw wrongStatus('charges_not_held');

  if (isPosted) await makePosting(tx, { reservationId: id, isHeld: true });
  else await releaseHeldCharges(tx.db, id);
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
