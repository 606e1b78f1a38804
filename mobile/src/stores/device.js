import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { setClockCorrection } from '../services/clock';
import { storage } from '../services/storage';

/** What the device remembers whoever is signed in. */
export const useDevice = create(
  persist(() => ({ language: null, resort: null, clockCorrectionMs: 0 }), {
    name: 'device',
    skipHydration: true,
    storage: createJSONStorage(() => storage),
    // Another tab may save before it has heard from the server, so only its language is followed.
    merge: (saved, own) =>
      own.resort ? { ...own, language: saved?.language ?? own.language } : { ...own, ...saved },
  }),
);

useDevice.subscribe(({ clockCorrectionMs }) => setClockCorrection(clockCorrectionMs));

storage.watch('device', () => useDevice.persist.rehydrate());

export const correctClock = (serverTime) =>
  useDevice.setState({ clockCorrectionMs: Date.parse(serverTime) - Date.now() });
