import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import { IconPlate } from './IconPlate';
import { Text } from './Text';

export function EmptyState({ icon, title, message, action }) {
  return (
    <View style={styles.state}>
      {icon ? <IconPlate icon={icon} size={64} /> : null}
      <Text variant="heading" center style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" center style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action ? <Button compact variant="secondary" style={styles.action} {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
  },
  title: { marginTop: spacing.md },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
