import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Android asks its newest listener first, so Back closes the top sheet and not its screen. */
export function useBackToClose(onClose) {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);
}
