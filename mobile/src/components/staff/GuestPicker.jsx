import { guestMatcherFor } from '@concierge/rules/stays/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInHouseGuests } from '../../api/stays';
import { useFormat } from '../../hooks/useFormat';
import { languageName } from '../../utils/languageName';
import { Badge } from '../Badge';
import { EmptyState } from '../EmptyState';
import { SearchInput } from '../SearchInput';
import { Stack } from '../Layout';
import { QueryState } from '../QueryState';
import { Row, RowGroup } from '../Row';

/** Finds an in-house guest by villa or name, or on one stay. It belongs in a screen or sheet that scrolls. */
export function GuestPicker({ onPick, reservationId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useInHouseGuests();
  const [search, setSearch] = useState('');
  const matching = query.data
    ?.filter((guest) => !reservationId || guest.reservationId === reservationId)
    .filter(guestMatcherFor(search));

  return (
    <Stack>
      <SearchInput label={t('stays.picker.search')} value={search} onChangeText={setSearch} />
      <QueryState
        query={query}
        isEmpty={() => matching.length === 0}
        empty={
          <EmptyState icon="magnify" title={t(`stays.picker.${search ? 'noMatch' : 'nobody'}`)} />
        }
      >
        {() => (
          <RowGroup>
            {matching.map((guest) => (
              <Row
                key={guest.id}
                title={guest.name}
                trailing={guest.language && <Badge label={languageName(t, guest.language)} />}
                subtitle={t('stays.picker.stay', {
                  number: guest.villaNumber,
                  date: format.date(guest.checkOut),
                })}
                onPress={() => onPick(guest)}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Stack>
  );
}
