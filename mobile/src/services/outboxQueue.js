import { createStore } from 'zustand/vanilla';
import { createTurns } from './turns.js';

const FORMAT_VERSION = 1;

const toText = (entries) => JSON.stringify({ version: FORMAT_VERSION, entries });

function fromText(text) {
  const saved = JSON.parse(text);
  return saved?.version === FORMAT_VERSION ? saved.entries : [];
}

/**
 * One person's unsent entries, oldest first. A browser's tabs share them, so each change is a
 * function of the entries, and is applied to what storage holds at that moment.
 */
export function createOutboxQueue({ storage, key }) {
  const store = createStore(() => ({ entries: [], saveFailed: false }));
  const entries = () => store.getState().entries;
  const inTurn = createTurns();
  // What storage refused. The entries still go out from memory, and the next change tries again.
  let unsaved = [];

  const withUnsaved = (text) => unsaved.reduce((result, change) => change(result), fromText(text));
  const show = (list) =>
    store.setState({ entries: list, saveFailed: unsaved.length > 0 && list.length > 0 });

  async function apply(change) {
    let before = entries();
    try {
      await storage.update(key, (text) => toText(change((before = withUnsaved(text)))));
      unsaved = [];
    } catch {
      unsaved.push(change);
    }
    show(change(before));
    return before;
  }

  return {
    store,
    entries,
    /** Resolves with the entries as the change found them. */
    change: (change) => inTurn(() => apply(change)),
    // A failed read loses nothing: the next change starts from storage again.
    load: () => inTurn(async () => show(withUnsaved(await storage.getItem(key)))).catch(() => {}),
    settled: () => inTurn(() => {}),
  };
}
