// Gives open sheets one entry in the browser's history, so that Back closes a sheet and not its screen.
// React Navigation keeps the browser's history as long as its state's `history`, as for its drawer,
// and so takes care of a sheet that closes while a screen opens.
import { useEffect, useEffectEvent, useState } from 'react';
import { navigationRef } from './router';

const closers = [];
let hasEntry = false;

function matchHistoryToSheets() {
  if (!navigationRef.isReady()) return;
  const { history, ...state } = navigationRef.getRootState();
  hasEntry = closers.length > 0;
  if (hasEntry === Boolean(history)) return;
  navigationRef.resetRoot(hasEntry ? { ...state, history: [...state.routes, 'sheet'] } : state);
}

navigationRef.addListener('state', () => {
  const isOnEntry = Boolean(navigationRef.getRootState()?.history);
  if (hasEntry && !isOnEntry) {
    hasEntry = false;
    closers.at(-1)?.();
  } else if (isOnEntry && !hasEntry) {
    // Forward was pressed, to a sheet that is gone.
    matchHistoryToSheets();
  }
});

export function useBackToClose(onClose) {
  // A sheet that outlasts Back, to ask about unsaved text, needs its entry again.
  const [backs, setBacks] = useState(0);
  const close = useEffectEvent(() => {
    onClose();
    setBacks(backs + 1);
  });

  useEffect(() => {
    const closer = () => close();
    closers.push(closer);
    queueMicrotask(matchHistoryToSheets);
    return () => {
      closers.splice(closers.indexOf(closer), 1);
      queueMicrotask(matchHistoryToSheets);
    };
  }, [backs]);
}
