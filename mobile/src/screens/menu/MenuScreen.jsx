import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useParty } from '../../api/dietary';
import { useMenu } from '../../api/menu';
import { Chip, EmptyState, IconButton, Inline, QueryState, Screen } from '../../components';
import { CartBar } from './CartBar';
import { ALL_OUTLETS, MenuFilters } from './MenuFilters';
import { MenuList } from './MenuList';
import { useDishSheet } from './useDishSheet';

const NO_FILTERS = { outletId: ALL_OUTLETS, search: '', hideConflicts: false };

export function MenuScreen() {
  const { t } = useTranslation();
  const query = useMenu();
  const party = useParty();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [searching, setSearching] = useState(false);
  const { sheet, openDish } = useDishSheet(query.data);

  const filter = (change) => setFilters({ ...filters, ...change });
  const showAll = useCallback(() => setFilters(NO_FILTERS), []);

  function toggleSearch() {
    setSearching(!searching);
    if (filters.search) filter({ search: '' });
  }

  const actions = query.data?.items.length > 0 && (
    <Inline>
      {party.some(({ dietary }) => dietary.length > 0) && (
        <Chip
          label={t('menu.hideConflicts')}
          selected={filters.hideConflicts}
          onPress={() => filter({ hideConflicts: !filters.hideConflicts })}
        />
      )}
      <IconButton
        icon={searching ? 'close' : 'magnify'}
        label={t(searching ? 'menu.closeSearch' : 'common.search')}
        onPress={toggleSearch}
      />
    </Inline>
  );

  return (
    <Screen title={t('common.tabs.order')} action={actions} scroll={false}>
      <QueryState
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            icon="silverware-fork-knife"
            title={t('menu.empty.title')}
            message={t('menu.empty.message')}
          />
        }
      >
        {(menu) => (
          <>
            <MenuFilters
              outlets={menu.outlets}
              filters={filters}
              searching={searching}
              onChange={filter}
            />
            <MenuList
              menu={menu}
              party={party}
              filters={filters}
              onOpen={openDish}
              onShowAll={showAll}
            />
            <CartBar menu={menu} />
          </>
        )}
      </QueryState>
      {sheet}
    </Screen>
  );
}
