import { matcherFor, searchTextOf } from '@concierge/rules/menuSearch';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMenu } from '../../api/menu';
import {
  Badge,
  Card,
  EmptyState,
  Inline,
  listPadding,
  QueryState,
  StaffScreen,
  Text,
} from '../../components';
import { TagBadges } from '../../components/dietary';
import { usePerson } from '../../stores/session';
import { spacing } from '../../theme';
import { ListFilter } from './ListFilter';
import { BadgedRow } from './PersonRow';

/** The dishes that this person may review, each with its outlet's name. */
function ownDishes({ outlets, items }, { department, isAdmin }) {
  const own = outlets.filter((outlet) => isAdmin || outlet.department === department);
  return own.flatMap(({ id, name }) =>
    items
      .filter(({ outletId }) => outletId === id)
      .map((item) => ({ ...item, outletName: name, searchText: searchTextOf(item) })),
  );
}

function Dish({ dish }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.dish}>
      <BadgedRow title={dish.name} onPress={() => router.push(`/staff/allergens/${dish.id}`)}>
        <Inline wrap>
          <Text variant="small">{[dish.outletName, dish.section].filter(Boolean).join(' · ')}</Text>
          {!dish.allergensReviewed && (
            <Badge
              tone="warning"
              icon="help-circle-outline"
              label={t('dietary.review.unreviewed')}
            />
          )}
        </Inline>
        {(dish.allergensReviewed || dish.tags.length > 0) && <TagBadges tags={dish.tags} />}
      </BadgedRow>
    </Card>
  );
}

export function ReviewListScreen() {
  const { t } = useTranslation();
  const menu = useMenu();
  const person = usePerson();
  const [view, setView] = useState('todo');
  const [search, setSearch] = useState('');

  const lists = useMemo(() => {
    const all = menu.data ? ownDishes(menu.data, person) : [];
    return { todo: all.filter((dish) => !dish.allergensReviewed), all };
  }, [menu.data, person]);
  const matches = matcherFor(search);
  const shown = lists[view].filter(({ searchText }) => matches(searchText));
  const isDone = lists.todo.length === 0 && lists.all.length > 0 && view === 'todo';

  return (
    <StaffScreen title={t('common.staff.tools.allergens')} scroll={false}>
      <ListFilter
        label={t('common.staff.tools.allergens')}
        views={Object.entries(lists).map(([value, { length }]) => ({
          value,
          label: t(`dietary.review.${value}`, { dishes: length }),
        }))}
        view={view}
        onView={setView}
        searchLabel={t('dietary.review.search')}
        search={search}
        onSearch={setSearch}
      />
      <QueryState
        query={menu}
        isEmpty={() => shown.length === 0}
        empty={
          isDone ? (
            <EmptyState
              icon="check-circle-outline"
              title={t('dietary.review.done')}
              message={t('dietary.review.doneHint')}
            />
          ) : (
            <EmptyState icon="magnify" title={t('dietary.review.noMatch')} />
          )
        }
      >
        {() => (
          <FlashList
            data={shown}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <Dish dish={item} />}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={listPadding}
          />
        )}
      </QueryState>
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  dish: { marginBottom: spacing.sm, paddingVertical: spacing.md },
});
