import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { pointOf, steadiness, surveySoon } from './watch';

/**
 * Returns the ref and the press handler of a control that takes no tap while it settles. When its
 * `meaning` changes, it counts as a new control in the old one's place.
 */
export function useSteadyPress({ ref, meaning, disabled, onPress }) {
  const node = useRef(null);
  const control = useRef({});
  useImperativeHandle(ref, () => node.current, []);

  useLayoutEffect(() => {
    const watched = Object.assign(control.current, { node: node.current, meaning, disabled });
    steadiness.controls.add(watched);
    surveySoon();
    return () => {
      steadiness.controls.delete(watched);
      surveySoon();
    };
  }, [meaning, disabled]);

  function press(event) {
    if (!disabled && steadiness.admits(control.current, pointOf(event))) onPress?.(event);
  }
  return [node, press];
}
