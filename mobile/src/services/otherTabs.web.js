const channel = new BroadcastChannel('concierge');

export const tellOtherTabs = (key) => channel.postMessage(key);

/** Calls `listener` when another tab may have changed `key`. Returns the function that stops it. */
export function watchOtherTabs(key, listener) {
  const hear = ({ data }) => data === key && listener();
  // A tab that the browser had put to sleep may have heard nothing.
  const comeBack = () => !document.hidden && listener();
  channel.addEventListener('message', hear);
  document.addEventListener('visibilitychange', comeBack);
  return () => {
    channel.removeEventListener('message', hear);
    document.removeEventListener('visibilitychange', comeBack);
  };
}
