import { canSignIn, hasAccessEnded } from '@concierge/rules/guests/stay';
import { DAY, toInstant } from '@concierge/rules/resortTime';

import { findMessage, messagesOfThread, stampMessages } from '../../models/messages/messages.js';
import {
  countAsRead,
  findThread,
  stopWaiting,
  threadsOfDepartment,
  threadsOfGuest,
} from '../../models/messages/threads.js';
import { invalid, wrongStatus } from '../../refusal.js';
import { to, whisper } from '../audiences.js';
import { audienceOf, requireConcerned } from '../guests/concerned.js';
import { captioned, withPhotoUrl } from '../photos/photos.js';
import { recordAction } from '../staffActions.js';
import { transaction } from '../transaction.js';

const MESSAGES_PER_PAGE = 50;
const ANSWERED_THREADS_LISTED_MS = 14 * DAY;

export const requireThread = async ({ db, actor }, id) =>
  requireConcerned(actor, await findThread(db, { id }));

const withLastMessage = ({ body, phrase, senderType, deliveredAt, requestId, ...thread }) => ({
  ...thread,
  lastMessage: { ...captioned(body), phrase, senderType, deliveredAt, requestId },
});

export async function listGuestThreads({ db, guest }) {
  return { threads: (await threadsOfGuest(db, guest.id)).map(withLastMessage) };
}

/** Says whether the guest's app can still receive a reply. */
function withReach(
  { status, checkOut, checkedOutAt, removed, isChild, maySignIn, ...thread },
  { now, resort },
) {
  const canGuestRead =
    status !== 'cancelled' &&
    canSignIn({ removed, isChild, maySignIn }) &&
    !hasAccessEnded({ checkOut, checkedOutAt }, now(), resort.utcOffset);
  return { ...thread, canGuestRead };
}

export async function listDepartmentThreads(ctx) {
  const { db, actor, now } = ctx;
  const activeSince = toInstant(now() - ANSWERED_THREADS_LISTED_MS);
  const threads = await threadsOfDepartment(db, actor.department, activeSince);
  return { threads: threads.map((thread) => withLastMessage(withReach(thread, ctx))) };
}

async function positionOf(db, threadId, messageId) {
  const message = await findMessage(db, messageId);
  if (message?.threadId !== threadId) throw invalid('before', 'message_not_in_thread');
  return message.position;
}

export async function listMessages(ctx, { id, before }) {
  await requireThread(ctx, id);
  const messages = await messagesOfThread(ctx.db, {
    threadId: id,
    before: before && (await positionOf(ctx.db, id, before)),
    limit: MESSAGES_PER_PAGE,
  });
  return { messages: messages.map(withPhotoUrl) };
}

/** The actor has received, or read, what the other side sent. */
const markAs = (status) =>
  transaction(async (tx, { threadId, upTo }) => {
    const thread = await requireThread(tx, threadId);
    const senderType = tx.actor.type === 'guest' ? 'staff' : 'guest';
    const at = toInstant(tx.now());
    const messageIds = await stampMessages(tx.db, { threadId, senderType, upTo, status, at });
    if (messageIds.length === 0) return;

    if (status === 'read') await countAsRead(tx.db, threadId, tx.actor.type, messageIds.length);
    tx.announce('message.status', { threadId, status, at, messageIds }, audienceOf(thread));
  });

export const markDelivered = markAs('delivered');

export const markRead = markAs('read');

/** Ends the wait with no reply, as after a guest's thanks, but never for a message not yet seen. */
export const settleThread = transaction(async (tx, input) => {
  const { id, department } = await requireThread(tx, input.id);
  if (!(await stopWaiting(tx.db, input))) throw wrongStatus('unread_message');
  await recordAction(tx, 'thread.settle', [id]);
  tx.announce('thread.settled', { threadId: id }, [to.department(department)]);
});

export async function showTyping(ctx, { threadId }) {
  const { guestId, department } = await requireThread(ctx, threadId);
  const senderType = ctx.actor.type;
  const otherSide = senderType === 'guest' ? to.department(department) : to.guest(guestId);
  await whisper(ctx, 'typing', { threadId, senderType }, [otherSide]);
}
