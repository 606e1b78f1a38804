import { HOUR } from '@concierge/rules/resortTime';
import { storage } from '../services/storage';

// Saved, because signing in may take a reload, or a welcome card that opens another tab.
const KEY = 'tagAwaitingSignIn';

/** For a tag scanned with the phone's own camera while signed out. */
export const keepTagForSignIn = (tagCode) =>
  storage.setItem(KEY, JSON.stringify({ tagCode, scannedAt: Date.now() })).catch(() => {});

/** The tag's code, once. After an hour the guest has probably moved on. */
export async function takeKeptTag() {
  const kept = JSON.parse(await storage.getItem(KEY));
  if (!kept) return null;
  await storage.removeItem(KEY);
  return Date.now() - kept.scannedAt < HOUR ? kept.tagCode : null;
}
