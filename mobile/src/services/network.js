import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from '../config/server';

const ANSWER_WITHIN_MS = 15_000;
const ASK_AGAIN_MS = { online: 60_000, offline: 3_000 };

function askServer(request) {
  const limit = setTimeout(() => request.abort(), ANSWER_WITHIN_MS);
  return fetch(`${serverUrl}/health`, { method: 'HEAD', cache: 'no-cache', signal: request.signal })
    .then(({ ok }) => ok)
    .catch(() => false)
    .finally(() => clearTimeout(limit));
}

/** Reports whether our own server answers: the island's Wi-Fi may have no internet behind it. */
export function watchNetwork(onChange) {
  let latest;
  let timer;

  function stopAsking() {
    latest?.abort();
    latest = null;
    clearTimeout(timer);
  }

  async function check(network) {
    stopAsking();
    if (network.isConnected === false) return onChange(false);

    const request = (latest = new AbortController());
    const online = await askServer(request);
    if (request !== latest) return;
    timer = setTimeout(() => check(network), ASK_AGAIN_MS[online ? 'online' : 'offline']);
    onChange(online);
  }

  // NetInfo's own check is no use: on Android the system's verdict on the internet overrides it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(check);
  return () => {
    unsubscribe();
    stopAsking();
  };
}

export const recheckNetwork = () => NetInfo.refresh();
