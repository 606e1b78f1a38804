import { createContext, useContext, useEffect, useState } from 'react';
import { useDevice } from '../../stores/device';
import { startLanguage } from '../../stores/language';
import { restoreSession } from '../../stores/session';

/** True in the web build, whose entry restores the app before anything is drawn. */
export const AlreadyRestored = createContext(false);

/** Loads what the device saved. If that cannot be read, the app starts signed out. */
export const restoreApp = () =>
  Promise.resolve(useDevice.persist.rehydrate())
    .then(restoreSession)
    .catch(() => {})
    .then(() => startLanguage());

export function useRestored() {
  const [restored, setRestored] = useState(useContext(AlreadyRestored));
  useEffect(() => {
    if (!restored) restoreApp().then(() => setRestored(true));
  }, [restored]);
  return restored;
}
