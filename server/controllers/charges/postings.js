import { randomUUID } from 'node:crypto';

import { sumOf } from '@concierge/rules/charges';
import { toInstant } from '@concierge/rules/resortTime';

import {
  findPosting,
  markPosted,
  POSTINGS_PER_PAGE,
  postingsBefore,
  unpostedStays,
} from '../../models/charges/postings.js';
import { insertRows } from '../../models/rows.js';
import { Refusal } from '../../refusal.js';
import { Created, once } from '../transaction.js';
import { keepPostingLines } from './postingFile.js';
import { isAfterCheckOut } from './statement.js';

export async function listUnpostedStays({ db, resort }) {
  const toEntry = ({ lastChargedAt, ...stay }) => ({
    ...stay,
    afterCheckOut: isAfterCheckOut(lastChargedAt, stay, resort),
  });
  return { stays: (await unpostedStays(db)).map(toEntry) };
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
        hasSplitColumns: true,
        createdAt: toInstant(tx.now()),
      },
    ]);
    await markPosted(tx.db, id, reservationId);
    await keepPostingLines(tx, id);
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
