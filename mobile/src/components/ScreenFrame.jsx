import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useEffect, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showToastsAbove } from '../stores/feedback';
import { colors, spacing } from '../theme';
import { Banners } from './Banners';

/** True above the tab bar, which already keeps clear of the home bar. */
export const InTabsContext = createContext(false);

/** The content style for a list that does its own scrolling. */
export const listPadding = { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl };

/** Its contents may draw nothing, as with no charge left to export, and then neither does it. */
function Footer({ column, children }) {
  const [isEmpty, setEmpty] = useState(false);
  const measure = ({ nativeEvent: { layout } }) =>
    setEmpty(layout.width > 0 && layout.height === 0);
  return (
    <View style={!isEmpty && styles.footer}>
      <View style={[column, styles.actions]} onLayout={measure}>
        {children}
      </View>
    </View>
  );
}

function PullToRefresh({ onRefresh, ...props }) {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = () => {
    setRefreshing(true);
    Promise.resolve(onRefresh()).finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} {...props} />;
}

/** Minds the status bar and the toasts while in front. Apart, so that leaving redraws no content. */
function Body({ statusBar, children }) {
  const focused = useIsFocused();
  const [bottom, setBottom] = useState(0);
  useEffect(() => {
    if (focused && bottom > 0) showToastsAbove(bottom);
  }, [focused, bottom]);
  const noteBottom = ({ nativeEvent: { layout } }) => setBottom(layout.y + layout.height);

  return (
    <View style={styles.fill} onLayout={noteBottom}>
      {focused && <StatusBar style={statusBar} />}
      {children}
    </View>
  );
}

/** What guest and staff screens share. `header` stays put and `hero` scrolls with the content. */
export function ScreenFrame({
  header,
  hero,
  footer,
  scroll = true,
  maxWidth,
  statusBar,
  onRefresh,
  children,
}) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useContext(InTabsContext) ? 0 : insets.bottom;
  const column = [styles.column, { maxWidth }];
  const banners = <Banners style={[column, styles.banners]} />;

  return (
    <View role="main" style={[styles.screen, { paddingBottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {!hero && banners}
        <Body statusBar={statusBar}>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.grow}
              refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
            >
              {hero}
              {hero && banners}
              <View style={[column, styles.grow, styles.content]}>{children}</View>
            </ScrollView>
          ) : (
            <View style={[column, styles.fill]}>{children}</View>
          )}
        </Body>
        {footer ? <Footer column={column}>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center' },
  banners: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  content: { gap: spacing.md, ...listPadding },
  footer: { paddingVertical: spacing.md, borderTopWidth: 1, borderColor: colors.line },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
