import { hasReports } from '@concierge/rules/dietary/sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuestNeeds, useRecordNeeds, useSettleReports } from '../../../api/dietary/staff';
import {
  Button,
  goBack,
  QueryState,
  Segmented,
  StaffScreen,
  toast,
  toastError,
} from '../../../components';
import { ReportQuestion } from '../../../components/dietary';
import { FormError, showServerError } from '../../../components/form';
import { useParams } from '../../../navigation';
import { NeedsFields, useNeedsForm } from '../NeedsForm';
import { History } from './History';

function Record({ query }) {
  const { t } = useTranslation();
  const { guest } = query.data;
  const { form, isDirty, onEdit, markSaved } = useNeedsForm(guest);
  const record = useRecordNeeds(guest.id);
  const settle = useSettleReports(guest.id);
  const [view, setView] = useState('needs');

  const save = onEdit(async (edit) => {
    try {
      const { applied } = await record.mutateAsync(edit);
      if (!applied) return form.setError('root.server', { message: t('dietary.staff.overtaken') });
      toast(t('common.saved'));
      markSaved();
      goBack('/staff/needs');
    } catch (error) {
      showServerError(form, error);
    }
  });

  const footer = (
    <>
      <FormError form={form} />
      <Button
        label={t('common.save')}
        disabled={!isDirty}
        loading={record.isPending}
        onPress={save}
      />
    </>
  );
  return (
    <StaffScreen
      title={guest.name}
      subtitle={t('dietary.title')}
      footer={view === 'needs' && footer}
    >
      <Segmented
        label={t('dietary.title')}
        options={[
          { value: 'needs', label: t('dietary.staff.record') },
          { value: 'history', label: t('dietary.history.title') },
        ]}
        value={view}
        onChange={setView}
      />
      {hasReports(guest) && (
        <ReportQuestion
          person={guest}
          name={guest.name}
          onAnswer={(settlement) => settle.mutate(settlement, { onError: toastError })}
        />
      )}
      {view === 'needs' ? <NeedsFields form={form} /> : <History query={query} />}
    </StaffScreen>
  );
}

export function GuestNeedsScreen() {
  const { t } = useTranslation();
  const { guestId } = useParams();
  const query = useGuestNeeds(guestId);
  if (query.data) return <Record key={guestId} query={query} />;

  return (
    <StaffScreen title={t('dietary.title')}>
      <QueryState query={query} />
    </StaffScreen>
  );
}
