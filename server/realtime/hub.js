import { setImmediate as nextTurn } from 'node:timers/promises';

import { toInstant } from '@concierge/rules/resortTime';
import pLimit from 'p-limit';

import { ACCESS_CHANGED, audiencesOf } from '../controllers/audiences.js';
import { whenReady } from '../controllers/operations/readiness.js';
import { authenticate } from '../controllers/signIn/sessions.js';
import {
  eventAudiences,
  EVENTS_PER_PAGE,
  eventsAfter,
  eventsWithIds,
  oldestEventId,
} from '../models/events.js';
import { Refusal } from '../refusal.js';
import { createListeners } from './listeners.js';
import { createLogIndex } from './logIndex.js';

const RESYNC = JSON.stringify({ type: 'resync', data: {} });

// The stored JSON goes out as it is: an event is encoded once, however many hear it.
const frameOf = ({ id, type, data }) => `{"id":${id},"type":"${type}","data":${data}}`;

/** Carries the event log to clients `{token, send(frame), end(refusal)}`, in order and without gaps. */
export async function createHub(ctx) {
  const listeners = createListeners();
  const index = createLogIndex();
  let lastId = 0;
  for (const event of await eventAudiences(ctx.db)) {
    index.add(event);
    lastId = event.id;
  }

  const queue = pLimit(1);
  let catchUpWaiting = false;
  // A board never waits behind a crowd of phones.
  const replays = { guest: pLimit(1), staff: pLimit(1) };
  const heldForReplay = new Map();

  // Joining, rechecking and delivering take turns, so that no event slips between them.
  // New events go first, however many others are waiting.
  function inTurn(step) {
    const done = queue(async () => {
      if (catchUpWaiting) await deliverNew();
      return step();
    });
    done.catch((err) => ctx.log.error({ err }, 'could not deliver events'));
    return done;
  }

  /** Files the client under who it is now, or ends it. Returns its actor. */
  async function identify(client) {
    try {
      const actor = await authenticate(await whenReady(ctx), client.token);
      if (client.isOpen()) listeners.set(client, audiencesOf(actor));
      return actor;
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
        index.add(event);
        lastId = event.id;
      }
    } while (events.length === EVENTS_PER_PAGE);
  }

  function send(clients, frame) {
    for (const client of clients) {
      if (heldForReplay.has(client)) heldForReplay.get(client).push(frame);
      else client.send(frame);
    }
  }

  async function missedFrames({ since, upTo, ids }) {
    // Past a page of events, refetching is the quicker way back.
    if (!(since <= upTo) || ids.length >= EVENTS_PER_PAGE) return [RESYNC];
    const events = ids.length > 0 ? await eventsWithIds(ctx.db, ids) : [];
    // Asked last, since the log may be pruned meanwhile.
    if (since + 1 < (await oldestEventId(ctx.db))) return [RESYNC];
    return events.filter(({ type }) => type !== ACCESS_CHANGED).map(frameOf);
  }

  async function replay(client, missed) {
    try {
      await nextTurn();
      if (!client.isOpen()) return;
      const frames = await missedFrames(missed);
      for (const frame of [...frames, ...heldForReplay.get(client)]) client.send(frame);
    } catch (error) {
      // What was held is lost, so nothing later may reach it.
      listeners.remove(client);
      throw error;
    } finally {
      heldForReplay.delete(client);
    }
  }

  /** Says hello, and returns what the client has missed, if it asks. */
  async function greet(client, since) {
    await deliverNew();
    const actor = await identify(client);
    if (!actor) return;
    client.send(
      JSON.stringify({ type: 'hello', data: { lastId, serverTime: toInstant(ctx.now()) } }),
    );
    if (since === undefined) return;
    heldForReplay.set(client, []);
    return { actor, since, upTo: lastId, ids: index.idsAfter(audiencesOf(actor), since) };
  }

  function catchUp() {
    if (catchUpWaiting) return;
    catchUpWaiting = true;
    inTurn(() => {});
  }

  const relay = ({ type, data, audience }) =>
    inTurn(() => send(listeners.hearing(audience), JSON.stringify({ type, data })));

  ctx.database.signals.on('commit', catchUp).on('broadcast', relay);

  return {
    async join(client, since) {
      const missed = await inTurn(() => greet(client, since));
      if (missed) await replays[missed.actor.type](replay, client, missed);
    },
    leave: listeners.remove,
    /** Every client that has joined was sent all of its events up to this one. */
    lastId: () => lastId,
    /** For what no write announces: sessions that end with the clock, and a pruned log. */
    review(clients) {
      catchUp();
      inTurn(async () => index.dropBefore(await oldestEventId(ctx.db)));
      for (const client of clients) inTurn(() => identify(client));
    },
    async close() {
      ctx.database.signals.off('commit', catchUp).off('broadcast', relay);
      for (const line of [queue, ...Object.values(replays)]) await line(() => {});
    },
  };
}
