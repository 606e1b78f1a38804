import { useLayoutEffect, useRef } from 'react';
import { useLayout } from '../../hooks/useLayout';

// A browser's text area keeps its height, so it is measured after each change.
export function useGrowingField(text, heights) {
  const ref = useRef(null);
  const { width } = useLayout();

  useLayoutEffect(() => {
    const field = ref.current;
    if (!field) return;
    field.style.height = 'auto';
    field.style.height = `${field.scrollHeight}px`;
  }, [text, width]);

  return { ref, rows: 1, inputStyle: heights };
}
