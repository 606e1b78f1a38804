import { useEffect, useReducer } from 'react';
import { now } from '../services/clock';

/** The server's time in milliseconds. The component draws again every `everyMs`. */
export function useNow(everyMs = 30_000) {
  const [, tick] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now();
}
