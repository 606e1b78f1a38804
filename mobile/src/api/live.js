import { serverUrl } from '../config/server';
import { recheckNetwork } from '../services/network';
import { createRealtime } from '../services/realtime';
import { isOnline, useConnection } from '../stores/connection';
import { correctClock } from '../stores/device';
import { outbox } from '../stores/outbox';
import { currentToken, hasStayEnded, refreshPerson, setStayEnded } from '../stores/session';
import { api, heedSessionEnd } from './client';
import { refetch } from './queryClient';

const listeners = new Set();
let realtime = null;

/** For what is not cached, such as typing. Returns the function that stops listening. */
export function onEvent(type, listener) {
  const entry = { type, listener };
  listeners.add(entry);
  return () => listeners.delete(entry);
}

export const sendEvent = (type, data) => realtime?.send(type, data) ?? false;

export const wakeSocket = () => realtime?.wake();

// The client acts on a refusal by itself, and any other failure tells us nothing.
const checkSession = () =>
  api.get('/auth/session').then(
    ({ data }) => refreshPerson(data),
    () => {},
  );

function openSocket(since) {
  const query = `token=${encodeURIComponent(currentToken())}${since === null ? '' : `&since=${since}`}`;
  return new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws?${query}`);
}

export function openSocketFor(person, eventHandlers) {
  closeSocket();
  realtime = createRealtime({
    openSocket,
    onEvent(type, data) {
      eventHandlers[type]?.(data, person);
      listeners.forEach((entry) => entry.type === type && entry.listener(data));
    },
    onHello({ serverTime }) {
      correctClock(serverTime);
      // The desk has extended the stay, and what was refused meanwhile can be had again.
      if (hasStayEnded()) refetch([]);
      setStayEnded(false);
      outbox.wake();
      if (person.role === 'staff') checkSession(); // Their department may have changed.
    },
    onResync: () => refetch([]),
    onLiveChange(live) {
      useConnection.setState({ live });
      if (live !== isOnline()) recheckNetwork();
    },
    async onRefused() {
      const refused = realtime;
      await checkSession();
      if (hasStayEnded()) refused.stop();
    },
    onSessionEnd: heedSessionEnd,
  });
  realtime.wake();
}

export function closeSocket() {
  realtime?.stop();
  realtime = null;
}
