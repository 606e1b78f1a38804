export function onUncaughtError(listener) {
  const hear = ({ error }) => error && listener(error);
  window.addEventListener('error', hear);
  return () => window.removeEventListener('error', hear);
}

/** React remembers a screen whose code failed to download, so only a reload asks for it again. */
export const recoverFromCrash = () => window.location.reload();
