import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';
import { BackButton } from './BackButton';
import { Inline, Stack } from './Layout';
import { InTabsContext, ScreenFrame } from './ScreenFrame';
import { Text } from './Text';

/** A guest's screen. `back` is false for no button, or a function in place of going back. */
export function Screen({ title, subtitle, action, back, ...props }) {
  const { top } = useSafeAreaInsets();
  const inTabs = useContext(InTabsContext);
  const showBack = Boolean(back ?? !inTabs);

  return (
    <ScreenFrame
      statusBar="dark"
      maxWidth={sizes.column}
      header={
        <Inline gap="md" style={[styles.column, styles.header, { marginTop: top + spacing.lg }]}>
          {showBack && <BackButton onPress={typeof back === 'function' ? back : undefined} />}
          <Inline grow wrap spread>
            <Stack gap="none" style={styles.shrink}>
              <Text variant={showBack ? 'section' : 'title'} role="heading" numberOfLines={3}>
                {title}
              </Text>
              {subtitle ? <Text variant="small">{subtitle}</Text> : null}
            </Stack>
            {action ? <Inline style={styles.shrink}>{action}</Inline> : null}
          </Inline>
        </Inline>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  header: { minHeight: sizes.touch, marginBottom: spacing.md },
  shrink: { flexShrink: 1 },
});
