import { PAST_STAYS_LISTED, searchStays } from '@concierge/rules/staySearch';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStays } from '../../api/stays';
import {
  Button,
  ChipRow,
  EmptyState,
  IconButton,
  Input,
  QueryState,
  Stack,
  StaffScreen,
} from '../../components';
import { LongList } from '../../components/LongList';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { StayRow } from './StayRow';
import { inDeskOrder, VIEWS } from './stayViews';
import { UnlockSheet } from './UnlockSheet';

export function DeskScreen() {
  const { t } = useTranslation();
  const today = useFormat().today();
  const [search, setSearch] = useState('');
  const [view, setView] = useState('all');
  const [unlocking, setUnlocking] = useState(false);
  const [searchedInFull, setSearchedInFull] = useState(null);
  const past = view === 'past';
  const isFullSearch = past && search === searchedInFull;
  const query = useStays({ ...(past && { past }), ...(isFullSearch && { search }) });
  const mayBeOlder =
    past && !isFullSearch && search !== '' && query.data?.length === PAST_STAYS_LISTED;
  const found = searchStays(query.data ?? [], search).filter((stay) => VIEWS[view](stay, today));
  const shown = past ? found : inDeskOrder(found, today);
  const searchPast = { label: t('identity.desk.searchPast'), onPress: () => setView('past') };

  return (
    <StaffScreen
      title={t('common.staff.tools.desk')}
      scroll={false}
      action={
        <IconButton
          variant="onNavy"
          icon="lock-open-variant-outline"
          label={t('identity.desk.unlock.title')}
          onPress={() => setUnlocking(true)}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('identity.desk.new')}
          onPress={() => router.push('/staff/desk/new')}
        />
      }
    >
      <Stack gap="md" style={styles.filters}>
        <Input
          hideLabel
          icon="magnify"
          label={t('identity.desk.search')}
          placeholder={t('identity.desk.search')}
          autoCorrect={false}
          enterKeyHint="search"
          value={search}
          onChangeText={setSearch}
        />
        <ChipRow
          options={Object.keys(VIEWS).map((value) => ({
            value,
            label: t(`identity.desk.views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
        {mayBeOlder && (
          <Button
            compact
            variant="secondary"
            label={t('identity.desk.searchOlder')}
            onPress={() => setSearchedInFull(search)}
          />
        )}
      </Stack>
      <QueryState
        query={query}
        isEmpty={() => shown.length === 0}
        empty={
          <EmptyState
            icon="key-outline"
            title={t('identity.desk.none')}
            message={t('identity.desk.noneHint')}
            action={search && !past ? searchPast : undefined}
          />
        }
      >
        {() => (
          <LongList
            data={shown}
            keyExtractor={(stay) => stay.id}
            renderItem={({ item }) => <StayRow stay={item} />}
          />
        )}
      </QueryState>
      {unlocking && <UnlockSheet onClose={() => setUnlocking(false)} />}
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
