import { Pressable, StyleSheet } from 'react-native';

const TICKED_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

export function Touchable({ role = 'button', style, disabled, onPress, ...props }) {
  // On the web, Pressable answers the space bar only for buttons.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress?.();
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={TICKED_ROLES.includes(role) ? pressOnSpace : undefined}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
