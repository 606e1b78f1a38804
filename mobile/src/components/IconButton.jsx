import { StyleSheet } from 'react-native';
import { radii, sizes } from '../theme';
import { borders, grounds } from '../theme/paint';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  outline: { ground: 'surface', border: 'line', ink: 'navy' },
  tint: { ground: 'tint', border: 'tint', ink: 'navy' },
  navy: { ground: 'navy', border: 'navy', ink: 'onNavy' },
  accent: { ground: 'orange', border: 'orange', ink: 'navyDeep' },
  onNavy: { ground: 'navyRaised', border: 'navyRaised', ink: 'onNavy' },
  plain: { ground: 'clear', border: 'clear', ink: 'navy' },
};

// Faded orange looks muddy.
const ACCENT_OFF = { ground: 'line', border: 'line', ink: 'ink' };

export function IconButton({ icon, text, label, variant = 'outline', style, ...props }) {
  const { ground, border, ink } =
    variant === 'accent' && props.disabled ? ACCENT_OFF : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, grounds[ground], borders[border], style]}
      {...props}
    >
      {text ? (
        <Text variant="strong" color={ink} maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      ) : (
        <Icon name={icon} color={ink} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
