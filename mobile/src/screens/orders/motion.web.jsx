import { StyleSheet, View } from 'react-native';

// CSS animations, which keep Reanimated out of the web's download.
const mayMove = () => !window.matchMedia('(prefers-reduced-motion: reduce)').matches;

export function Pulse({ style }) {
  return mayMove() ? <View style={[style, styles.pulse]} /> : null;
}

export function Appear({ style, ...props }) {
  return <View style={[style, mayMove() && styles.appear]} {...props} />;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ from: { opacity: 0.5 }, to: { opacity: 0, transform: 'scale(1.8)' } }],
    animationDuration: '1600ms',
    animationIterationCount: 'infinite',
  },
  appear: { animationKeyframes: [{ from: { opacity: 0 } }], animationDuration: '500ms' },
});
