// WebKit refuses until the page is touched, and every browser lets go when the page is hidden.
const CHANCES = ['click', 'keyup', 'visibilitychange'];

export function stayAwake() {
  let held = Promise.resolve();

  // Over plain HTTP there is no such lock, and a low battery may refuse it.
  const request = () => navigator.wakeLock?.request('screen').catch(() => {});
  const ask = () => {
    held = held.then((lock) => (lock && !lock.released ? lock : request()));
  };

  ask();
  CHANCES.forEach((chance) => document.addEventListener(chance, ask, true));
  return () => {
    CHANCES.forEach((chance) => document.removeEventListener(chance, ask, true));
    held.then((lock) => lock?.release());
  };
}
