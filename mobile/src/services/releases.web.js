// The first screen gets the connection to itself before the rest of the app is saved.
const SAVE_AFTER_MS = 2_000;
const CHECK_EVERY_MS = 15 * 60_000;

function switchTo(worker) {
  // Another tab has already let it take over, or a later release has replaced it.
  if (['activated', 'redundant'].includes(worker.state)) return location.reload();
  worker.postMessage({ type: 'SKIP_WAITING' });
  worker.addEventListener('statechange', () => worker.state === 'activated' && location.reload());
}

async function register(onRelease) {
  const registration = await navigator.serviceWorker.register('/app/sw.js');
  const offerIfWaiting = () => {
    const { waiting, active } = registration;
    if (waiting && active) onRelease(() => switchTo(waiting));
  };
  const follow = () => registration.installing?.addEventListener('statechange', offerIfWaiting);
  registration.addEventListener('updatefound', follow);
  follow();
  offerIfWaiting();
}

/**
 * Installs the service worker, and calls `onRelease(install)` once a new release is downloaded.
 * It is never swapped in under someone's hands: it waits for `install`, or for the app to close.
 */
export function watchReleases(onRelease) {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !navigator.serviceWorker) return () => {};

  const check = async () => {
    const registration = await navigator.serviceWorker.getRegistration();
    await registration?.update();
  };
  const checkQuietly = () => check().catch(() => {});
  const first = setTimeout(() => register(onRelease).catch(() => {}), SAVE_AFTER_MS);
  const later = setInterval(checkQuietly, CHECK_EVERY_MS);
  document.addEventListener('visibilitychange', checkQuietly);

  return () => {
    clearTimeout(first);
    clearInterval(later);
    document.removeEventListener('visibilitychange', checkQuietly);
  };
}
