import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The whole row is the switch, so it is an easy target and is read out once. */
export function Toggle({ label, hint, value, onChange, disabled }) {
  return (
    <Touchable
      role="switch"
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      dataSet={{ unframed: true }}
      style={styles.row}
    >
      <Stack gap="none" grow>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </Stack>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.navy },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.surface },
});
