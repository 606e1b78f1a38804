// The web app comes in two parts: what signing in needs, and the rest. There are only two because
// Expo moves whatever two later parts share into the first, which would then hold nearly everything.
import { onSessionChange } from '../stores/session';

const PREFETCH_AFTER_MS = 500;

let signedIn;

async function load() {
  signedIn = await import('./signedInPart');
}

onSessionChange({ open: load });

/** Fetches the rest while the guest is typing. If that fails, signing in tries again. */
export function prefetchSignedInCode() {
  setTimeout(() => load().catch(() => {}), PREFETCH_AFTER_MS);
}

export function signedInCode() {
  if (!signedIn) throw new Error('The signed-in screens could not be downloaded');
  return signedIn;
}
