import { useEffect, useMemo, useState } from 'react';

// Longer than a frame or two, and too short for a thumb to get from a chip to a scroll.
const REST_AFTER_MS = 150;
const LEAST_HEADING_HEIGHT = 30;

function enoughToFill(rows, height, leastDishHeight) {
  let filled = 0;
  const last = rows.findIndex(({ type }) => {
    filled += type === 'dish' ? leastDishHeight : LEAST_HEADING_HEIGHT;
    return filled >= height;
  });
  return last < 0 ? rows : rows.slice(0, last + 1);
}

/**
 * For a moment after the filters change, only the rows that fill the screen. The list then draws
 * nothing out of sight before it answers, however long the menu and however far it was scrolled.
 */
export function useFirstScreenful(rows, { filters, height, leastDishHeight }) {
  const [settled, setSettled] = useState(filters);
  useEffect(() => {
    const timer = setTimeout(setSettled, REST_AFTER_MS, filters);
    return () => clearTimeout(timer);
  }, [filters]);

  return useMemo(
    () => (settled === filters ? rows : enoughToFill(rows, height, leastDishHeight)),
    [rows, settled, filters, height, leastDishHeight],
  );
}
