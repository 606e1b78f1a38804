import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { colors } from '../theme';

function useReducedMotion() {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const watch = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => watch.remove();
  }, []);
  return reduced;
}

/** Reanimated stills the sheets by itself, but a stack's screens slide unless told not to. */
export function useStackOptions() {
  const isStill = useReducedMotion();
  return (animation) => ({
    headerShown: false,
    animation: isStill ? 'none' : animation,
    contentStyle: { backgroundColor: colors.ground },
  });
}
