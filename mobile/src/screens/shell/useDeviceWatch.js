import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { reportCrash } from '../../api/operations/crashes';
import { revokeWaiting } from '../../api/signIn/revoke';
import { onUncaughtError } from '../../services/crashes';
import { watchNetwork } from '../../services/network';
import { watchReleases } from '../../services/releases';
import { useConnection } from '../../stores/connection';
import { offerRelease } from '../../stores/feedback';

function setOnline(online) {
  useConnection.setState({ online, checked: true });
  onlineManager.setOnline(online);
  if (online) revokeWaiting();
}

function watchForeground() {
  const watch = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => watch.remove();
}

export function useDeviceWatch() {
  useEffect(() => watchNetwork(setOnline), []);
  useEffect(() => watchReleases(offerRelease), []);
  useEffect(() => onUncaughtError(reportCrash), []);
  useEffect(watchForeground, []);
}
