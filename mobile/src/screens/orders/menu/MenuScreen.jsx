import { possibleNeedsOf } from '@concierge/rules/dietary/verdict';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMenuForParty } from '../../../api/dietary/guest';
import { EmptyState, IconButton, Inline, QueryState, Screen } from '../../../components';
import { router } from '../../../navigation';
import { useGuest } from '../../../stores/guest';
import { CartBar } from './CartBar';
import { clearFilters, setFilters } from './filters';
import { HideConflictsChip, MenuFilters } from './MenuFilters';
import { MenuList } from './MenuList';
import { MenuNews } from './MenuNews';
import { useDishSheet } from './useDishSheet';
import { useMenuSubtitle } from './useMenuSubtitle';

export function MenuScreen() {
  const { t } = useTranslation();
  const query = useMenuForParty();
  const { party, isSelf } = useGuest();
  const [searching, setSearching] = useState(false);
  const { sheet, openDish } = useDishSheet(query.data);
  useEffect(() => clearFilters, []);

  function toggleSearch() {
    setSearching(!searching);
    if (searching) setFilters({ search: '' });
  }

  // Staff have the guest's name in the header, which leaves no room for it there.
  const dietChip = party.flatMap(possibleNeedsOf).length > 0 && <HideConflictsChip />;
  const actions = query.data?.items.length > 0 && (
    <Inline>
      {isSelf && dietChip}
      <IconButton
        icon={searching ? 'close' : 'magnify'}
        label={t(searching ? 'menu.closeSearch' : 'common.search')}
        onPress={toggleSearch}
      />
    </Inline>
  );

  return (
    <Screen
      title={t('common.tabs.order')}
      subtitle={useMenuSubtitle()}
      action={actions}
      scroll={false}
    >
      {isSelf && <MenuNews />}
      <QueryState
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            icon="silverware-fork-knife"
            title={t('menu.empty.title')}
            message={t('menu.empty.message')}
            action={
              isSelf && {
                label: t('orders.order.messageKitchen'),
                onPress: () => router.navigate('/thread/kitchen'),
              }
            }
          />
        }
      >
        {(menu) => (
          <>
            <MenuFilters
              outlets={menu.outlets}
              party={party}
              searching={searching}
              firstChip={!isSelf && dietChip}
            />
            <MenuList menu={menu} party={party} onOpen={openDish} />
            <CartBar menu={menu} />
          </>
        )}
      </QueryState>
      {sheet}
    </Screen>
  );
}
