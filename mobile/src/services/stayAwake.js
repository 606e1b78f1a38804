import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android refuses while the app has no window, and the app works all the same.
const carryOn = () => {};

/** Keeps the screen on until the returned function is called. */
export function stayAwake() {
  activateKeepAwakeAsync().catch(carryOn);
  return () => {
    deactivateKeepAwake().catch(carryOn);
  };
}
