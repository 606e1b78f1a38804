import { randomUUID } from 'node:crypto';

import { MESSAGE_DEPARTMENTS } from '@concierge/rules/departments';
import { canSignIn } from '@concierge/rules/guests/stay';
import { MINUTE, toInstant } from '@concierge/rules/resortTime';

import { findMessage, insertMessage } from '../../models/messages/messages.js';
import { countGuestMessage, countStaffReply, startThread } from '../../models/messages/threads.js';
import { allRows, findRow } from '../../models/rows.js';
import { conflict, found, invalid } from '../../refusal.js';
import { audienceOf } from '../guests/concerned.js';
import { forGuest } from '../guests/forGuest.js';
import { notifyOnTopic } from '../notices/notices.js';
import { requireOwnPhoto, withPhotoUrl } from '../photos/photos.js';
import { Created, once } from '../transaction.js';
import { requireThread } from './threads.js';
import { tellCover } from './waiting.js';
import { endWait } from './waits.js';

const COVERED_FOR = 30 * MINUTE;

async function placeOfGuest(tx, { department }, sentAt) {
  const pair = { guestId: tx.guest.id, department };
  const mayWrite =
    MESSAGE_DEPARTMENTS.includes(department) ||
    (department && (await findRow(tx.db, 'threads', pair)));
  if (!mayWrite) throw invalid('department', 'department_missing');
  const place = await countGuestMessage(tx.db, { id: randomUUID(), ...pair, sentAt });
  tellCover(tx, place);
  return place;
}

/** The thread between the actor's department and the guest whom they name. */
const findOrStartThread = forGuest(async ({ db, actor, guest, now }) => {
  if (!canSignIn(await findRow(db, 'guests', guest.id))) throw conflict('guest_cannot_read');
  const pair = { guestId: guest.id, department: actor.department };
  const thread = await findRow(db, 'threads', pair);
  return thread ?? startThread(db, { id: randomUUID(), ...pair, lastMessageAt: toInstant(now()) });
});

async function placeOfStaff(tx, { threadId, guestId }, sentAt) {
  if (!threadId && !guestId) throw invalid('threadId', 'thread_missing');
  const thread = await (threadId
    ? requireThread(tx, threadId)
    : findOrStartThread(tx, { guestId }));
  const { id, department } = thread;

  tellCover(tx, thread);
  await endWait(tx, thread, { startedAt: thread.waitingSince, isAnswered: true });
  await notifyOnTopic(tx, thread.guestId, id, { kind: 'staff_message', details: { department } });
  const isOwn = department === tx.actor.department;
  const coveredUntil = isOwn ? null : toInstant(tx.now() + COVERED_FOR);
  return countStaffReply(tx.db, { id, sentAt, coveredUntil });
}

/** Stores and announces a message, at the place that counting it in its thread gave. */
export async function saveMessage(tx, { threadId, guestId, department, position }, content) {
  const row = {
    passedFrom: null,
    ...content,
    ...{ id: randomUUID(), threadId, guestId, department, position },
    ...{ deliveredAt: null, readAt: null, passedTo: null },
  };
  await insertMessage(tx.db, { ...row, phrase: row.phrase && JSON.stringify(row.phrase) });
  const message = withPhotoUrl(row);
  tx.announce('message.new', message, audienceOf(message));
  return message;
}

/** Adds the actor's message to its thread. */
export async function appendMessage(tx, input, requestId = null) {
  const { actor } = tx;
  const isStaff = actor.type === 'staff';
  const sentAt = toInstant(tx.now());
  await requireOwnPhoto(tx, input.photoId);

  const place = await (isStaff ? placeOfStaff : placeOfGuest)(tx, input, sentAt);
  return saveMessage(tx, place, {
    senderType: actor.type,
    senderId: actor.id,
    staffName: isStaff ? actor.name : null,
    clientId: input.clientId,
    body: input.body?.trim() ? input.body : '',
    photoId: input.photoId ?? null,
    phrase: input.phrase ?? null,
    // Sent unchanged, it is shown in the guest's language.
    isSavedReply:
      isStaff && (await allRows(tx.db, 'savedReplies')).some(({ text }) => text === input.body),
    requestId,
    sentAt,
  });
}

export const sendMessage = once('message', {
  work: async (tx, input) => new Created(await appendMessage(tx, input)),
  reload: async (tx, id) => withPhotoUrl(found(await findMessage(tx.db, id))),
});
