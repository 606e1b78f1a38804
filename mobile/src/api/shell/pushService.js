import { i18n } from '../../locales';
import { newId } from '../../services/ids';
import { systemNotifications } from '../../services/systemNotifications';
import { onSessionChange } from '../../stores/session';
import { api } from '../client';
import { onEvent } from '../live';
import { bannerFor } from './banners';

const receivers = new Set();
const lastSaid = new Map();
let stops = [];

const tellReceivers = (notice) => receivers.forEach((receiver) => receiver(notice));

// Local notifications work without the token, and the next start sends it again.
const saveToken = (pushToken) => api.patch('/guest/push-token', { pushToken }).catch(() => {});

async function raise(notice, event, isOnScreen) {
  // An order is announced again for changes that leave its status as it was.
  const gist = notice.gist ?? `${event.id} ${event.status} ${event.start}`;
  if (lastSaid.get(notice.id) === gist) return;
  lastSaid.set(notice.id, gist);

  if (isOnScreen(notice)) return;
  tellReceivers({ ...notice, shown: await systemNotifications.show(notice) });
}

function stopListening() {
  stops.forEach((stop) => stop());
  stops = [];
  lastSaid.clear();
  return systemNotifications.clear();
}

onSessionChange({ close: stopListening });

/** The local version: it raises notifications from socket events, so only while the app runs. */
export const PushService = {
  /** Starts notifying, except of what `isOnScreen(notice)` says that the guest already sees. */
  async register({ isOnScreen }) {
    stops.forEach((stop) => stop());
    stops = [
      systemNotifications.onTap((path) => tellReceivers({ path, tapped: true })),
      ...Object.entries(bannerFor).map(([type, describe]) =>
        onEvent(type, (event) => {
          const notice = describe(event);
          if (notice) raise(notice, event, isOnScreen);
        }),
      ),
    ];
    await Promise.all([
      saveToken(`local:${newId()}`),
      systemNotifications.prepare(i18n.t('shell.banners.channel')),
    ]);
  },

  /**
   * Calls `receiver({ title, body, path, shown })` for each notification, and
   * `receiver({ path, tapped })` when one is tapped. Returns the function that stops listening.
   */
  onReceive(receiver) {
    receivers.add(receiver);
    return () => receivers.delete(receiver);
  },

  unregister: () => Promise.all([stopListening(), saveToken(null)]),
};
