/**
 * A wait runs from a guest's first unanswered message or request to the department's first reply, or
 * its start on the request. Those that are over are rows of `waits`, which hold no words and outlast
 * erasure. The rest are read from the threads and requests that still wait.
 */
import { DEPARTMENTS } from '@concierge/rules/departments';

const waitingThreads = (db) =>
  db
    .selectFrom('threads')
    .select(['guestId', 'department', 'waitingSince as startedAt'])
    .where('waitingSince', 'is not', null);

// A request with a thread waits in that thread. Naming the departments lets the index be used.
const waitingRequests = (db) =>
  db
    .selectFrom('requests')
    .select(['guestId', 'department', 'createdAt as startedAt'])
    .where('department', 'in', DEPARTMENTS)
    .where('status', '=', 'open')
    .where('closedAt', 'is', null)
    .where('threadId', 'is', null);

export const selectOpenWaits = (db) =>
  db.selectFrom(waitingThreads(db).unionAll(waitingRequests(db)).as('waits')).selectAll('waits');

export const openWaitsOf = (db, guestIds) =>
  selectOpenWaits(db).where('guestId', 'in', guestIds).execute();
