import { useEffect, useRef, useState } from 'react';
import { onEvent, sendEvent } from '../../api/live';
import { now } from '../../services/clock';

const SEND_EVERY_MS = 3000;
const SHOWN_FOR_MS = 5000;

export function useOtherIsTyping(threadId) {
  const [typing, setTyping] = useState(false);

  useEffect(() => {
    let timer;
    const show = (isTyping) => (event) => {
      if (event.threadId !== threadId) return;
      clearTimeout(timer);
      setTyping(isTyping);
      if (isTyping) timer = setTimeout(() => setTyping(false), SHOWN_FOR_MS);
    };
    const stops = [onEvent('typing', show(true)), onEvent('message.new', show(false))];
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [threadId]);

  return typing;
}

/** Returns the function to call on each keystroke. */
export function useTellTyping(threadId) {
  const lastSentAt = useRef(0);
  return () => {
    if (!threadId || now() - lastSentAt.current < SEND_EVERY_MS) return;
    lastSentAt.current = now();
    sendEvent('typing', { threadId });
  };
}
