import { sql } from 'kysely';

import { preparedOne } from '../database/prepared.js';
import { withGuest } from '../guests/guests.js';

export const startThread = (db, thread) =>
  db
    .insertInto('threads')
    .values({ ...thread, messageCount: 0 })
    .returningAll()
    .executeTakeFirstOrThrow();

const plusOne = (column) => sql`${sql.ref(`threads.${column}`)} + 1`;
const AS_COUNTED = [
  ...['id as threadId', 'guestId', 'department', 'messageCount as position'],
  ...['waitingSince', 'coveredUntil'],
];

/** Counts a guest's message, starting the thread if it is their first. */
export const countGuestMessage = preparedOne((db, { id, guestId, department, sentAt }) =>
  db
    .insertInto('threads')
    .values({
      id,
      guestId,
      department,
      messageCount: 1,
      unreadStaff: 1,
      lastMessageAt: sentAt,
      waitingSince: sentAt,
    })
    .onConflict((conflict) =>
      conflict.columns(['guestId', 'department']).doUpdateSet({
        messageCount: plusOne('messageCount'),
        unreadStaff: plusOne('unreadStaff'),
        lastMessageAt: sentAt,
        waitingSince: sql`coalesce(threads."waitingSince", excluded."waitingSince")`,
      }),
    )
    .returning(AS_COUNTED),
);

export const countStaffReply = (db, { id, sentAt, coveredUntil }) =>
  db
    .updateTable('threads')
    .set({
      messageCount: plusOne('messageCount'),
      unreadGuest: plusOne('unreadGuest'),
      lastMessageAt: sentAt,
      waitingSince: null,
      answeredUpTo: plusOne('messageCount'),
      coveredUntil,
    })
    .where('id', '=', id)
    .returning(AS_COUNTED)
    .executeTakeFirst();

/** Resolves with the thread's id, unless it has had more messages than `messageCount`. */
export const stopWaiting = (db, { id, messageCount }) =>
  db
    .updateTable('threads')
    .set({ waitingSince: null, answeredUpTo: messageCount })
    .where('id', '=', id)
    .where('messageCount', '=', messageCount)
    .returning('id')
    .executeTakeFirst();

/** Resolves with how many are still `unread`. */
export function countAsRead(db, id, readerType, count) {
  const column = readerType === 'guest' ? 'unreadGuest' : 'unreadStaff';
  return db
    .updateTable('threads')
    .set((eb) => ({ [column]: eb(column, '-', count) }))
    .where('id', '=', id)
    .returning(`${column} as unread`)
    .executeTakeFirst();
}

const selectThreads = (db) =>
  db
    .selectFrom('threads')
    .innerJoin('messages', (join) =>
      join.onRef('threadId', '=', 'threads.id').onRef('messages.position', '=', 'messageCount'),
    )
    .selectAll('threads')
    .select(['body', 'phrase', 'senderType', 'deliveredAt', 'requestId'])
    .select(['passedTo', 'isSavedReply'])
    .orderBy('lastMessageAt', 'desc');

export const threadsOfGuest = (db, guestId) =>
  selectThreads(db).where('guestId', '=', guestId).execute();

const unansweredWords = (eb) =>
  eb
    .selectFrom('messages as waiting')
    .select((inner) => inner.fn.min('waiting.sentAt').as('sentAt'))
    .whereRef('waiting.threadId', '=', 'threads.id')
    .whereRef('waiting.position', '>', 'threads.answeredUpTo')
    .where('waiting.requestId', 'is', null);

/** Longest waiting first. `askedAt` is like `waitingSince`, but leaves out what made a request. */
const selectForStaff = (db) =>
  withGuest(selectThreads(db), 'guestId')
    .select(['status', 'checkOut', 'checkedOutAt', 'removed', 'isChild', 'maySignIn'])
    .select((eb) => unansweredWords(eb).as('askedAt'))
    .clearOrderBy()
    .orderBy('waitingSince', (order) => order.asc().nullsLast())
    .orderBy('lastMessageAt', 'desc');

/** Every thread that waits for an answer, then those used since `activeSince`. */
export const threadsOfDepartment = (db, department, activeSince) =>
  selectForStaff(db)
    .where('department', '=', department)
    .where((eb) => eb('waitingSince', 'is not', null).or('lastMessageAt', '>=', activeSince))
    .execute();

export const threadsWaitingOrCovered = (db, now) =>
  selectForStaff(db)
    .where((eb) => eb('waitingSince', 'is not', null).or('coveredUntil', '>', now))
    .execute();
