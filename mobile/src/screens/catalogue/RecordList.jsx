import { matcherFor, searchTextOf } from '@concierge/rules/menu/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, EmptyState, SearchInput, listPadding, Stack } from '../../components';
import { LongList } from '../../components/LongList';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { isArchived } from './kinds/shared';
import { RecordRow } from './RecordRow';

const FEWEST_WORTH_SEARCHING = 9;

export function RecordList({ kind, records, context, group, onGroup, onOpen }) {
  const { t } = context;
  const columns = useLayout().isWide ? 2 : 1;
  const [search, setSearch] = useState('');
  const [wantsArchived, setWantsArchived] = useState(false);

  const hasArchived = records.some(isArchived);
  const showsArchived = wantsArchived && hasArchived;
  const rows = records
    .filter((record) => isArchived(record) === showsArchived)
    .map((record) => ({
      id: record.id,
      group: kind.groupOf?.(record, context),
      ...kind.describe(record, { ...context, group }),
    }));
  const groups = [...new Set([...rows.map((row) => row.group), group].filter(Boolean))];
  const hasGroups = groups.length > 1 || Boolean(group);
  const matches = matcherFor(search);
  const shown = rows.filter(
    (row) =>
      (!group || row.group === group) &&
      (!search || matches(searchTextOf({ name: row.title, description: row.subtitle }))),
  );
  const canSearch = records.length >= FEWEST_WORTH_SEARCHING || search !== '';

  const filters = (canSearch || hasGroups || hasArchived) && (
    <Stack gap="sm" style={styles.filters}>
      {canSearch && (
        <SearchInput label={t('common.search')} value={search} onChangeText={setSearch} />
      )}
      {(hasGroups || hasArchived) && (
        <ChipRow>
          {hasGroups &&
            [undefined, ...groups].map((each) => (
              <Chip
                key={each ?? ''}
                label={each ?? t('catalogue.all')}
                selected={each === group}
                onPress={() => onGroup(each)}
              />
            ))}
          {hasArchived && (
            <Chip
              icon="archive-outline"
              label={t('catalogue.showArchived')}
              selected={showsArchived}
              onPress={() => setWantsArchived(!showsArchived)}
            />
          )}
        </ChipRow>
      )}
    </Stack>
  );

  return (
    <LongList
      key={columns}
      data={shown}
      numColumns={columns}
      keyExtractor={(row) => row.id}
      contentContainerStyle={styles.list}
      ListHeaderComponent={filters || null}
      ListEmptyComponent={<EmptyState icon="magnify" title={t('catalogue.noMatch')} />}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <RecordRow {...item} onPress={() => onOpen(item.id)} />
        </View>
      )}
    />
  );
}

const GUTTER = spacing.xs;

const styles = StyleSheet.create({
  list: { ...listPadding, paddingHorizontal: listPadding.paddingHorizontal - GUTTER },
  cell: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: 2 * GUTTER },
  filters: { paddingHorizontal: GUTTER, paddingBottom: spacing.md },
});
