import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../theme';
import { grounds } from '../theme/paint';
import { Icon } from './Icon';
import { Text } from './Text';

/** A badge that already stands in a row. */
export const Pill = memo(function Pill({ label, tone = 'info', icon }) {
  const { text, ground } = tones[tone];
  return (
    <View style={[styles.badge, grounds[ground]]}>
      {icon ? <Icon name={icon} size={13} color={text} /> : null}
      <Text variant="caption" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

/** Its row keeps the pill as wide as its words inside a column, and centred in a row. */
export function Badge({ style, ...pill }) {
  return (
    <View style={[styles.holder, style]}>
      <Pill {...pill} />
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  label: { minWidth: 0 },
  badge: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.md,
  },
});
