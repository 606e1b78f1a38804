import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { serverUrl } from '../../config/server';
import { createHttp } from '../../services/http';

// A client of its own, so that a report never carries the session's token.
const anonymous = createHttp({ baseURL: serverUrl, getToken: () => null });

export function reportCrash(error) {
  const report = {
    name: String(error?.name ?? 'Error').slice(0, 100),
    stack: String(error?.stack ?? '').slice(0, 8000),
    platform: Platform.OS,
    appVersion: Constants.expoConfig?.version,
  };
  return anonymous.post('/diagnostics', report).catch(() => {});
}
