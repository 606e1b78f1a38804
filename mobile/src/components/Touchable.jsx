import { Pressable, StyleSheet } from 'react-native';
import { keysFor } from './choiceKeys';

export function Touchable({ role = 'button', style, disabled, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onKeyDown={keysFor[role]}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
