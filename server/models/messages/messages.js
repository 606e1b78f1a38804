import { preparedInsert } from '../database/prepared.js';

export const insertMessage = preparedInsert('messages', [
  'id',
  'threadId',
  'position',
  'senderType',
  'senderId',
  'clientId',
  'body',
  'photoId',
  'phrase',
  'requestId',
  'passedFrom',
  'isSavedReply',
  'sentAt',
]);

const selectMessages = (db) =>
  db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .leftJoin('staff', 'staff.id', 'senderId')
    .selectAll('messages')
    .select(['threads.guestId', 'threads.department', 'staff.name as staffName']);

export const findMessage = (db, id) =>
  selectMessages(db).where('messages.id', '=', id).executeTakeFirst();

/** Newest first. `before` is a position. */
export const messagesOfThread = (db, { threadId, before, limit }) =>
  selectMessages(db)
    .where('threadId', '=', threadId)
    .$if(before !== undefined, (query) => query.where('position', '<', before))
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();

/** In order. A message whose request has been started, or closed, needs no answer. */
export const unansweredMessages = (db, { id, answeredUpTo }) =>
  selectMessages(db)
    .leftJoin('requests', 'requests.id', 'requestId')
    .where('messages.threadId', '=', id)
    .where('messages.position', '>', answeredUpTo)
    .where((eb) => eb('requestId', 'is', null).or('requests.status', '=', 'open'))
    .where('requests.closedAt', 'is', null)
    .orderBy('messages.position')
    .execute();

/** Stamps one side's messages that lack this status, and returns their ids. */
export async function stampMessages(db, { threadId, senderType, upTo, status, at }) {
  const column = `${status}At`;
  const stamped = await db
    .updateTable('messages')
    // Whatever has been read was delivered too.
    .set((eb) => ({ deliveredAt: eb.fn.coalesce('deliveredAt', eb.val(at)), [column]: at }))
    .where('threadId', '=', threadId)
    .where('senderType', '=', senderType)
    .where(column, 'is', null)
    .$if(upTo !== undefined, (query) => query.where('position', '<=', upTo))
    .returning('id')
    .execute();
  return stamped.map(({ id }) => id);
}
