import { useLayoutEffect, useRef } from 'react';
import { useLayout } from '../../hooks/useLayout';

/** Props for the composer's `Input`: it grows with its text, and at a desk Enter sends. */
export function useMessageField(text, send) {
  const ref = useRef(null);
  const { width } = useLayout();

  // A browser's text area keeps its height, so it is measured after each change.
  useLayoutEffect(() => {
    const field = ref.current;
    if (!field) return;
    field.style.height = 'auto';
    if (text) field.style.height = `${field.scrollHeight}px`;
  }, [text, width]);

  function onKeyPress(event) {
    // 13 is Enter, but not the one that picks a word in a Japanese or Chinese keyboard.
    if (event.keyCode !== 13 || event.shiftKey || !matchMedia('(pointer: fine)').matches) return;
    event.preventDefault();
    send();
  }

  return { ref, rows: 1, onKeyPress };
}
