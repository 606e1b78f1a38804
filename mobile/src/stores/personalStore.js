import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '../services/storage';
import { onSessionChange, personalKey } from './session';

// Read as the session opens, so that a store whose code loads later is whole from its first use.
let saved = null;

onSessionChange({
  async open(person) {
    saved = { key: personalKey(person, 'stores'), texts: {} };
    Object.assign(saved.texts, JSON.parse(await storage.getItem(saved.key)));
  },
  close() {
    saved = null;
  },
});

const personalStorage = createJSONStorage(() => ({
  getItem: (name) => saved?.texts[name] ?? null,
  setItem(name, text) {
    if (!saved) return;
    saved.texts[name] = text;
    // Losing a draft to a full disk is not worth interrupting the guest for.
    storage.setItem(saved.key, JSON.stringify(saved.texts)).catch(() => {});
  },
}));

/** A zustand store that is saved for whoever is signed in, and is empty for the next person. */
export function createPersonalStore(name, initializer) {
  const useStore = create(persist(initializer, { name, storage: personalStorage }));
  onSessionChange({
    open: () => useStore.persist.rehydrate(),
    close: () => useStore.setState(useStore.getInitialState(), true),
  });
  return useStore;
}
