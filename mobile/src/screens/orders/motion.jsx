import { useEffect } from 'react';
import Animated, {
  FadeIn,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

// Reanimated stills both of these when the phone asks for reduced motion.

/** A halo that swells and fades, again and again. */
export function Pulse({ style }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withRepeat(withTiming(1, { duration: 1600 }), -1);
  }, [progress]);
  const swelling = useAnimatedStyle(() => ({
    opacity: 0.5 * (1 - progress.value),
    transform: [{ scale: 1 + 0.8 * progress.value }],
  }));
  return <Animated.View style={[style, swelling]} />;
}

export function Appear(props) {
  return <Animated.View entering={FadeIn.duration(500)} {...props} />;
}
