import { backoffMs } from './backoff.js';

export const SOCKET_TIMINGS = {
  helloWithinMs: 15_000,
  pingAfterQuietMs: 20_000,
  pongWithinMs: 8_000,
  retry: { firstMs: 1_000, longestMs: 15_000 },
};

const SESSION_ENDINGS = { 4401: 'signed_out', 4403: 'stay_ended' };

/**
 * Keeps one session's socket open, and delivers each logged event once and in order.
 *
 * `onResync` means that events may have been missed, so everything must be fetched again.
 * `onRefused` means that a connection failed before its hello. A browser hides the reason, which
 * may be a revoked token.
 */
export function createRealtime({
  openSocket,
  onEvent,
  onHello,
  onResync,
  onLiveChange,
  onRefused,
  onSessionEnd,
  timings = SOCKET_TIMINGS,
}) {
  let socket = null;
  let live = false;
  let lastId = null;
  let helloId = null;
  let failures = 0;
  let awaitingPong = false;
  let timer;

  function after(delayMs, action) {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function setLive(value) {
    if (live === value) return;
    live = value;
    onLiveChange(value);
  }

  function connect() {
    socket = openSocket(lastId);
    socket.onmessage = (message) => receive(JSON.parse(message.data));
    socket.onclose = ({ code }) => closed(code);
    socket.onerror = () => {}; // A close always follows.
    after(timings.helloWithinMs, reconnectLater);
  }

  function disconnect() {
    clearTimeout(timer);
    if (socket) {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    }
    socket = null;
    awaitingPong = false;
    setLive(false);
  }

  function reconnectLater() {
    disconnect();
    failures += 1;
    after(backoffMs(failures, timings.retry), connect);
  }

  function closed(code) {
    if (SESSION_ENDINGS[code]) {
      disconnect();
      onSessionEnd(SESSION_ENDINGS[code]);
      return;
    }
    const refused = !live;
    reconnectLater();
    if (refused) onRefused();
  }

  function ping() {
    if (awaitingPong) return;
    awaitingPong = true;
    socket.send(JSON.stringify({ type: 'ping' }));
    after(timings.pongWithinMs, reconnectLater);
  }

  function startAfresh() {
    lastId = helloId;
    onResync();
  }

  function receive({ id, type, data }) {
    awaitingPong = false;
    after(timings.pingAfterQuietMs, ping);

    if (type === 'hello') {
      failures = 0;
      helloId = data.lastId;
      setLive(true);
      onHello(data);
      // A log that is behind us belongs to a server restored from a backup.
      if (lastId === null || helloId < lastId) startAfresh();
    } else if (type === 'resync') {
      startAfresh();
    } else if (type === 'pong') {
      // Keeps a quiet phone's place near the end of the log.
      lastId = Math.max(lastId, data?.lastId ?? 0);
    } else if (id === undefined || id > lastId) {
      lastId = id ?? lastId;
      onEvent(type, data);
    }
  }

  return {
    /** Connects now, or checks a connection that may have died while the phone slept. */
    wake() {
      if (live) ping();
      else if (!socket) connect();
    },
    stop: disconnect,
    send(type, data) {
      if (live) socket.send(JSON.stringify({ type, data }));
      return live;
    },
  };
}
