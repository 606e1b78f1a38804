import { DEPARTMENTS } from '@concierge/rules/departments';
import { savedReplySchema } from '@concierge/rules/messages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveReply, useSavedReplies, useSaveReply } from '../../api/messages';
import {
  Button,
  ChipRow,
  confirm,
  EmptyState,
  QueryState,
  Row,
  RowGroup,
  Sheet,
  StaffScreen,
  toastError,
} from '../../components';
import { FormError, showServerError, TextField, useZodForm } from '../../components/form';
import { newId } from '../../services/ids';

function ReplySheet({ reply: { id, ...fields }, onClose }) {
  const { t } = useTranslation();
  const form = useZodForm(savedReplySchema, fields);
  const [save, remove] = [useSaveReply(), useRemoveReply()];
  const submit = form.handleSubmit((values) =>
    save.mutateAsync({ id, ...values }).then(onClose, (error) => showServerError(form, error)),
  );

  async function askToRemove() {
    const title = t('messages.saved.removeTitle');
    if (await confirm({ title, confirmLabel: t('messages.saved.remove'), destructive: true }))
      remove.mutateAsync(id).then(onClose, toastError);
  }

  return (
    <Sheet
      visible
      title={t(id ? 'messages.saved.edit' : 'messages.saved.add')}
      onClose={onClose}
      footer={<Button label={t('messages.saved.save')} loading={save.isPending} onPress={submit} />}
    >
      <TextField
        multiline
        control={form.control}
        name="text"
        label={t('messages.saved.text')}
        hint={t('messages.saved.hint')}
      />
      <FormError form={form} />
      {id && (
        <Button compact variant="danger" label={t('messages.saved.remove')} onPress={askToRemove} />
      )}
    </Sheet>
  );
}

export function SavedRepliesScreen() {
  const { t } = useTranslation();
  const query = useSavedReplies();
  const [department, setDepartment] = useState(DEPARTMENTS[0]);
  const [editing, setEditing] = useState(null);
  const replies = query.data?.filter((reply) => reply.department === department);

  return (
    <StaffScreen
      title={t('common.staff.tools.replies')}
      footer={
        <Button
          label={t('messages.saved.add')}
          onPress={() => setEditing({ clientId: newId(), department, text: '' })}
        />
      }
    >
      <ChipRow
        wrap
        options={DEPARTMENTS.map((value) => ({ value, label: t(`common.departments.${value}`) }))}
        value={department}
        onChange={setDepartment}
      />
      <QueryState
        query={query}
        isEmpty={() => replies.length === 0}
        empty={<EmptyState icon="message-flash-outline" title={t('messages.saved.none')} />}
      >
        {() => (
          <RowGroup>
            {replies.map((reply) => (
              <Row key={reply.id} title={reply.text} onPress={() => setEditing(reply)} />
            ))}
          </RowGroup>
        )}
      </QueryState>
      {editing && <ReplySheet reply={editing} onClose={() => setEditing(null)} />}
    </StaffScreen>
  );
}
