import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { Count } from '../../components/Count';
import { colors, radii, sizes, spacing } from '../../theme';
import { useUnreadCount } from '../messages/useUnreadCount';

const TAB_ICONS = {
  home: 'home-variant-outline',
  order: 'silverware-fork-knife',
  messages: 'message-outline',
  bookings: 'calendar-blank-outline',
  profile: 'account-circle-outline',
};

function Tab({ name, selected, count, onPress }) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const color = selected ? 'gold' : 'onNavyMuted';

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count ? t('common.tabs.withUnread', { label, count }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={TAB_ICONS[name]} size={24} color={color} />
      <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
      <Count value={count} style={styles.count} />
      <View style={[styles.mark, selected && styles.selectedMark]} />
    </Touchable>
  );
}

/** Takes its own room below the screen, so that it never covers the end of a list. */
export function TabBar({ state, navigation, insets }) {
  const counts = { '/messages': useUnreadCount() };

  return (
    <View
      role="navigation"
      style={[styles.place, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name: path }, index) => (
          <Tab
            key={key}
            name={path.slice(1)}
            selected={index === state.index}
            count={counts[path]}
            onPress={() => navigation.navigate(path)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center', paddingHorizontal: spacing.md, backgroundColor: colors.ground },
  bar: {
    width: '100%',
    maxWidth: sizes.column - spacing.xxl,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.navy,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: 13,
    paddingBottom: 7,
    borderRadius: radii.card,
  },
  count: { top: 6, marginLeft: 6 },
  mark: { width: 14, height: 3, marginTop: 1, borderRadius: radii.pill },
  selectedMark: { backgroundColor: colors.gold },
});
