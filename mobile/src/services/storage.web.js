import { del, get, keys, set } from 'idb-keyval';

// IndexedDB, because a large menu would fill localStorage and leave no room for the outbox.
export const storage = {
  getItem: async (key) => (await get(key)) ?? null,
  setItem: (key, text) => set(key, text),
  removeItem: (key) => del(key),
  keys: () => keys(),
};
