import { useEffect } from 'react';

const DIALOG = '[aria-modal]';

/** The element, then each around it that can take the focus. */
const outwardsFrom = (element) =>
  element ? [element, ...outwardsFrom(element.parentElement?.closest('[tabindex]'))] : [];

/**
 * A browser drops the focus when its button turns busy, or moves away with its card. This gives it
 * back to the button, or else to the nearest card or column that is left, so Tab goes on from there.
 */
export function useKeptFocus() {
  useEffect(() => {
    let places = [];

    const changes = new MutationObserver(() => {
      if (document.activeElement !== document.body || document.querySelector(DIALOG)) return;
      places.find(({ isConnected }) => isConnected)?.focus({ preventScroll: true });
    });

    function remember({ key, target }) {
      if (![' ', 'Enter'].includes(key) || !target.matches('button') || target.closest(DIALOG))
        return;
      places = outwardsFrom(target);
      changes.observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ['disabled'],
      });
    }
    const forget = () => changes.disconnect();

    function forgetOnceLeft({ target }) {
      if (!places.includes(target) && !document.querySelector(DIALOG)) forget();
    }

    document.addEventListener('keydown', remember, true);
    document.addEventListener('pointerdown', forget, true);
    document.addEventListener('focusin', forgetOnceLeft, true);
    return () => {
      forget();
      document.removeEventListener('keydown', remember, true);
      document.removeEventListener('pointerdown', forget, true);
      document.removeEventListener('focusin', forgetOnceLeft, true);
    };
  }, []);
}
