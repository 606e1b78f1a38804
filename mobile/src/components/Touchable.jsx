import { Pressable, StyleSheet } from 'react-native';
import { opacities } from '../theme';

export function Touchable({ role = 'button', style, disabled, ...props }) {
  return (
    <Pressable
      role={role}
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
