import { matcherFor, searchTextOf } from '@concierge/rules/menu/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  goBack,
  QueryState,
  Row,
  RowGroup,
  Screen,
  SearchInput,
} from '../../../components';
import { useGuest } from '../../../stores/guest';
import { useForWhom } from './useForWhom';

/** Staff have no tag to scan, so they pick the spot by its name. */
export function SpotListScreen() {
  const { t } = useTranslation();
  const { id, cart, query } = useGuest();
  const [search, setSearch] = useState('');
  const matches = matcherFor(search);
  const spots = query.data?.spots.filter(({ label, area }) =>
    matches(searchTextOf({ name: label, section: area })),
  );

  function choose(spot) {
    cart.deliverTo(spot);
    goBack(`/staff/order/${id}/cart`);
  }

  return (
    <Screen title={t('orders.take.spot')} subtitle={useForWhom()}>
      <SearchInput label={t('orders.take.findSpot')} value={search} onChangeText={setSearch} />
      <QueryState
        query={query}
        isEmpty={() => spots.length === 0}
        empty={<EmptyState icon="magnify" title={t('orders.take.noSpot')} />}
      >
        {() => (
          <RowGroup>
            {spots.map((spot) => (
              <Row
                key={spot.id}
                title={spot.label}
                subtitle={spot.area}
                onPress={() => choose(spot)}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Screen>
  );
}
