import { StyleSheet } from 'react-native';
import { Badge, Card, Icon, Inline, Picture, Stack, Text } from '../../components';
import { spacing } from '../../theme';

export function RecordRow({ title, subtitle, picture, badges = [], onPress }) {
  const shown = badges.filter(Boolean);
  return (
    <Card onPress={onPress} style={styles.row}>
      {picture && <Picture size={52} {...picture} />}
      <Stack gap="xxs" grow>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="small">{subtitle}</Text> : null}
        {shown.length > 0 && (
          <Inline wrap gap="xs">
            {shown.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Inline>
        )}
      </Stack>
      <Icon name="chevron-right" size={20} color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
