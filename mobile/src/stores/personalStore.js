import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '../services/storage';
import { onSessionChange, personalKey } from './session';

/** A zustand store that is saved for whoever is signed in, and is empty for the next person. */
export function createPersonalStore(name, initializer) {
  let key = null;
  const personalStorage = {
    getItem: () => storage.getItem(key),
    // Losing a draft to a full disk is not worth interrupting the guest for.
    setItem: (_, text) => key && storage.setItem(key, text).catch(() => {}),
  };
  const useStore = create(
    persist(initializer, {
      name,
      skipHydration: true,
      storage: createJSONStorage(() => personalStorage),
    }),
  );

  onSessionChange({
    open(person) {
      key = personalKey(person, name);
      return useStore.persist.rehydrate();
    },
    close() {
      key = null;
      useStore.setState(useStore.getInitialState(), true);
    },
  });
  return useStore;
}
