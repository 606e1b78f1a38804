import { useEffect } from 'react';
import { now } from '../../services/clock';

// This device's clock may be a little ahead of the server's, which then still says "later".
const ASK_AGAIN_MS = 2000;
// A device that sleeps stops its timers, so a long wait is taken in steps.
const LONGEST_WAIT_MS = 30_000;

/** No event says that a ticket for later has fallen due, so `refresh` is called when one has. */
export function useRefreshWhenDue(later, refresh) {
  const due = Math.min(...(later ?? []).map(({ dueAt }) => Date.parse(dueAt)));

  useEffect(() => {
    if (due === Infinity) return undefined;
    let timer;
    function check() {
      const left = due - now();
      if (left <= 0) refresh();
      timer = setTimeout(check, left <= 0 ? ASK_AGAIN_MS : Math.min(left, LONGEST_WAIT_MS));
    }
    check();
    return () => clearTimeout(timer);
  }, [due, refresh]);
}
