import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, QueryState, Stack, StaffScreen } from '../../components';
import { DayPicker } from '../../components/DayPicker';
import { router } from '../../navigation';
import { spacing } from '../../theme';
import { NotFoundScreen } from '../NotFoundScreen';
import { KINDS } from './kinds';
import { isArchived } from './kinds/shared';
import { ListTools } from './ListTools';
import { RecordList } from './RecordList';
import { useKind } from './useKind';

export function RecordListScreen() {
  const { kind, name, query, words, context } = useKind();
  const [group, setGroup] = useState();
  if (!kind?.list) return <NotFoundScreen />;

  const { t, date } = context;
  const open = (id, kindName = name) =>
    router.push(`/staff/admin/${kindName}/${id}`, {
      ...(group && { group }),
      ...(date && { date }),
    });
  const records = query.data?.[kind.list].filter(kind.only ?? Boolean).sort(kind.sort);
  const mustWait = kind.requires && query.data?.[KINDS[kind.requires].list].every(isArchived);

  const add = mustWait ? (
    <Button
      label={t(`catalogue.kinds.${kind.requires}.add`)}
      onPress={() => router.push(`/staff/admin/${kind.requires}/new`)}
    />
  ) : (
    <Button icon="plus" label={words('add')} onPress={() => open('new')} />
  );

  return (
    <StaffScreen title={words('title')} scroll={false} footer={query.data && add}>
      <Stack gap="sm" style={styles.tools}>
        {kind.byDay && (
          <DayPicker date={date} onChange={(picked) => router.setParams({ date: picked })} />
        )}
        {query.data && (kind.importKind || !mustWait) && (
          <ListTools kind={kind} group={group} isEmpty={records.every(isArchived)} onOpen={open} />
        )}
      </Stack>
      <QueryState
        query={query}
        isEmpty={() => records.length === 0}
        empty={
          <EmptyState
            icon={kind.icon}
            title={words('empty')}
            message={words(mustWait ? 'requires' : 'emptyHint')}
          />
        }
      >
        {() => (
          <RecordList
            kind={kind}
            records={records}
            context={context}
            group={group}
            onGroup={setGroup}
            onOpen={open}
          />
        )}
      </QueryState>
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
});
