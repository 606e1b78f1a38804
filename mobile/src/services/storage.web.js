import { del, get, keys, set, update } from 'idb-keyval';
import { tellOtherTabs, watchOtherTabs } from './otherTabs.web';

// IndexedDB, because a large menu would fill localStorage and leave no room for the outbox.
// Its transactions also hold across tabs, and unlike navigator.locks they work over plain HTTP.
export const storage = {
  getItem: async (key) => (await get(key)) ?? null,
  setItem: (key, text) => set(key, text).then(() => tellOtherTabs(key)),
  removeItem: (key) => del(key),
  keys: () => keys(),
  update: (key, change) =>
    update(key, (text) => change(text ?? null)).then(() => tellOtherTabs(key)),
  watch: watchOtherTabs,
};
