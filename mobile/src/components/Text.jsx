import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { type, typeScaleLimits } from '../theme';
import { inks } from '../theme/paint';
import { useScript } from '../theme/useScript';

const USUAL_COLORS = { small: 'muted', eyebrow: 'orangeText' };

export const Text = memo(function Text({ variant = 'body', color, center, style, ...props }) {
  const { faces = styles, lineBreaks } = useScript() ?? {};
  const ink = inks[color ?? USUAL_COLORS[variant] ?? 'ink'];
  return (
    <NativeText
      maxFontSizeMultiplier={typeScaleLimits[variant] ?? typeScaleLimits.usual}
      style={[faces[variant], styles.base, ink, center && styles.center, style]}
      {...lineBreaks}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  ...type,
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
});
