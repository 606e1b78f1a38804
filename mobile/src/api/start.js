import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { onUncaughtError } from '../services/crashes';
import { watchNetwork } from '../services/network';
import { watchReleases } from '../services/releases';
import { useConnection } from '../stores/connection';
import { useDevice } from '../stores/device';
import { offerRelease } from '../stores/feedback';
import { closeOutbox, openOutbox, outbox } from '../stores/outbox';
import { onSessionChange, restoreSession } from '../stores/session';
import { reportCrash } from './diagnostics';
import { eventTables } from './events';
import { closeSocket, openSocketFor, wakeSocket } from './live';
import { outboxKinds } from './outbox';
import { forgetQueries, restoreQueries } from './savedQueries';

onSessionChange({
  async open(person) {
    // The cache comes first: both the outbox and the socket write into it.
    await restoreQueries(person).catch(() => {});
    openSocketFor(person, eventTables);
    await openOutbox(person, outboxKinds);
  },
  close(ending) {
    closeSocket();
    return Promise.all([closeOutbox(ending), forgetQueries(ending)]);
  },
});

function catchUp() {
  wakeSocket();
  outbox.wake();
}

/** Follows the network, the foreground, releases and crashes. Returns the function that stops. */
export function watchDevice() {
  const stopNetwork = watchNetwork((online) => {
    useConnection.setState({ online });
    onlineManager.setOnline(online);
    if (online) catchUp();
  });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') catchUp();
  });
  const stopReleases = watchReleases(offerRelease);
  const stopReporting = onUncaughtError(reportCrash);
  return () => {
    stopNetwork();
    stopReleases();
    stopReporting();
    appState.remove();
  };
}

/** Loads what the device has saved. If it cannot be read, the app starts signed out. */
export async function restoreDevice() {
  await useDevice.persist.rehydrate();
  await restoreSession().catch(() => {});
}
