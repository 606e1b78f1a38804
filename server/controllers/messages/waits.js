// The lasting record of how long guests waited, which models/messages/waits.js describes.

import { toInstant } from '@concierge/rules/resortTime';

import { openWaitsOf } from '../../models/messages/waits.js';
import { insertRow } from '../../models/rows.js';

/** Records a wait on a thread or request that ends now. With no `startedAt`, nobody was waiting. */
export async function endWait(tx, { guestId, department }, { startedAt, isAnswered }) {
  if (!startedAt) return;
  const endedAt = toInstant(tx.now());
  await insertRow(tx.db, 'waits', { guestId, department, startedAt, endedAt, isAnswered });
}

/** Keeps count of what these guests never had an answer to, before their threads are deleted. */
export async function giveUpWaits(tx, guestIds) {
  for (const wait of await openWaitsOf(tx.db, guestIds))
    await endWait(tx, wait, { startedAt: wait.startedAt, isAnswered: false });
}
