import { useCallback, useState } from 'react';

const DOUBLE_TAP_MS = 400;
const UNTOUCHABLE = { pointerEvents: 'none' };

/**
 * A card that moves on leaves the next under the finger, which must not take the second of two taps.
 * Returns a style for what holds the cards, and the function to call on each tap.
 */
export function useTapPause() {
  const [paused, setPaused] = useState(false);
  const pause = useCallback(() => {
    setPaused(true);
    setTimeout(setPaused, DOUBLE_TAP_MS, false);
  }, []);
  return [paused && UNTOUCHABLE, pause];
}
