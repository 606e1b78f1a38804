import { prepared, preparedInsert } from './database/prepared.js';

export const EVENTS_PER_PAGE = 500;

export const insertEvent = preparedInsert('events', ['type', 'audience', 'data', 'createdAt']);

const selectEvents = (db, after) =>
  db
    .selectFrom('events')
    .select(['id', 'type', 'audience', 'data'])
    .where('id', '>', after)
    .orderBy('id')
    .limit(EVENTS_PER_PAGE);

export const eventsAfter = prepared((db, { after }) => selectEvents(db, after));

export const eventsFor = (db, { audiences, after, upTo }) =>
  selectEvents(db, after)
    .where('id', '<=', upTo)
    .where((eb) => eb.or(audiences.map((key) => eb('audience', 'like', `%${key}%`))))
    .execute();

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

/** The newest always stays: it marks where the log has got to. */
export const deleteEventsBefore = async (db, instant) =>
  db
    .deleteFrom('events')
    .where('createdAt', '<', instant)
    .where('id', '<', await newestEventId(db))
    .execute();
