import { useEffect, useRef, useState } from 'react';
import { arrange, follow, isGap, isTidy, tidy } from './arrangement';

const HAND_GONE_MS = 2000;
const LULL_MS = 1500;
// In a rush there may be no lull, and the gaps would push the work out of sight.
const LONGEST_UNTIDY_MS = 10_000;
const CHECK_EVERY_MS = 250;

const now = () => performance.now();

function withChanges(board, work) {
  const followed = follow(board, work, now());
  // With no ticket left to aim at, there is nothing to keep still.
  const isClear = followed.slots.slice(0, board.slots.length).every(isGap);
  return { ...(isClear ? tidy(followed, now()) : followed), work, changedAt: now() };
}

/**
 * The board's arrangement for `work`, `{tickets, finished}`, held still while a hand is at it.
 * Call `noteHand` at each touch.
 */
export function useArrangement(work) {
  const [board, setBoard] = useState(() => ({ ...arrange(work.tickets), work, changedAt: 0 }));
  const touchedAt = useRef(-Infinity);
  const tidyAt = useRef(0);
  if (board.work !== work) setBoard(withChanges(board, work));

  const tidyNow = () => setBoard((held) => ({ ...held, ...tidy(held, now()) }));

  useEffect(() => {
    const timer = setInterval(() => {
      const time = now();
      const isLull = time - board.changedAt > LULL_MS || time - tidyAt.current > LONGEST_UNTIDY_MS;
      if (!isTidy(board, time)) {
        if (!isLull || time - touchedAt.current < HAND_GONE_MS) return;
        tidyNow();
      }
      tidyAt.current = time;
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [board]);

  function noteHand() {
    touchedAt.current = now();
  }
  return { ...board, noteHand, tidyNow };
}
