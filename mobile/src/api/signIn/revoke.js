import pLimit from 'p-limit';
import { secureStorage } from '../../services/secureStorage';
import { api } from '../client';

const KEY = 'concierge.signedOut';
// The keychain may refuse a value of over 2 kB.
const MOST_KEPT = 20;
const UNKNOWN_TOKEN = 401;

const inTurn = pLimit(1);
const waiting = async () => JSON.parse(await secureStorage.getItem(KEY)) ?? [];

const changeWaiting = (change) =>
  inTurn(async () => {
    const tokens = change(await waiting()).slice(-MOST_KEPT);
    if (tokens.length > 0) await secureStorage.setItem(KEY, JSON.stringify(tokens));
    else await secureStorage.removeItem(KEY);
  }).catch(() => {});

async function tellServer(token) {
  const isRevoked = await api.delete('/auth/session', { token }).then(
    () => true,
    ({ status }) => status === UNKNOWN_TOKEN,
  );
  if (isRevoked) await changeWaiting((tokens) => tokens.filter((each) => each !== token));
}

/** Keeps the token until the server has heard, so that no device list shows a phone that has left. */
export async function revoke(token) {
  await changeWaiting((tokens) => [...tokens, token]);
  await tellServer(token);
}

export async function revokeWaiting() {
  for (const token of await waiting().catch(() => [])) await tellServer(token);
}
