import { backoffMs } from './backoff.js';
import { createOutboxQueue } from './outboxQueue.js';

const RETRY = { firstMs: 1_000, longestMs: 30_000 };
// An entry that the server itself keeps failing on must not hold up its lane for ever.
const SERVER_ERRORS_BEFORE_ASKING = 6;

// A 401 ends the session, and the entry waits for the same person to sign in again.
const isPassing = ({ status }) => [0, 401, 408, 429].includes(status) || status >= 500;

/**
 * Sends one person's queued writes, one at a time and in order within each lane.
 * docs/app.md describes `kinds` and the states of an entry.
 */
export function createOutbox({ kinds, storage, key, now, newId, isOnline, retry = RETRY }) {
  const queue = createOutboxQueue({ storage, key });
  const lanes = Object.values(kinds).map((kind) => kind.lane);
  const workers = [...new Set(lanes)].map((lane) => ({ lane, failures: 0, serverErrors: 0 }));
  let open = false;

  function nextIn(lane) {
    const entries = queue.entries().filter((entry) => kinds[entry.kind].lane === lane);
    const awaitingGuest = [];
    for (const entry of entries) {
      if (entry.state !== 'waiting') awaitingGuest.push(entry);
      else if (!awaitingGuest.some((held) => kinds[held.kind].holds?.(held, entry))) return entry;
    }
    return null;
  }

  // Throws once the session has changed, so that no step goes out under the next person's token.
  async function record(id, changes) {
    if (open) await queue.update(id, changes);
    if (!open) throw new Error('The outbox was closed');
  }

  async function finish(entry, result) {
    if (!open) return;
    const kind = kinds[entry.kind];
    kind.onSent?.(result, entry);
    if (kind.needsAnswer?.(result, entry)) {
      await queue.update(entry.id, { state: 'unsettled', result });
    } else {
      await queue.remove(entry.id, result);
      kind.onRemoved?.(entry);
    }
  }

  async function deliver(entry) {
    const kind = kinds[entry.kind];
    if (now() - entry.queuedAt > (kind.staleAfterMinutes ?? Infinity) * 60_000) {
      const found = entry.attempted && (await kind.find(entry));
      return found ? finish(entry, found) : record(entry.id, { state: 'stale' });
    }

    // Saved first, so that an app killed mid-send never offers to withdraw what may have arrived.
    if (!entry.attempted) await record(entry.id, { attempted: true });
    const remember = (patch) =>
      record(entry.id, { payload: { ...queue.find(entry.id).payload, ...patch } });
    return finish(entry, await kind.send(entry, { remember }));
  }

  async function attempt(worker, entry) {
    try {
      await deliver(entry);
    } catch (error) {
      if (!open) return;
      if (error.status === 500) worker.serverErrors += 1;
      if (isPassing(error) && worker.serverErrors < SERVER_ERRORS_BEFORE_ASKING) {
        worker.failures += 1;
        worker.timer = setTimeout(() => resume(worker), backoffMs(worker.failures, retry));
        return;
      }
      await queue.update(entry.id, {
        state: 'refused',
        error: { ...error, message: error.message },
      });
    }
    Object.assign(worker, { failures: 0, serverErrors: 0 });
  }

  async function work(worker) {
    while (open && !worker.busy && !worker.timer && isOnline()) {
      const entry = nextIn(worker.lane);
      if (!entry) return;
      worker.busy = true;
      await attempt(worker, entry);
      worker.busy = false;
    }
  }

  function resume(worker) {
    clearTimeout(worker.timer);
    worker.timer = null;
    work(worker);
  }

  const wake = () => workers.forEach(resume);
  const fresh = () => ({ state: 'waiting', attempted: false, queuedAt: now() });

  return {
    store: queue.store,
    wake,

    async open() {
      await queue.load();
      open = true;
      wake();
    },

    /** Stops sending. The entries stay in storage for the same person's return. */
    close() {
      open = false;
      workers.forEach((worker) => clearTimeout(worker.timer));
      return queue.saved();
    },

    async add(kind, payload, id = newId()) {
      if (!kinds[kind]) throw new Error(`The outbox has no kind named ${kind}`);
      if (queue.find(id) || queue.store.getState().sent[id]) return id;
      const saved = queue.append({ id, kind, payload, ...fresh() });
      workers.forEach(work);
      await saved;
      return id;
    },

    withdraw(id) {
      const entry = queue.find(id);
      if (!entry || (entry.state === 'waiting' && entry.attempted)) return false;
      queue.remove(id).then(() => kinds[entry.kind].onRemoved?.(entry));
      wake();
      return true;
    },

    resend(id, payload) {
      const entry = queue.find(id);
      if (entry && entry.state !== 'waiting') {
        // The server has used up an unsettled entry's clientId, and would only repeat its answer.
        const nextId = entry.state === 'unsettled' ? newId() : id;
        const cleared = { error: undefined, result: undefined, ...fresh() };
        queue.update(id, { ...cleared, id: nextId, payload: payload ?? entry.payload });
        wake();
        return nextId;
      }
      wake();
      return id;
    },
  };
}
