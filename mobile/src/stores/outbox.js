import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { now } from '../services/clock';
import { newId } from '../services/ids';
import { createOutbox } from '../services/outbox';
import { storage } from '../services/storage';
import { isKnownOnline } from './connection';
import { hasStayEnded, personalKey } from './session';

const EMPTY = { entries: [], saveFailed: false, keptForNewerApp: 0 };

/** Mirrors the signed-in person's outbox. Each person gets a new one, so nothing carries over. */
const useOutbox = create(() => EMPTY);
let current = null;

export function openOutbox(person, kinds) {
  // Apart from release 1.1.0's: a tab still running it would send newer entries without their new fields.
  const keys = { key: personalKey(person, 'unsent'), formerKey: personalKey(person, 'outbox') };
  // What has been tried can no longer be withdrawn, so nothing is tried on a guess.
  const sender = createOutbox({ kinds, storage, ...keys, now, newId, isOnline: isKnownOnline });
  const unsubscribe = sender.store.subscribe((state) => useOutbox.setState(state));
  current = { sender, kinds, unsubscribe };
  return sender.open();
}

export async function closeOutbox({ wipe }) {
  const { sender, kinds, unsubscribe } = current;
  const unsent = outbox.entries();
  current = null;
  unsubscribe();
  useOutbox.setState(EMPTY);
  await sender.close();
  if (wipe) unsent.forEach((entry) => kinds[entry.kind].onRemoved?.(entry));
}

export const outbox = {
  async add(kind, payload, id) {
    if (hasStayEnded()) throw Object.assign(new Error(), { status: 403, error: 'stay_ended' });
    return current.sender.add(kind, payload, id);
  },
  withdraw: (id) => current.sender.withdraw(id),
  resend: (id, payload) => current.sender.resend(id, payload),
  wake: () => current?.sender.wake(),
  entries: () => useOutbox.getState().entries,
  unsentCount: () => outbox.entries().length + useOutbox.getState().keptForNewerApp,
};

export const useOutboxEntries = (...kinds) =>
  useOutbox(useShallow(({ entries }) => entries.filter((entry) => kinds.includes(entry.kind))));
export const useOutboxSaveFailed = () => useOutbox(({ saveFailed }) => saveFailed);
