import { prepared, preparedInsert } from './database/prepared.js';

export const EVENTS_PER_PAGE = 500;

export const insertEvent = preparedInsert('events', ['type', 'audience', 'data', 'createdAt']);

const selectEvents = (db) =>
  db.selectFrom('events').select(['id', 'type', 'audience', 'data']).orderBy('id');

export const eventsAfter = prepared((db, { after }) =>
  selectEvents(db).where('id', '>', after).limit(EVENTS_PER_PAGE),
);

export const eventsWithIds = (db, ids) => selectEvents(db).where('id', 'in', ids).execute();

export const eventAudiences = (db) =>
  db.selectFrom('events').select(['id', 'audience']).orderBy('id').execute();

async function edgeId(db, direction) {
  const event = await db
    .selectFrom('events')
    .select('id')
    .orderBy('id', direction)
    .limit(1)
    .executeTakeFirst();
  return event?.id ?? 0;
}

export const oldestEventId = (db) => edgeId(db, 'asc');

export const newestEventId = (db) => edgeId(db, 'desc');

const firstEventSince = (db, instant) =>
  db
    .selectFrom('events')
    .select('id')
    .where('createdAt', '>=', instant)
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();

/** Only from the start, so that a wrong date leaves no gap. The newest stays, as the log's place. */
export const deleteEventsBefore = async (db, instant) =>
  db
    .deleteFrom('events')
    .where('id', '<', (await firstEventSince(db, instant))?.id ?? (await newestEventId(db)))
    .execute();
