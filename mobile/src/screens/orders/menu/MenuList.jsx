import { isOpenAt } from '@concierge/rules/menu/hours';
import { isPausedAt } from '@concierge/rules/menu/pace';
import { MINUTE } from '@concierge/rules/resortTime';
import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, listPadding, Text } from '../../../components';
import { LongList } from '../../../components/LongList';
import { useFormat } from '../../../hooks/useFormat';
import { useLayout } from '../../../hooks/useLayout';
import { router } from '../../../navigation';
import { useGuest } from '../../../stores/guest';
import { useStayEnded } from '../../../stores/session';
import { sizes, spacing } from '../../../theme';
import { useOrderMoment, useOrderTime } from '../later/useOrderTime';
import { DishRow } from './DishRow';
import { clearFilters, useFilters } from './filters';
import { OutletHead } from './OutletHead';
import { useMenuRows } from './useMenuRows';

const typeOf = (row) => row.type;

function PastOrdersLink() {
  const { t } = useTranslation();
  if (!useGuest().isSelf) return null;
  return (
    <Button
      variant="link"
      icon="history"
      label={t('orders.list.title')}
      onPress={() => router.navigate('/orders')}
    />
  );
}

function NoMatch() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('menu.noMatch.title')}
      message={t('menu.noMatch.message')}
      action={{ label: t('menu.noMatch.showAll'), onPress: clearFilters }}
    />
  );
}

const pastOrdersLink = <PastOrdersLink />;
const noMatch = <NoMatch />;

export const MenuList = memo(function MenuList({ menu, party, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const list = useRef(null);
  const time = useOrderTime();
  // Whole minutes, so that the rows are not drawn again for each millisecond.
  const minute = Math.floor(useOrderMoment() / MINUTE) * MINUTE;
  const stayEnded = useStayEnded();
  const filters = useFilters();
  const pictureSize = useLayout().isCramped ? 48 : 64;
  const rows = useMenuRows({ menu, party, time, filters });

  // Before the new rows are drawn, or those far down the list would be drawn first, for nobody.
  useEffect(
    () => useFilters.subscribe(() => list.current?.scrollToOffset({ offset: 0, animated: false })),
    [],
  );

  // Whichever outlet comes first has the same keys, so a chip refills the rows and builds none.
  const first = rows[0]?.outlet;
  const keyOf = useCallback(
    ({ outlet, place }) => (outlet === first ? place : `${outlet.id} ${place}`),
    [first],
  );

  const renderRow = useCallback(
    ({ item: { type, outlet, title, item } }) => {
      if (type === 'outlet') return <OutletHead outlet={outlet} />;
      if (type === 'section') {
        return (
          <Text variant="eyebrow" role="heading" aria-level={3} style={styles.section}>
            {title}
          </Text>
        );
      }
      const canOrder = isOpenAt(outlet, time) && !isPausedAt(outlet, minute) && !stayEnded;
      return <DishRow {...{ item, party, canOrder, pictureSize, onOpen, t, format }} />;
    },
    [format, onOpen, party, pictureSize, stayEnded, t, time, minute],
  );

  return (
    <LongList
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={typeOf}
      contentContainerStyle={styles.content}
      ListEmptyComponent={noMatch}
      ListFooterComponent={rows.length > 0 ? pastOrdersLink : null}
    />
  );
});

const styles = StyleSheet.create({
  content: { ...listPadding, paddingBottom: sizes.button + spacing.xl },
  section: { marginTop: spacing.lg },
});
