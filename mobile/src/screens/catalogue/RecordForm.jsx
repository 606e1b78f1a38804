import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useContext } from 'react';
import { editRecord } from '../../api/catalogue';
import { Button, Divider, Notice, StaffScreen, toast } from '../../components';
import { FormError } from '../../components/form';
import { DangerButton } from './DangerButton';
import { Fields, RecordContext } from './fields/Fields';
import { UPLOAD_KEY } from './fields/PhotoField';
import { isArchived } from './kinds/shared';
import { useRecordForm } from './useRecordForm';

export function RecordForm({ kind, title, words, home }) {
  const context = useContext(RecordContext);
  const { t, record } = context;
  const { form, leave, showRefusal, save, saveAndAdd } = useRecordForm(kind, context, home);
  const isUploading = useIsMutating({ mutationKey: UPLOAD_KEY }) > 0;
  const { isSubmitting, isDirty, errors } = form.formState;
  const hasOnlyFieldErrors = !errors.root && Object.keys(errors).length > 0;
  const name = record && kind.describe(record, context).title;

  const archiving = useMutation({
    mutationFn: (archived) =>
      editRecord(kind.list, record.id, 'active' in record ? { active: !archived } : { archived }),
    onSuccess(saved, archived) {
      toast(t(archived ? 'catalogue.archived' : 'catalogue.restored', { name }));
      if (archived || !isDirty) leave();
    },
    onError: showRefusal,
  });

  return (
    <StaffScreen
      title={title}
      subtitle={name}
      footer={
        <>
          <FormError form={form} />
          {hasOnlyFieldErrors && (
            <Notice
              role="alert"
              tone="danger"
              icon="alert-circle-outline"
              message={t('catalogue.checkFields')}
            />
          )}
          <Button
            label={t('common.save')}
            loading={isSubmitting}
            disabled={isUploading}
            onPress={save}
          />
        </>
      }
    >
      {record && isArchived(record) && (
        <Notice
          tone="warning"
          icon="archive-outline"
          message={t('catalogue.isArchived')}
          action={{
            label: t('catalogue.restore'),
            loading: archiving.isPending,
            onPress: () => archiving.mutate(false),
          }}
        />
      )}
      <Fields
        control={form.control}
        fields={kind.fields}
        onSubmit={isSubmitting ? undefined : save}
      />
      {kind.list && !record && (
        <Button
          variant="link"
          icon="plus"
          label={t('catalogue.saveAndAdd')}
          disabled={isSubmitting || isUploading}
          onPress={saveAndAdd}
        />
      )}
      {record && !isArchived(record) && (
        <>
          <Divider />
          {kind.RecordTool && <kind.RecordTool record={record} />}
          <DangerButton
            icon="archive-outline"
            label={t('catalogue.archive')}
            loading={archiving.isPending}
            question={{
              title: t('catalogue.archiveQuestion', { name }),
              message: words('archiveEffect'),
              confirmLabel: t('catalogue.archive'),
            }}
            onConfirm={() => archiving.mutate(true)}
          />
        </>
      )}
    </StaffScreen>
  );
}
