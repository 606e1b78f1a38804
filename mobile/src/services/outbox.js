import { backoffMs } from './backoff.js';
import { createOutboxQueue } from './outboxQueue.js';

const RETRY = { firstMs: 1_000, longestMs: 30_000 };
// An entry that the server itself keeps failing on must not hold up its lane for ever.
const SERVER_ERRORS_BEFORE_ASKING = 6;
// The tab that made a change gets the first try. If both send, the clientId makes it count once.
const TAKE_OVER_AFTER_MS = 3_000;

// A 401 ends the session, and the entry waits for the same person to sign in again.
const isPassing = ({ status }) => [0, 401, 408, 429].includes(status) || status >= 500;

const isWaiting = ({ state }) => state === 'waiting';

// While an entry was on its way, another tab may have settled it, and its guest sent it afresh.
const isStill = (entry) => (other) =>
  other?.id === entry.id && other.queuedAt === entry.queuedAt && isWaiting(other);

// Release 1.1.0 kept only whether an entry was tried.
const firstTryOf = ({ triedAt, attempted, queuedAt }) =>
  triedAt ?? (attempted ? queuedAt : undefined);

const beside = (lane) => `beside ${lane}`;

const append = (entries, entry) => [...entries, entry];
const changeWhere = (matches, changes) => (entries) =>
  entries.map((entry) => (matches(entry) ? { ...entry, ...changes } : entry));
const removeWhere = (matches) => (entries) => entries.filter((entry) => !matches(entry));

/**
 * Sends one person's queued writes, one at a time and in order within each lane.
 * docs/develop/app.md describes `kinds` and the states of an entry.
 */
export function createOutbox({
  kinds,
  storage,
  key,
  formerKey,
  now,
  newId,
  isOnline,
  retry = RETRY,
}) {
  const queue = createOutboxQueue({ storage, key });
  const lanes = Object.values(kinds).flatMap(({ lane }) => [lane, beside(lane)]);
  const workers = [...new Set(lanes)].map((lane) => ({ lane, failures: 0, serverErrors: 0 }));
  const sentIds = new Set();
  let open = false;
  let stopWatching;
  let takeOver;

  function laneOf(entry) {
    const { lane, standsAside } = kinds[entry.kind];
    return standsAside?.(entry) ? beside(lane) : lane;
  }

  const mayHaveArrived = (entry) =>
    isWaiting(entry) && entry.attempted && !kinds[entry.kind].isSurelyUnsent?.(entry);

  function nextIn(lane, entries = queue.entries()) {
    const awaitingGuest = [];
    for (const entry of entries.filter((each) => laneOf(each) === lane)) {
      if (!isWaiting(entry)) awaitingGuest.push(entry);
      else if (!awaitingGuest.some((held) => kinds[held.kind].holds?.(held, entry))) return entry;
    }
    return null;
  }

  // Throws once the session has changed, so that no step goes out under the next person's token.
  async function whileOpen(change) {
    if (open) await queue.change(change);
    if (!open) throw new Error('The outbox was closed');
  }

  const record = (entry, changes) => whileOpen(changeWhere(isStill(entry), changes));

  /** Saved before sending, so that no tab, and no later launch, withdraws what may have arrived. */
  async function claim(entry, lane) {
    const triedAt = firstTryOf(entry) ?? now();
    const attempted = changeWhere(isStill(entry), { attempted: true, triedAt });
    await whileOpen((entries) =>
      isStill(entry)(nextIn(lane, entries)) ? attempted(entries) : entries,
    );
    const next = nextIn(lane);
    return isStill(entry)(next) && next.attempted ? next : null;
  }

  async function finish(entry, result) {
    if (!open) return;
    const kind = kinds[entry.kind];
    kind.onSent?.(result, entry);
    if (kind.needsAnswer?.(result, entry)) return record(entry, { state: 'unsettled', result });
    sentIds.add(entry.id);
    await queue.change(removeWhere(({ id }) => id === entry.id));
    kind.onRemoved?.(entry);
  }

  async function deliver(entry) {
    const kind = kinds[entry.kind];
    if (now() - entry.queuedAt > (kind.staleAfterMinutes ?? Infinity) * 60_000) {
      const found = entry.attempted && (await kind.find(entry));
      if (found) return finish(entry, found);
      // If another tab has tried it meanwhile, it comes round again, and the server is asked.
      const isAsRead = (other) => isStill(entry)(other) && other.attempted === entry.attempted;
      return whileOpen(changeWhere(isAsRead, { state: 'stale' }));
    }

    const claimed = await claim(entry, laneOf(entry));
    if (!claimed) return;
    let { payload } = claimed;
    async function remember(patch) {
      payload = { ...payload, ...patch };
      await record(entry, { payload });
      if (!queue.entries().some(isStill(entry))) throw new Error('The entry was withdrawn');
    }
    return finish(claimed, await kind.send(claimed, { remember, firstTriedAt: firstTryOf(entry) }));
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
      const refusal = { state: 'refused', error: { ...error, message: error.message } };
      await queue.change(changeWhere(isStill(entry), refusal));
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
    // Its entry may have moved to the lane beside it.
    workers.forEach(work);
  }

  function followOtherTab() {
    queue.load();
    clearTimeout(takeOver);
    takeOver = setTimeout(() => workers.forEach(work), TAKE_OVER_AFTER_MS);
  }

  const wake = () => workers.forEach(resume);
  const adoptFormer = async () => formerKey && queue.adopt(formerKey);
  const fresh = () => ({ state: 'waiting', attempted: false, queuedAt: now() });

  return {
    store: queue.store,

    wake() {
      wake();
      // A tab of the earlier release may have queued more since this one opened, and then closed.
      adoptFormer().then(() => workers.forEach(work));
    },

    async open() {
      stopWatching = storage.watch(key, followOtherTab);
      await queue.load();
      await adoptFormer();
      open = true;
      wake();
    },

    /** Stops sending. The entries stay in storage for the same person's return. */
    close() {
      open = false;
      stopWatching();
      [takeOver, ...workers.map(({ timer }) => timer)].forEach((timer) => clearTimeout(timer));
      return queue.settled();
    },

    async add(kind, payload, id = newId()) {
      if (!kinds[kind]) throw new Error(`The outbox has no kind named ${kind}`);
      if (sentIds.has(id)) return id;
      const entry = { id, kind, payload, ...fresh() };
      const { enqueue = append } = kinds[kind];
      await queue.change((entries) =>
        entries.some((other) => other.id === id) ? entries : enqueue(entries, entry),
      );
      workers.forEach(work);
      // Its claim is saved first, so that it is on its way while the caller draws the next screen.
      await queue.settled();
      return id;
    },

    async withdraw(id) {
      const isWithdrawn = (entry) => entry.id === id && !mayHaveArrived(entry);
      const entry = (await queue.change(removeWhere(isWithdrawn))).find(isWithdrawn);
      if (!entry) return false;
      kinds[entry.kind].onRemoved?.(entry);
      wake();
      return true;
    },

    async resend(id, payload) {
      const entry = queue.entries().find((other) => other.id === id);
      // The server has used up an unsettled entry's clientId, and would only repeat its answer.
      const nextId = entry?.state === 'unsettled' ? newId() : id;
      const again = {
        id: nextId,
        payload: payload ?? entry?.payload,
        error: undefined,
        result: undefined,
        triedAt: entry && firstTryOf(entry),
        ...fresh(),
      };
      const isAsShown = (other) =>
        other.id === id && other.state === entry?.state && !isWaiting(other);
      await queue.change(changeWhere(isAsShown, again));
      wake();
      return nextId;
    },
  };
}
