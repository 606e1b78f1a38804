import { searchTextOf } from '@concierge/rules/menu/search';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMenu } from '../../../api/menu';
import { Badge, Card, EmptyState, Inline, Text } from '../../../components';
import { TagBadges } from '../../../components/dietary';
import { router } from '../../../navigation';
import { usePerson } from '../../../stores/session';
import { spacing } from '../../../theme';
import { BadgedRow } from '../../dietary/BadgedRow';
import { FilteredList } from '../../dietary/staff/FilteredList';

const ownOutlets = ({ outlets }, { department, isAdmin }) =>
  outlets.filter((outlet) => isAdmin || outlet.department === department);

/** The dishes that this person may review, each with its outlet's name. */
function ownDishes(menu, person) {
  return ownOutlets(menu, person).flatMap(({ id, name }) =>
    menu.items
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
  const lists = useMemo(() => {
    const all = menu.data ? ownDishes(menu.data, person) : [];
    return { todo: all.filter((dish) => !dish.allergensReviewed), all };
  }, [menu.data, person]);

  function emptyFor(view) {
    if (lists[view].length > 0)
      return <EmptyState icon="magnify" title={t('dietary.review.noMatch')} />;
    const say = (icon, title, hint) => (
      <EmptyState icon={icon} title={t(title)} message={t(hint)} />
    );
    if (lists.all.length > 0)
      return say('check-circle-outline', 'dietary.review.done', 'dietary.review.doneHint');
    const hasOutlets = menu.data && ownOutlets(menu.data, person).length > 0;
    const lack = hasOutlets ? 'noDishes' : 'noOutlets';
    return say('silverware-fork-knife', `catalogue.review.${lack}`, `catalogue.review.${lack}Hint`);
  }

  return (
    <FilteredList
      title={t('common.staff.tools.allergens')}
      query={menu}
      views={Object.entries(lists).map(([value, { length }]) => ({
        value,
        label: t(`dietary.review.${value}`) + (menu.data ? ` · ${length}` : ''),
      }))}
      searchLabel={t('dietary.review.search')}
      rowsFor={(view, matches) => lists[view].filter(({ searchText }) => matches(searchText))}
      renderRow={(dish) => <Dish dish={dish} />}
      emptyFor={emptyFor}
    />
  );
}

const styles = StyleSheet.create({
  dish: { marginBottom: spacing.sm, paddingVertical: spacing.md },
});
