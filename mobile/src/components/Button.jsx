import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStayEnded } from '../stores/session';
import { colors, radii, sizes, spacing } from '../theme';
import { borders, grounds } from '../theme/paint';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { ground: 'orange', border: 'orange', text: 'navyDeep' },
  secondary: { ground: 'surface', border: 'line', text: 'navy' },
  navy: { ground: 'navy', border: 'navy', text: 'onNavy' },
  danger: { ground: 'redTint', border: 'redTint', text: 'red' },
  link: { ground: 'clear', border: 'clear', text: 'navy' },
  quiet: { ground: 'clear', border: 'clear', text: 'muted' },
};

// Faded orange looks muddy.
const PRIMARY_OFF = { ground: 'line', border: 'line', text: 'ink' };

// New words make it a new button, as when Check out becomes Undo. A new count does not.
const withoutFigures = (label) => String(label).replace(/\d/g, '');

export function Button({
  label,
  detail,
  icon,
  variant = 'primary',
  compact = variant === 'link' || variant === 'quiet',
  flush,
  loading,
  disabled,
  style,
  ...props
}) {
  const readOnly = useStayEnded() && variant === 'primary';
  const isOff = Boolean(disabled || readOnly);
  const { ground, border, text } =
    variant === 'primary' && isOff && !loading ? PRIMARY_OFF : VARIANTS[variant];
  const usualText = compact ? 'strong' : 'button';
  const textVariant = variant === 'quiet' ? 'small' : usualText;

  return (
    <Touchable
      disabled={isOff || Boolean(loading)}
      aria-busy={loading}
      // Or a count at the end of the label is read out as the start of the price.
      aria-label={detail ? `${label}, ${detail}` : undefined}
      meaning={withoutFigures(label)}
      style={[
        styles.button,
        compact && styles.compact,
        detail && styles.spread,
        flush && styles.flush,
        grounds[ground],
        borders[border],
        style,
      ]}
      {...props}
    >
      <View style={styles.label}>
        {loading ? (
          <ActivityIndicator aria-hidden color={colors[text]} />
        ) : (
          icon && <Icon name={icon} size={18} color={text} />
        )}
        <Text variant={textVariant} color={text} center={!detail}>
          {label}
        </Text>
      </View>
      {detail ? (
        <Text variant={textVariant} color={text}>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touch, borderRadius: radii.md },
  // A link's words line up with what is above them, and its padding hangs outside.
  flush: { marginHorizontal: -spacing.md },
  spread: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
