import { hasNeeds } from '@concierge/rules/dietarySync';
import { matcherFor, searchTextOf } from '@concierge/rules/menuSearch';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNeedsByVilla } from '../../api/staffDietary';
import {
  EmptyState,
  listPadding,
  QueryState,
  RowGroup,
  SectionHeading,
  Stack,
  StaffScreen,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { ListFilter } from './ListFilter';
import { PersonRow } from './PersonRow';

function Villa({ stay }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="sm" style={styles.villa}>
      <SectionHeading
        title={t('dietary.staff.villa', { villa: stay.villaNumber })}
        detail={t('dietary.staff.until', { day: format.day(stay.checkOut) })}
      />
      <RowGroup>
        {stay.party.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            title={person.isChild ? `${person.name} · ${t('dietary.staff.child')}` : person.name}
            onPress={() => router.push(`/staff/needs/${person.id}`)}
          />
        ))}
      </RowGroup>
    </Stack>
  );
}

export function NeedsListScreen() {
  const { t } = useTranslation();
  const query = useNeedsByVilla();
  const [view, setView] = useState('withNeeds');
  const [search, setSearch] = useState('');

  const matches = matcherFor(search);
  const isShown = (stay) => (person) =>
    (view === 'everyone' || hasNeeds(person)) &&
    matches(
      searchTextOf({
        name: `${person.name} ${t('dietary.staff.villa', { villa: stay.villaNumber })}`,
      }),
    );
  const shown = (query.data ?? [])
    .map((stay) => ({ ...stay, party: stay.party.filter(isShown(stay)) }))
    .filter(({ party }) => party.length > 0);

  return (
    <StaffScreen title={t('dietary.title')} scroll={false}>
      <ListFilter
        label={t('dietary.title')}
        views={['withNeeds', 'everyone'].map((value) => ({
          value,
          label: t(`dietary.staff.${value}`),
        }))}
        view={view}
        onView={setView}
        searchLabel={t('dietary.staff.search')}
        search={search}
        onSearch={setSearch}
      />
      <QueryState
        query={query}
        isEmpty={() => shown.length === 0}
        empty={
          <EmptyState
            icon="account-search-outline"
            title={t('dietary.staff.empty')}
            message={t(view === 'everyone' ? 'dietary.staff.noMatch' : 'dietary.staff.emptyHint')}
          />
        }
      >
        {() => (
          <FlashList
            data={shown}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <Villa stay={item} />}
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
  villa: { paddingBottom: spacing.md },
});
