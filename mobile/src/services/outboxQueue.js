import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { savedFormat } from './savedFormat.js';

/** Each takes the saved entries and returns the next version's. A new kind needs one too. */
const MIGRATIONS = [];

const without = (entries, others) =>
  entries.filter(({ id }) => !others.some((each) => each.id === id));

/**
 * One person's unsent entries, oldest first. A browser's tabs share them, so each change is a
 * function of the entries, and is applied to what storage holds at that moment.
 */
export function createOutboxQueue({ storage, key, migrations = MIGRATIONS }) {
  const format = savedFormat({ firstVersion: 1, migrations });
  const store = createStore(() => ({ entries: [], saveFailed: false, keptForNewerApp: 0 }));
  const entries = () => store.getState().entries;
  const inTurn = pLimit(1);
  // What storage refused. The entries still go out from memory, and the next change tries again.
  let unsaved = [];
  let keptForNewerApp = 0;

  const toText = (list) => JSON.stringify({ version: format.version, entries: list });

  function fromText(text) {
    const saved = JSON.parse(text);
    const list = saved ? format.upgrade(saved.entries, saved.version) : [];
    keptForNewerApp = list ? 0 : saved.entries.length;
    return list ?? [];
  }

  const withUnsaved = (text) => unsaved.reduce((result, change) => change(result), fromText(text));
  const show = (list) =>
    store.setState({
      entries: list,
      saveFailed: unsaved.length > 0 && list.length > 0,
      keptForNewerApp,
    });

  async function apply(change) {
    let before = entries();
    try {
      await storage.update(key, (text) => {
        before = withUnsaved(text);
        if (keptForNewerApp > 0) throw new Error('What a newer app queued is kept for it');
        return toText(change(before));
      });
      unsaved = [];
    } catch {
      unsaved.push(change);
    }
    show(change(before));
    return before;
  }

  /** Moves here what is saved under another key. It leaves there only once it is saved here. */
  async function adopt(formerKey) {
    const former = JSON.parse(await storage.getItem(formerKey));
    if (!former?.entries.length) return;
    const found = format.upgrade(former.entries, former.version);
    await apply((list) => [...list, ...without(found, list)]);
    if (unsaved.length > 0) return;
    await storage.update(formerKey, (text) =>
      JSON.stringify({ ...former, entries: without(JSON.parse(text).entries, found) }),
    );
  }

  return {
    store,
    entries,
    /** Resolves with the entries as the change found them. */
    change: (change) => inTurn(() => apply(change)),
    // A failed read loses nothing: the next change starts from storage again.
    load: () => inTurn(async () => show(withUnsaved(await storage.getItem(key)))).catch(() => {}),
    adopt: (formerKey) => inTurn(() => adopt(formerKey)).catch(() => {}),
    settled: () => inTurn(() => {}),
  };
}
