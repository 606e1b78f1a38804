import { randomUUID } from 'node:crypto';

import { unansweredMessages } from '../../models/messages/messages.js';
import { countGuestMessage, stopWaiting } from '../../models/messages/threads.js';
import { updateRow } from '../../models/rows.js';
import { invalid, wrongStatus } from '../../refusal.js';
import { audienceOf } from '../guests/concerned.js';
import { saveMessage } from '../messages/send.js';
import { requireThread } from '../messages/threads.js';
import { announceOverdue, recountWait } from '../messages/waiting.js';
import { announceRequest, insertRequest } from '../requests/requestChanges.js';
import { recordAction } from '../staffActions.js';
import { once } from '../transaction.js';

/** Housekeeping works from requests, so the messages that have none become one. */
async function asRequests(tx, guestId, messages) {
  const loose = messages.filter(({ requestId }) => !requestId);
  if (loose.length === 0) return messages;
  const requestId = await insertRequest(tx, {
    guestId,
    clientId: loose[0].clientId,
    kind: 'special',
    department: 'housekeeping',
    body: loose.flatMap(({ body }) => body || []).join('\n'),
    photoId: loose.find(({ photoId }) => photoId)?.photoId,
    createdAt: loose[0].sentAt,
  });
  return messages.map((message) => ({ ...message, requestId: message.requestId ?? requestId }));
}

/** Returns the id of the department's thread. Each copy keeps the time that the guest wrote it. */
async function copyTo(tx, department, messages) {
  let place;
  for (const message of messages) {
    const { guestId, sentAt } = message;
    place = await countGuestMessage(tx.db, { id: randomUUID(), guestId, department, sentAt });
    await saveMessage(tx, place, { ...message, passedFrom: message.department });
  }
  await recountWait(tx, place.threadId);
  return place.threadId;
}

async function moveRequests(tx, messages, place) {
  const ids = [...new Set(messages.flatMap(({ requestId }) => requestId ?? []))];
  for (const id of ids) {
    await updateRow(tx.db, 'requests', id, place);
    await announceRequest(tx, id);
  }
}

/** Hands on only the unanswered messages: the rest of the thread stays its department's. */
export const passThread = once('thread.pass', {
  async work(tx, { id, department, messageCount }) {
    const thread = await requireThread(tx, id);
    if (department === thread.department) throw invalid('department', 'same_department');
    if (messageCount && messageCount !== thread.messageCount) throw wrongStatus('unread_message');
    const unanswered = await unansweredMessages(tx.db, thread);
    if (unanswered.length === 0) throw wrongStatus('nothing_to_pass');

    const messages =
      department === 'housekeeping' ? await asRequests(tx, thread.guestId, unanswered) : unanswered;
    const threadId = await copyTo(tx, department, messages);
    await moveRequests(tx, messages, { department, threadId });
    for (const each of messages)
      await updateRow(tx.db, 'messages', each.id, { passedTo: department });
    await stopWaiting(tx.db, thread);

    await recordAction(tx, 'thread.pass', [id], { department });
    tx.announce('thread.passed', { threadId: id }, audienceOf(thread));
    announceOverdue(tx);
    return { id, passedTo: department };
  },
  reload: (tx, id, { department }) => ({ id, passedTo: department }),
});
