import { isOpenAt } from '@concierge/rules/hours';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, listPadding, SectionHeading, Text } from '../../components';
import { useStayEnded } from '../../stores/session';
import { sizes, spacing } from '../../theme';
import { DishRow } from './DishRow';
import { useMenuRows } from './useMenuRows';
import { useResortTime } from './useResortTime';
import { hoursLabel } from './wording';

// Filters replace the list's contents, so there is no position worth holding on to.
const FREE_POSITION = { disabled: true };

// Each row drawn beyond the screen is drawn again for every chip and keystroke.
const DRAW_BEYOND_SCREEN = 120;

const keyOf = (row) => row.key;
const typeOf = (row) => row.type;

function PastOrdersLink() {
  const { t } = useTranslation();
  return (
    <Button
      variant="link"
      icon="history"
      label={t('menu.orders.title')}
      onPress={() => router.navigate('/orders')}
    />
  );
}

export const MenuList = memo(function MenuList({ menu, party, filters, onOpen, onShowAll }) {
  const { t } = useTranslation();
  const list = useRef(null);
  const time = useResortTime();
  const stayEnded = useStayEnded();
  const rows = useMenuRows({ menu, party, time, ...filters });

  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const renderRow = useCallback(
    ({ item: { type, outlet, title, item } }) => {
      if (type === 'outlet') {
        const hours = hoursLabel(t, outlet, time);
        return <SectionHeading title={outlet.name} detail={hours} style={styles.outlet} />;
      }
      if (type === 'section') {
        return (
          <Text variant="heading" role="heading" aria-level={3} style={styles.section}>
            {title}
          </Text>
        );
      }
      const isOpen = menu.outlets.some((each) => each.id === item.outletId && isOpenAt(each, time));
      return <DishRow item={item} party={party} canOrder={isOpen && !stayEnded} onOpen={onOpen} />;
    },
    [menu.outlets, onOpen, party, stayEnded, t, time],
  );

  return (
    <FlashList
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={typeOf}
      drawDistance={DRAW_BEYOND_SCREEN}
      maintainVisibleContentPosition={FREE_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={t('menu.noMatch.title')}
          message={t('menu.noMatch.message')}
          action={{ label: t('menu.noMatch.showAll'), onPress: onShowAll }}
        />
      }
      ListFooterComponent={rows.length > 0 ? PastOrdersLink : null}
    />
  );
});

const styles = StyleSheet.create({
  content: { ...listPadding, paddingBottom: sizes.button + spacing.xl },
  outlet: { marginTop: spacing.md, marginBottom: spacing.xs },
  section: { marginTop: spacing.xs, marginBottom: spacing.sm },
});
