import { StyleSheet, View } from 'react-native';
import { Card, Inline, Stack, Text } from '../../components';
import { colors, radii, spacing } from '../../theme';

/** `bars` are `{key, label, value, text, detail?, isMuted?}`. The longest is `full`, or the largest. */
export function Bars({ bars, full = Math.max(1, ...bars.map(({ value }) => value)) }) {
  return (
    <Card style={styles.card}>
      {bars.map(({ key, label, value, text, detail, isMuted }) => (
        <Stack key={key} gap="xs">
          <Inline wrap spread gap="xs">
            <Text variant={isMuted ? 'small' : 'smallStrong'}>{label}</Text>
            <Text variant={isMuted ? 'small' : 'smallStrong'}>{text}</Text>
          </Inline>
          <View aria-hidden style={styles.track}>
            <View
              style={[
                styles.bar,
                isMuted && styles.muted,
                { width: `${(100 * Math.max(value, 0)) / full}%` },
              ]}
            />
          </View>
          {detail && <Text variant="small">{detail}</Text>}
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  track: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.tint },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.navy },
  muted: { backgroundColor: colors.outline },
});
