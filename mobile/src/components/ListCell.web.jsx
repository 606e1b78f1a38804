import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const AT_REST_MS = 300;

function sortAmongSiblings({ parentElement }) {
  const cells = [...parentElement.children];
  const sorted = [...cells].sort((a, b) => a.dataset.index - b.dataset.index);
  if (sorted.every((cell, place) => cell === cells[place])) return;

  // A cell that is moved loses the focus, so the others are placed around the one that has it.
  const fixed = sorted.find((cell) => cell.contains(document.activeElement)) ?? sorted[0];
  fixed.before(...sorted.slice(0, sorted.indexOf(fixed)));
  fixed.after(...sorted.slice(sorted.indexOf(fixed) + 1));
}

/** The list reuses its cells in any order, but Tab and screen readers follow the document's. */
export function ListCell({ index, ref, ...props }) {
  const cell = useRef(null);
  useImperativeHandle(ref, () => cell.current, []);
  useEffect(() => {
    const timer = setTimeout(sortAmongSiblings, AT_REST_MS, cell.current);
    return () => clearTimeout(timer);
  }, [index]);

  return (
    <View
      ref={cell}
      dataSet={{ index }}
      onKeyDownCapture={() => sortAmongSiblings(cell.current)}
      {...props}
    />
  );
}
