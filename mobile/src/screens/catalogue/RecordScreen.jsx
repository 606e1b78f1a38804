import { useState } from 'react';
import { QueryState, StaffScreen } from '../../components';
import { NotFoundScreen } from '../NotFoundScreen';
import { RecordContext } from './fields/Fields';
import { RecordForm } from './RecordForm';
import { useKind } from './useKind';

export function RecordScreen() {
  const { kind, name, id, query, words, context } = useKind();
  const listed = query.data?.[kind?.list]?.find((each) => each.id === id);
  // A slot moved to another day leaves the list while its form is still showing.
  const [opened, setOpened] = useState();
  if (listed && !opened) setOpened(listed);
  if (!kind) return <NotFoundScreen />;

  const record = listed ?? opened;
  const isEditing = Boolean(kind.list) && id !== 'new';
  const title = words(isEditing ? 'edit' : 'add');

  if (!query.data) {
    return (
      <StaffScreen title={title}>
        <QueryState query={query} />
      </StaffScreen>
    );
  }
  if (isEditing && !record) return <NotFoundScreen />;

  return (
    <RecordContext value={{ ...context, record }}>
      <RecordForm
        kind={kind}
        title={title}
        words={words}
        home={kind.list ? `/staff/admin/${name}` : '/staff/admin'}
      />
    </RecordContext>
  );
}
