import { useEffect } from 'react';
import { now } from '../../services/clock';

// One long timer would miss a correction of the clock, or the time that a device spent asleep.
const CHECK_EVERY_MS = 2000;

/** No event says that a ticket for later has fallen due, so `refresh` is called while one has. */
export function useRefreshWhenDue(later, refresh) {
  const due = Math.min(...(later ?? []).map(({ dueAt }) => Date.parse(dueAt)));

  useEffect(() => {
    if (due === Infinity) return undefined;
    const timer = setInterval(() => now() >= due && refresh(), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [due, refresh]);
}
