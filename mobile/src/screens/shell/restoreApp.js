import { useEffect, useState } from 'react';
import { useDevice } from '../../stores/device';
import { startLanguage } from '../../stores/language';
import { restoreSession } from '../../stores/session';

let restoring;

/** Loads what the device saved, once. If that cannot be read, the app starts signed out. */
export const restoreApp = () =>
  (restoring ??= Promise.resolve(useDevice.persist.rehydrate())
    .then(restoreSession)
    .catch(() => {})
    .then(() => startLanguage()));

export function useRestored() {
  const [restored, setRestored] = useState(false);
  useEffect(() => void restoreApp().then(() => setRestored(true)), []);
  return restored;
}
