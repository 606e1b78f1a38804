import { Pressable, StyleSheet } from 'react-native';
import { opacities } from '../theme';
import { useSteadyPress } from './steady/useSteadyPress';
import { reportsLayout } from './steady/watch';

export function Touchable({ role = 'button', style, disabled, ref, meaning, onPress, ...props }) {
  const [node, press] = useSteadyPress({ ref, meaning, disabled, onPress });
  return (
    <Pressable
      ref={node}
      role={role}
      onPress={press}
      {...reportsLayout}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
