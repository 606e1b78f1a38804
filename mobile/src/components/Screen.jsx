import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../theme';
import { BackButton } from './BackButton';
import { Inline, Stack } from './Layout';
import { InTabsContext, ScreenFrame } from './ScreenFrame';
import { Text } from './Text';

/** A guest's screen. `back` is false for no button, or a function in place of going back. */
export function Screen({ title, subtitle, action, hero, back, ...props }) {
  const { top } = useSafeAreaInsets();
  const inTabs = useContext(InTabsContext);
  const showBack = Boolean(back ?? !inTabs);

  if (hero) {
    return (
      <ScreenFrame
        statusBar="light"
        maxWidth={sizes.column}
        header={<View style={[styles.behindStatusBar, { height: top }]} />}
        hero={
          <View style={styles.hero}>
            <View style={[styles.column, styles.heroContent]}>{hero}</View>
          </View>
        }
        {...props}
      />
    );
  }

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
  behindStatusBar: { backgroundColor: colors.navy },
  hero: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.navy,
  },
  heroContent: { gap: spacing.xs, paddingTop: spacing.xxxl, paddingBottom: spacing.xl },
});
