import { StyleSheet } from 'react-native';
import { Icon, Stack, Text, Touchable } from '../../components';
import { radii, sizes, spacing } from '../../theme';

/** A row that opens something, with badges under its title. */
export function BadgedRow({ title, children, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Stack gap="xs" grow>
        <Text variant="strong">{title}</Text>
        {children}
      </Stack>
      <Icon name="chevron-right" size={20} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    // Room for the focus ring, which would otherwise cross the words.
    margin: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.md,
  },
});
