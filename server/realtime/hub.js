import { toInstant } from '@concierge/rules/resortTime';
import pLimit from 'p-limit';

import { ACCESS_CHANGED, audiencesOf } from '../controllers/audiences.js';
import { withResort } from '../controllers/resort.js';
import { authenticate } from '../controllers/signIn/sessions.js';
import {
  EVENTS_PER_PAGE,
  eventsAfter,
  eventsFor,
  newestEventId,
  oldestEventId,
} from '../models/events.js';
import { Refusal } from '../refusal.js';
import { createListeners } from './listeners.js';

// The stored JSON goes out as it is: an event is encoded once, however many hear it.
const frameOf = ({ id, type, data }) => `{"id":${id},"type":"${type}","data":${data}}`;

/** Carries the event log to clients `{token, send(frame), end(refusal)}`, in order and without gaps. */
export async function createHub(ctx) {
  const listeners = createListeners();
  let lastId = await newestEventId(ctx.db);
  const queue = pLimit(1);
  let catchUpWaiting = false;

  // Joining, rechecking and delivering take turns, so that no event slips between them.
  function inTurn(step) {
    const done = queue(step);
    done.catch((err) => ctx.log.error({ err }, 'could not deliver events'));
    return done;
  }

  /** Files the client under who it is now, or ends it. Returns its audiences. */
  async function identify(client) {
    try {
      const audiences = audiencesOf(await authenticate(await withResort(ctx), client.token));
      if (client.isOpen()) listeners.set(client, audiences);
      return audiences;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      listeners.remove(client);
      client.end(error);
    }
  }

  async function deliverNew() {
    catchUpWaiting = false;
    let events;
    do {
      events = await eventsAfter(ctx.db, { after: lastId });
      for (const event of events) {
        const clients = listeners.hearing(event.audience.split(' '));
        if (event.type === ACCESS_CHANGED) for (const client of clients) await identify(client);
        else send(clients, frameOf(event));
        lastId = event.id;
      }
    } while (events.length === EVENTS_PER_PAGE);
  }

  async function replay(client, audiences, since) {
    const isKept = since <= lastId && since + 1 >= (await oldestEventId(ctx.db));
    const missed = isKept && (await eventsFor(ctx.db, { audiences, after: since, upTo: lastId }));
    // Past a page of events, refetching is the quicker way back.
    if (!missed || missed.length === EVENTS_PER_PAGE)
      return client.send(JSON.stringify({ type: 'resync', data: {} }));
    for (const event of missed) if (event.type !== ACCESS_CHANGED) client.send(frameOf(event));
  }

  function send(clients, frame) {
    for (const client of clients) client.send(frame);
  }

  function catchUp() {
    if (catchUpWaiting) return;
    catchUpWaiting = true;
    inTurn(deliverNew);
  }

  const relay = ({ type, data, audience }) =>
    inTurn(() => send(listeners.hearing(audience), JSON.stringify({ type, data })));

  ctx.database.signals.on('commit', catchUp).on('broadcast', relay);

  return {
    join: (client, since) =>
      inTurn(async () => {
        await deliverNew();
        const audiences = await identify(client);
        if (!audiences) return;
        client.send(
          JSON.stringify({ type: 'hello', data: { lastId, serverTime: toInstant(ctx.now()) } }),
        );
        if (since !== undefined) await replay(client, audiences, since);
      }),
    leave: listeners.remove,
    /** For sessions that end with the clock, which no write announces. */
    recheck: (client) => void inTurn(() => identify(client)),
    catchUp,
    close() {
      ctx.database.signals.off('commit', catchUp).off('broadcast', relay);
      return queue(() => {});
    },
  };
}
