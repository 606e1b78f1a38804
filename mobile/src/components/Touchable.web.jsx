import { StyleSheet, View } from 'react-native';
import { opacities } from '../theme';
import { keysFor } from './choiceKeys.web';

/**
 * Pressable draws itself again at each hover, focus and press. Here the browser's own click and
 * `:active` (public/index.html) do that work, which takes a quarter off the answer to a tap.
 */
export function Touchable({ role = 'button', style, disabled, onPress, ...props }) {
  function press(event) {
    event.stopPropagation();
    if (!disabled) onPress?.(event);
  }

  return (
    <View
      role={role}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      onClick={press}
      onKeyDown={keysFor[role]}
      style={[styles.touchable, style, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  touchable: { cursor: 'pointer', touchAction: 'manipulation' },
  disabled: { cursor: 'auto', opacity: opacities.disabled },
});
