import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, icon, selected = false, style, ...props }) {
  const ink = selected ? 'onNavy' : 'navy';
  return (
    <Touchable
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {icon ? <Icon name={icon} size={16} color={ink} /> : null}
      <Text variant="strong" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Scrolls to the edges of the screen, so it belongs inside the screen's usual side padding. */
export function ChipRow({ options = [], value, onChange, wrap, children }) {
  const chips = options.map(({ value: option, ...chip }) => (
    <Chip key={option} selected={option === value} onPress={() => onChange(option)} {...chip} />
  ));

  if (wrap) {
    return (
      <Inline wrap>
        {chips}
        {children}
      </Inline>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {chips}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.navy, backgroundColor: colors.navy },
  label: { fontSize: 14 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.xl },
  row: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xl },
});
