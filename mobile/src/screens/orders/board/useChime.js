import { useEffect, useRef, useState } from 'react';
import { openChime } from '../../../services/chime';

const REPEAT_MS = 6000;

/**
 * Rings at once for each new `newestCallId`, and again and again until there is none. Returns
 * whether the sound is blocked.
 */
export function useChime(newestCallId) {
  const chime = useRef(null);
  const [blocked, setBlocked] = useState(false);

  useEffect(() => {
    chime.current = openChime({ onBlockedChange: setBlocked });
    return chime.current.close;
  }, []);

  useEffect(() => {
    if (!newestCallId || blocked) return undefined;
    chime.current.play();
    const timer = setInterval(chime.current.play, REPEAT_MS);
    return () => clearInterval(timer);
  }, [newestCallId, blocked]);

  return blocked;
}
