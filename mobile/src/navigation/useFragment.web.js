import { useSyncExternalStore } from 'react';

function watch(listener) {
  window.addEventListener('hashchange', listener);
  return () => window.removeEventListener('hashchange', listener);
}

/** React Navigation leaves a browser's fragment where it is, and tells no screen of it. */
export const useFragment = () => useSyncExternalStore(watch, () => location.hash.slice(1));
