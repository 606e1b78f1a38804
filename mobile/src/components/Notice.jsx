import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../theme';
import { grounds } from '../theme/paint';
import { Button } from './Button';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

export function Notice({
  tone = 'info',
  icon,
  title,
  message,
  beside,
  action,
  children,
  style,
  ...props
}) {
  const { text, ground } = tones[tone];
  return (
    <View style={[styles.notice, grounds[ground], style]} {...props}>
      <View style={styles.words}>
        {icon ? <Icon name={icon} size={18} color={text} style={styles.icon} /> : null}
        <Stack gap="xxs" grow>
          {title ? (
            <Text variant="strong" color={text} style={styles.line}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text color={text} style={styles.line}>
              {message}
            </Text>
          ) : null}
        </Stack>
        {beside ? <View style={styles.beside}>{beside}</View> : null}
      </View>
      {children}
      {action ? <Button compact variant="secondary" {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
  words: { flexDirection: 'row', gap: spacing.sm },
  beside: {
    flexDirection: 'row',
    alignSelf: 'center',
    marginVertical: -spacing.xs,
    marginRight: -spacing.sm,
  },
  icon: { marginTop: 1 },
  line: { fontSize: 14, lineHeight: 20 },
});
