import { randomUUID } from 'node:crypto';

import { toInstant } from '@concierge/rules/resortTime';

import { findMessage, insertMessage } from '../../models/messages/messages.js';
import { countGuestMessage, countStaffReply } from '../../models/messages/threads.js';
import { found, invalid } from '../../refusal.js';
import { audienceOf } from '../guests/concerned.js';
import { requireOwnPhoto, withPhotoUrl } from '../photos/photos.js';
import { Created, once } from '../transaction.js';
import { requireThread } from './threads.js';

async function takePlaceInThread(tx, { department, threadId }, sentAt) {
  if (tx.actor.type === 'guest') {
    if (!department) throw invalid('department', 'department_missing');
    return countGuestMessage(tx.db, { id: randomUUID(), guestId: tx.guest.id, department, sentAt });
  }
  if (!threadId) throw invalid('threadId', 'thread_missing');
  await requireThread(tx, threadId);
  return countStaffReply(tx.db, { id: threadId, sentAt });
}

/** Adds the actor's message to its thread and announces it. */
export async function appendMessage(tx, input, requestId = null) {
  const { actor } = tx;
  const sentAt = toInstant(tx.now());
  await requireOwnPhoto(tx, input.photoId);

  const row = {
    id: randomUUID(),
    ...(await takePlaceInThread(tx, input, sentAt)),
    senderType: actor.type,
    senderId: actor.id,
    staffName: actor.type === 'staff' ? actor.name : null,
    clientId: input.clientId,
    body: input.body?.trim() ? input.body : '',
    photoId: input.photoId ?? null,
    phrase: input.phrase ?? null,
    requestId,
    sentAt,
    deliveredAt: null,
    readAt: null,
  };
  await insertMessage(tx.db, { ...row, phrase: row.phrase && JSON.stringify(row.phrase) });
  const message = withPhotoUrl(row);
  tx.announce('message.new', message, audienceOf(message));
  return message;
}

export const sendMessage = once('message', {
  work: async (tx, input) => new Created(await appendMessage(tx, input)),
  reload: async (tx, id) => withPhotoUrl(found(await findMessage(tx.db, id))),
});
