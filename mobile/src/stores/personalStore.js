import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { savedFormat } from '../services/savedFormat';
import { storage } from '../services/storage';
import { onSessionChange, personalKey } from './session';

const stores = new Map();
let savedStores = null;

const versionOf = (text) => (text ? JSON.parse(text).version : 0);

/** All of one person's stores, as texts by name under one key, which a browser's tabs share. */
function openSavedStores(key) {
  let texts = {};
  const unsaved = {};
  let lastSave;

  async function load() {
    const saved = JSON.parse(await storage.getItem(key));
    const before = texts;
    texts = { ...saved, ...unsaved };
    stores.forEach((store, name) => texts[name] !== before[name] && store.persist.rehydrate());
  }

  // Only what this tab changed is written, so that another tab's stores stay as it left them.
  async function save(name, text) {
    await storage.update(key, (savedText) => {
      const saved = JSON.parse(savedText);
      if (versionOf(saved?.[name]) > versionOf(text)) throw new Error('Kept for a newer app');
      return JSON.stringify({ ...saved, [name]: text });
    });
    if (unsaved[name] === text) delete unsaved[name];
  }

  const stopWatching = storage.watch(key, () => load().catch(() => {}));

  return {
    load,
    get: (name) => texts[name],
    set(name, text) {
      texts[name] = unsaved[name] = text;
      // Losing a cart to a full disk is not worth interrupting the guest for.
      lastSave = save(name, text).catch(() => {});
    },
    close() {
      stopWatching();
      return lastSave;
    },
  };
}

const emptyStores = () => stores.forEach((store) => store.setState(store.getInitialState(), true));

// Read as the session opens, so that a store whose code loads later is whole from its first use.
onSessionChange({
  open(person) {
    // A step that outlasted the last session may have written since it closed.
    emptyStores();
    savedStores = openSavedStores(personalKey(person, 'stores'));
    return savedStores.load();
  },
  close() {
    const closing = savedStores;
    savedStores = null;
    emptyStores();
    return closing.close();
  },
});

const personalStorage = createJSONStorage(() => ({
  getItem: (name) => savedStores?.get(name) ?? null,
  setItem: (name, text) => savedStores?.set(name, text),
}));

/**
 * A zustand store that is saved for whoever is signed in, and is empty for the next person.
 * Each of `migrations` takes the saved state and returns the next version's.
 */
export function createPersonalStore(name, initializer, migrations = []) {
  const { version, upgrade } = savedFormat({ firstVersion: 0, migrations });
  // Not merged with this tab's state, which would bring back what another tab has removed.
  const merge = (saved) => ({ ...initializer(), ...saved });
  const options = { name, storage: personalStorage, merge, version, migrate: upgrade };
  stores.set(name, create(persist(initializer, options)));
  return stores.get(name);
}
