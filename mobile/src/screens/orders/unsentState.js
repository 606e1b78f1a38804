const LOOKS = {
  notSent: { icon: 'clock-outline', tone: 'warning' },
  checking: { icon: 'sync', tone: 'info' },
  stale: { icon: 'help-circle-outline', tone: 'warning' },
  refused: { icon: 'alert-outline', tone: 'danger' },
};

/** `{ name, icon, tone }` for an order in the outbox. `name` is a key under `orders.unsent`. */
export function unsentState({ state, attempted }) {
  const waiting = attempted ? 'checking' : 'notSent';
  const name = state === 'waiting' ? waiting : state;
  return { name, ...LOOKS[name] };
}
