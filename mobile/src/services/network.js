import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from '../config/server';

/** Reports whether our own server answers: the island's Wi-Fi may have no internet behind it. */
export function watchNetwork(onChange) {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 3_000,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means that the check is still under way.
    if (isConnected === false) onChange(false);
    else if (typeof isInternetReachable === 'boolean') onChange(isInternetReachable);
  });
}

export const recheckNetwork = () => NetInfo.refresh();
