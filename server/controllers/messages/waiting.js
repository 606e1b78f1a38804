// A thread's wait for an answer, and what front of house and admins may do when it is too long.

import { isOpenToCover } from '@concierge/rules/waiting';

import { unansweredMessages } from '../../models/messages/messages.js';
import { stopWaiting } from '../../models/messages/threads.js';
import { findRow, updateRow } from '../../models/rows.js';
import { to } from '../audiences.js';

export const announceOverdue = (tx) =>
  tx.announce('overdue.update', {}, [to.department('front'), to.admins]);

/** They hear none of another department's events, so they are told to look again. */
export function tellCover(tx, thread) {
  if (isOpenToCover(thread, tx.now())) announceOverdue(tx);
}

/** Counts the wait from the oldest message that nobody has answered or acted on, if there is one. */
export async function recountWait(tx, threadId) {
  const thread = await findRow(tx.db, 'threads', threadId);
  const [waitingSince] = (await unansweredMessages(tx.db, thread))
    .map(({ sentAt }) => sentAt)
    .sort();
  if (waitingSince) await updateRow(tx.db, 'threads', threadId, { waitingSince });
  else await stopWaiting(tx.db, thread);
}
