import { createStore } from 'zustand/vanilla';

const FORMAT_VERSION = 1;

/** One person's unsent entries, oldest first, written to storage after every change. */
export function createOutboxQueue({ storage, key }) {
  const store = createStore(() => ({ entries: [], sent: {}, saveFailed: false }));
  const entries = () => store.getState().entries;
  let lastSave = Promise.resolve();

  async function write() {
    try {
      await storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, entries: entries() }));
      store.setState({ saveFailed: false });
    } catch {
      // The entries still go out from memory; the guest is told to keep the app open.
      store.setState({ saveFailed: entries().length > 0 });
    }
  }

  function change(state) {
    store.setState(state);
    lastSave = lastSave.then(write);
    return lastSave;
  }

  return {
    store,
    entries,
    find: (id) => entries().find((entry) => entry.id === id),
    saved: () => lastSave,
    async load() {
      const saved = JSON.parse(await storage.getItem(key));
      if (saved?.version === FORMAT_VERSION) store.setState({ entries: saved.entries });
    },
    append: (entry) => change({ entries: [...entries(), entry] }),
    update: (id, changes) =>
      change({
        entries: entries().map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)),
      }),
    remove: (id, record) =>
      change({
        entries: entries().filter((entry) => entry.id !== id),
        sent: { ...store.getState().sent, [id]: record },
      }),
  };
}
