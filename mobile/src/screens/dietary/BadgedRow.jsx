import { StyleSheet } from 'react-native';
import { Icon, Stack, Text, Touchable } from '../../components';
import { sizes, spacing } from '../../theme';

/** A row that opens something, with badges under its title. */
export function BadgedRow({ title, children, onPress }) {
  return (
    <Touchable dataSet={{ unframed: true }} onPress={onPress} style={styles.row}>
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
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
