import { useEffect, useMemo, useState } from 'react';

// Longer than a frame or two, and too short for a thumb to get from a chip to a scroll.
const REST_AFTER_MS = 150;

function upToDish(rows, count) {
  let seen = 0;
  const end = rows.findIndex(({ type }) => type === 'dish' && (seen += 1) > count);
  return end < 0 ? rows : rows.slice(0, end);
}

/**
 * For a moment after the filters change, only the rows that fill the screen. The list then draws
 * nothing out of sight before it answers, however long the menu and however far it was scrolled.
 */
export function useFirstScreenful(rows, { filters, dishesOnScreen }) {
  const [settled, setSettled] = useState(filters);
  useEffect(() => {
    const timer = setTimeout(setSettled, REST_AFTER_MS, filters);
    return () => clearTimeout(timer);
  }, [filters]);

  return useMemo(
    () => (settled === filters ? rows : upToDish(rows, dishesOnScreen)),
    [rows, settled, filters, dishesOnScreen],
  );
}
