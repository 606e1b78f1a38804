import { sql } from 'kysely';

import { preparedOne } from '../database/prepared.js';

export const findThread = (db, { id }) =>
  db
    .selectFrom('threads')
    .select(['id', 'guestId', 'department'])
    .where('id', '=', id)
    .executeTakeFirst();

const plusOne = (column) => sql`${sql.ref(`threads.${column}`)} + 1`;
const AS_COUNTED = ['id as threadId', 'guestId', 'department', 'messageCount as position'];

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

export const countStaffReply = (db, { id, sentAt }) =>
  db
    .updateTable('threads')
    .set({
      messageCount: plusOne('messageCount'),
      unreadGuest: plusOne('unreadGuest'),
      lastMessageAt: sentAt,
      waitingSince: null,
    })
    .where('id', '=', id)
    .returning(AS_COUNTED)
    .executeTakeFirst();

/** Resolves with the thread's id, unless it has had more messages than `messageCount`. */
export const stopWaiting = (db, { id, messageCount }) =>
  db
    .updateTable('threads')
    .set({ waitingSince: null })
    .where('id', '=', id)
    .where('messageCount', '=', messageCount)
    .returning('id')
    .executeTakeFirst();

export function countAsRead(db, id, readerType, count) {
  const column = readerType === 'guest' ? 'unreadGuest' : 'unreadStaff';
  return db
    .updateTable('threads')
    .set((eb) => ({ [column]: eb(column, '-', count) }))
    .where('id', '=', id)
    .execute();
}

const selectThreads = (db) =>
  db
    .selectFrom('threads')
    .innerJoin('messages', (join) =>
      join.onRef('threadId', '=', 'threads.id').onRef('messages.position', '=', 'messageCount'),
    )
    .selectAll('threads')
    .select(['body', 'phrase', 'senderType', 'deliveredAt', 'requestId'])
    .orderBy('lastMessageAt', 'desc');

export const threadsOfGuest = (db, guestId) =>
  selectThreads(db).where('guestId', '=', guestId).execute();

/** Every thread that waits for an answer, longest first, then those used since `activeSince`. */
export const threadsOfDepartment = (db, department, activeSince) =>
  selectThreads(db)
    .innerJoin('guests', 'guests.id', 'guestId')
    .innerJoin('reservations', 'reservations.id', 'reservationId')
    .innerJoin('villas', 'villas.id', 'villaId')
    .select([
      'guests.name as guestName',
      'guests.language as guestLanguage',
      'villas.number as villaNumber',
    ])
    .select(['status', 'checkOut', 'checkedOutAt', 'removed', 'isChild', 'maySignIn'])
    .where('department', '=', department)
    .where((eb) => eb('waitingSince', 'is not', null).or('lastMessageAt', '>=', activeSince))
    .clearOrderBy()
    .orderBy('waitingSince', (order) => order.asc().nullsLast())
    .orderBy('lastMessageAt', 'desc')
    .execute();
