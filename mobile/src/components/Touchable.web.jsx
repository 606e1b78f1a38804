import { StyleSheet, View } from 'react-native';
import { opacities } from '../theme';
import { keysFor } from './choiceKeys.web';
import { useSteadyPress } from './steady/useSteadyPress';

/**
 * Pressable draws itself again at each hover, focus and press. Here the browser's own click and
 * `:active` (public/index.html) do that work, which takes a quarter off the answer to a tap.
 */
export function Touchable({ role = 'button', style, disabled, ref, meaning, onPress, ...props }) {
  const [node, press] = useSteadyPress({ ref, meaning, disabled, onPress });

  function click(event) {
    event.stopPropagation();
    press(event);
  }

  return (
    <View
      ref={node}
      role={role}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      onClick={click}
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
