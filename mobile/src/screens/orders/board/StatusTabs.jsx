import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Inline, Text, Touchable } from '../../../components';
import { colors, radii, sizes, spacing } from '../../../theme';

function Tab({ status, tickets, urgent, selected, onPress }) {
  const { t } = useTranslation();
  const name = t(`orders.board.status.${status}`);
  const plainInk = urgent ? 'red' : 'navy';
  const ink = selected ? 'onNavy' : plainInk;

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={t(urgent ? 'orders.board.urgentTab' : 'orders.board.tab', {
        name,
        tickets: tickets.length,
      })}
      onPress={onPress}
      style={[styles.tab, urgent && styles.urgent, selected && styles.selected]}
    >
      <Inline gap="xxs">
        {urgent && <Icon name="alert" size={15} color={ink} />}
        <Text variant="heading" color={ink}>
          {tickets.length}
        </Text>
      </Inline>
      <Text variant="tab" color={ink} center maxFontSizeMultiplier={1.3}>
        {name}
      </Text>
    </Touchable>
  );
}

export function StatusTabs({ columns, value, onChange }) {
  return (
    <View role="tablist" style={styles.tabs}>
      {columns.map((column) => (
        <Tab
          key={column.status}
          {...column}
          selected={column.status === value}
          onPress={() => onChange(column.status)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    marginHorizontal: spacing.xl,
    marginBottom: spacing.md,
    padding: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: sizes.touch,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  urgent: { backgroundColor: colors.redTint },
  selected: { backgroundColor: colors.navy },
});
