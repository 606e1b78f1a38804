import { stayEditForm } from '@concierge/rules/stays/forms';
import { useTranslation } from 'react-i18next';
import { updateStay, useStay } from '../../api/stays';
import { Button, QueryState, StaffScreen } from '../../components';
import { FormError, useZodForm } from '../../components/form';
import { useFormat } from '../../hooks/useFormat';
import { useParams } from '../../navigation';
import { guestLabel } from '../../utils/guestLabel';
import { useSaveAndLeave } from '../signIn/useSaveAndLeave';
import { showStayError } from './showStayError';
import { LastNameField, ReferenceField, WhenAndWhereFields } from './StayFields';

function EditStayForm({ stay }) {
  const { id, lastName, villaId, checkIn, checkOut, reference } = stay;
  const form = useZodForm(stayEditForm, { lastName, villaId, checkIn, checkOut, reference });
  const saveButton = useSaveAndLeave(form, {
    save: (_, changed) => updateStay(id, changed),
    onError: showStayError(useFormat()),
  });

  return (
    <>
      <WhenAndWhereFields control={form.control} stayId={id} />
      <LastNameField control={form.control} />
      <ReferenceField control={form.control} />
      <FormError form={form} />
      <Button {...saveButton} />
    </>
  );
}

export function EditStayScreen() {
  const { t } = useTranslation();
  const query = useStay(useParams().id);
  return (
    <StaffScreen title={t('stays.form.editStay')} subtitle={guestLabel(t, query.data)}>
      <QueryState query={query}>{(stay) => <EditStayForm stay={stay} />}</QueryState>
    </StaffScreen>
  );
}
