import { StyleSheet } from 'react-native';
import { Stack } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';

/** Side by side on a tablet, and one under the other on a phone. */
export function TwoColumns({ left, right }) {
  const { isWide } = useLayout();
  return (
    <Stack style={isWide && styles.sideBySide}>
      <Stack grow={isWide}>{left}</Stack>
      <Stack grow={isWide}>{right}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: spacing.xl },
});
