import { useCallback, useEffect, useRef, useState } from 'react';
import { openChime } from '../../../services/chime';
import { haptics } from '../../../services/haptics';

/**
 * Rings and vibrates for each of `callIds` that is new, and again every `repeatMs` while that is
 * given. Returns whether the sound is blocked.
 */
export function useChime(callIds, repeatMs) {
  const chime = useRef(null);
  const rungFor = useRef([]);
  const [blocked, setBlocked] = useState(false);

  const ring = useCallback(() => {
    chime.current.play();
    haptics.call();
  }, []);

  useEffect(() => {
    chime.current = openChime({ onBlockedChange: setBlocked });
    return chime.current.close;
  }, []);

  useEffect(() => {
    // What came in silence rings once the sound is back.
    if (!blocked) rungFor.current = [];
  }, [blocked]);

  useEffect(() => {
    if (callIds.some((id) => !rungFor.current.includes(id))) ring();
    rungFor.current = callIds;
  }, [callIds, blocked, ring]);

  useEffect(() => {
    if (!repeatMs) return undefined;
    const timer = setInterval(ring, repeatMs);
    return () => clearInterval(timer);
  }, [repeatMs, ring]);

  return blocked;
}
