import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing, tones } from '../theme';
import { reportsLayout } from './steady/watch';
import { Touchable } from './Touchable';

export function Card({ tone, style, ...props }) {
  const Frame = props.onPress ? Touchable : View;
  const outline = tone && { borderColor: colors[tone === 'alert' ? 'red' : tones[tone].text] };
  return <Frame style={[styles.card, outline, style]} {...reportsLayout} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
