import { hasNeeds } from '@concierge/rules/dietary/sync';
import { searchTextOf } from '@concierge/rules/menu/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNeedsByVilla } from '../../../api/dietary/staff';
import { EmptyState, RowGroup, SectionHeading, Stack } from '../../../components';
import { NeedsSummary } from '../../../components/dietary';
import { useFormat } from '../../../hooks/useFormat';
import { router } from '../../../navigation';
import { spacing } from '../../../theme';
import { BadgedRow } from '../BadgedRow';
import { FilteredList } from './FilteredList';

function Villa({ stay }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="sm" style={styles.villa}>
      <SectionHeading
        title={t('common.villa', { number: stay.villaNumber })}
        detail={
          stay.status === 'checked_out'
            ? t('dietary.staff.left')
            : t('dietary.staff.until', { day: format.day(stay.checkOut) })
        }
      />
      <RowGroup>
        {stay.party.map((person) => (
          <BadgedRow
            key={person.id}
            title={person.isChild ? `${person.name} · ${t('dietary.staff.child')}` : person.name}
            onPress={() => router.push(`/staff/needs/${person.id}`)}
          >
            <NeedsSummary person={person} />
          </BadgedRow>
        ))}
      </RowGroup>
    </Stack>
  );
}

export function NeedsListScreen() {
  const { t } = useTranslation();
  const query = useNeedsByVilla();

  const rowsFor = (view, matches) =>
    (query.data ?? []).flatMap((stay) => {
      const villa = t('common.villa', { number: stay.villaNumber });
      const party = stay.party
        .filter((person) => view === 'everyone' || hasNeeds(person))
        .filter(({ name }) => matches(searchTextOf({ name: `${name} ${villa}` })));
      return party.length > 0 ? { ...stay, party } : [];
    });

  return (
    <FilteredList
      title={t('dietary.title')}
      query={query}
      views={['withNeeds', 'everyone'].map((value) => ({
        value,
        label: t(`dietary.staff.${value}`),
      }))}
      searchLabel={t('dietary.staff.search')}
      rowsFor={rowsFor}
      renderRow={(stay) => <Villa stay={stay} />}
      emptyFor={(view) => (
        <EmptyState
          icon="account-search-outline"
          title={t('dietary.staff.empty')}
          message={t(view === 'everyone' ? 'dietary.staff.noMatch' : 'dietary.staff.emptyHint')}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  villa: { paddingBottom: spacing.md },
});
