import { canSignIn, hasAccessEnded } from '@concierge/rules/guests/stay';
import { DAY, toInstant } from '@concierge/rules/resortTime';
import { coversForOthers, isOpenToCover, isOverdue } from '@concierge/rules/waiting';

import { findMessage, messagesOfThread, stampMessages } from '../../models/messages/messages.js';
import {
  countAsRead,
  stopWaiting,
  threadsOfDepartment,
  threadsOfGuest,
  threadsWaitingOrCovered,
} from '../../models/messages/threads.js';
import { findRow } from '../../models/rows.js';
import { invalid, wrongStatus } from '../../refusal.js';
import { to, whisper } from '../audiences.js';
import { audienceOf, mayCover, requireConcerned } from '../guests/concerned.js';
import { markTopicSeen } from '../notices/notices.js';
import { captioned, withPhotoUrl } from '../photos/photos.js';
import { recordAction } from '../staffActions.js';
import { transaction } from '../transaction.js';
import { tellCover } from './waiting.js';

const MESSAGES_PER_PAGE = 50;
const ANSWERED_THREADS_LISTED_MS = 14 * DAY;

export async function requireThread(ctx, id) {
  const thread = await findRow(ctx.db, 'threads', id);
  return thread && mayCover(ctx, thread) ? thread : requireConcerned(ctx.actor, thread);
}

function withLastMessage({ body, phrase, senderType, deliveredAt, requestId, ...row }) {
  const { passedTo, isSavedReply, ...thread } = row;
  const marks = { deliveredAt, requestId, passedTo, isSavedReply };
  return { ...thread, lastMessage: { ...captioned(body), phrase, senderType, ...marks } };
}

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

export async function threadsToCover({ db, now }) {
  const threads = await threadsWaitingOrCovered(db, toInstant(now()));
  return threads.filter((thread) => isOpenToCover(thread, now()));
}

export async function listDepartmentThreads(ctx) {
  const { db, actor, now } = ctx;
  const present = (threads) => threads.map((thread) => withLastMessage(withReach(thread, ctx)));
  const activeSince = toInstant(now() - ANSWERED_THREADS_LISTED_MS);
  const threads = present(await threadsOfDepartment(db, actor.department, activeSince));
  if (!coversForOthers(actor)) return { threads };

  const others = present(await threadsToCover(ctx)).filter(
    ({ department }) => department !== actor.department,
  );
  const isLate = ({ waitingSince }) => isOverdue(waitingSince, now());
  return {
    threads,
    overdue: others.filter(isLate),
    covered: others.filter((thread) => !isLate(thread)),
  };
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

    tx.announce('message.status', { threadId, status, at, messageIds }, audienceOf(thread));
    tellCover(tx, thread);
    if (status !== 'read') return;

    const { unread } = await countAsRead(tx.db, threadId, tx.actor.type, messageIds.length);
    if (senderType === 'staff' && unread === 0) await markTopicSeen(tx, thread.guestId, threadId);
  });

export const markDelivered = markAs('delivered');

export const markRead = markAs('read');

/** Ends the wait with no reply, as after a guest's thanks, but never for a message not yet seen. */
export const settleThread = transaction(async (tx, input) => {
  const thread = await requireThread(tx, input.id);
  if (!(await stopWaiting(tx.db, input))) throw wrongStatus('unread_message');
  await recordAction(tx, 'thread.settle', [thread.id]);
  tx.announce('thread.settled', { threadId: thread.id }, audienceOf(thread));
  tellCover(tx, thread);
});

export async function showTyping(ctx, { threadId }) {
  const { guestId, department } = await requireThread(ctx, threadId);
  const senderType = ctx.actor.type;
  const otherSide = senderType === 'guest' ? to.department(department) : to.guest(guestId);
  await whisper(ctx, 'typing', { threadId, senderType }, [otherSide]);
}
