import { useTranslation } from 'react-i18next';
import { Badge, Button, EmptyState, Inline, RowGroup, Stack, Text } from '../../../components';
import { needList } from '../../../components/dietary/words';
import { useFormat } from '../../../hooks/useFormat';

const TONES = { not_kept: 'warning', confirmed: 'success', dismissed: 'neutral' };

function describe(t, { added, removed, noteBefore, noteAfter }) {
  const lines = [
    added.length > 0 && t('dietary.history.added', { what: needList(t, added) }),
    removed.length > 0 && t('dietary.history.removed', { what: needList(t, removed) }),
    noteAfter && t('dietary.change.note', { note: noteAfter }),
    noteBefore && t('dietary.history.noteWas', { note: noteBefore }),
  ].filter(Boolean);
  return lines.join('\n') || t('dietary.history.unchanged');
}

function Change({ change }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { outcome, byType, byName, byDepartment, createdAt } = change;
  const role =
    byType === 'staff' ? t(`common.departments.${byDepartment}`) : t(`dietary.history.${byType}`);
  return (
    <Stack gap="xs">
      {outcome !== 'applied' && (
        <Badge tone={TONES[outcome]} label={t(`dietary.history.${outcome}`)} />
      )}
      <Text>{describe(t, change)}</Text>
      <Inline wrap spread gap="xs">
        <Text variant="small">{[byName, role].filter(Boolean).join(' · ')}</Text>
        <Text variant="small">{format.dateTime(createdAt)}</Text>
      </Inline>
    </Stack>
  );
}

export function History({ query }) {
  const { t } = useTranslation();
  const { changes } = query.data;
  if (changes.length === 0) {
    return (
      <EmptyState
        icon="history"
        title={t('dietary.history.empty')}
        message={t('dietary.history.emptyHint')}
      />
    );
  }
  return (
    <RowGroup>
      {changes.map((change) => (
        <Change key={change.id} change={change} />
      ))}
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('dietary.history.older')}
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </RowGroup>
  );
}
