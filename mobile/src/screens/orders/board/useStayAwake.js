import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

// A browser may refuse, over plain HTTP or on a low battery, and the board works all the same.
const carryOn = () => {};

/** Unlike `useKeepAwake`, asks again on each return: a browser lets go whenever the page is hidden. */
export function useStayAwake() {
  useEffect(() => {
    const stayAwake = () => activateKeepAwakeAsync().catch(carryOn);
    stayAwake();
    const returns = AppState.addEventListener(
      'change',
      (state) => state === 'active' && stayAwake(),
    );
    return () => {
      returns.remove();
      deactivateKeepAwake().catch(carryOn);
    };
  }, []);
}
