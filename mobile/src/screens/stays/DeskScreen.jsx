import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  ChipRow,
  EmptyState,
  IconButton,
  SearchInput,
  QueryState,
  Stack,
  StaffScreen,
} from '../../components';
import { LongList } from '../../components/LongList';
import { router } from '../../navigation';
import { spacing } from '../../theme';
import { StayRow } from './StayRow';
import { VIEWS } from './stayViews';
import { UnlockSheet } from './UnlockSheet';
import { useStayList } from './useStayList';

export function DeskScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [view, setView] = useState('all');
  const [unlocking, setUnlocking] = useState(false);
  const { query, stays, searchOlder } = useStayList(view, search);
  const searchPast = { label: t('stays.desk.searchPast'), onPress: () => setView('past') };

  return (
    <StaffScreen
      title={t('common.staff.tools.desk')}
      scroll={false}
      action={
        <IconButton
          variant="onNavy"
          icon="lock-open-variant-outline"
          label={t('stays.desk.unlock.title')}
          onPress={() => setUnlocking(true)}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('stays.desk.new')}
          onPress={() => router.push('/staff/desk/new')}
        />
      }
    >
      <Stack gap="md" style={styles.filters}>
        <SearchInput label={t('stays.desk.search')} value={search} onChangeText={setSearch} />
        <ChipRow
          options={Object.keys(VIEWS).map((value) => ({
            value,
            label: t(`stays.desk.views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
        {searchOlder && (
          <Button
            compact
            variant="secondary"
            label={t('stays.desk.searchOlder')}
            onPress={searchOlder}
          />
        )}
      </Stack>
      <QueryState
        query={query}
        isEmpty={() => stays.length === 0}
        empty={
          <EmptyState
            icon="key-outline"
            title={t('stays.desk.none')}
            message={t('stays.desk.noneHint')}
            action={search && view !== 'past' ? searchPast : undefined}
          />
        }
      >
        {() => (
          <LongList
            data={stays}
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
