import { matcherFor } from '@concierge/rules/menu/search';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SearchInput, QueryState, Segmented, Stack, StaffScreen } from '../../../components';
import { LongList } from '../../../components/LongList';
import { spacing } from '../../../theme';

/** A staff list with a choice of `views` and a search. `rowsFor(view, matches)` picks its rows. */
export function FilteredList({ title, query, views, searchLabel, rowsFor, renderRow, emptyFor }) {
  const [view, setView] = useState(views[0].value);
  const [search, setSearch] = useState('');
  const rows = rowsFor(view, matcherFor(search));

  return (
    <StaffScreen title={title} scroll={false}>
      <Stack gap="sm" style={styles.filter}>
        <Segmented label={title} options={views} value={view} onChange={setView} />
        <SearchInput label={searchLabel} value={search} onChangeText={setSearch} />
      </Stack>
      <QueryState query={query} isEmpty={() => rows.length === 0} empty={emptyFor(view)}>
        {() => (
          <LongList
            key={view}
            data={rows}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => renderRow(item)}
          />
        )}
      </QueryState>
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
