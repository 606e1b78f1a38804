import { shiftDate } from '@concierge/rules/resortTime';
import { newStayForm } from '@concierge/rules/stays/forms';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStay } from '../../api/stays';
import { Button, SectionHeading, StaffScreen } from '../../components';
import { FormError, useZodForm } from '../../components/form';
import { useFormat } from '../../hooks/useFormat';
import { router } from '../../navigation';
import { newId } from '../../services/ids';
import { ContactFields } from '../signIn/ContactFields';
import { useSaveAndLeave } from '../signIn/useSaveAndLeave';
import { showStayError } from './showStayError';
import { LastNameField, NameField, ReferenceField, WhenAndWhereFields } from './StayFields';
import { TwoColumns } from './TwoColumns';

const BLANK = { name: '', lastName: '', email: '', phone: '', villaId: '', reference: '' };

export function NewStayScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const [clientId] = useState(newId);
  const checkIn = format.today();
  const form = useZodForm(newStayForm, { ...BLANK, checkIn, checkOut: shiftDate(checkIn, 1) });
  const { control } = form;

  const saveButton = useSaveAndLeave(form, {
    save: ({ name, email, phone, ...stay }) =>
      createStay({ ...stay, clientId }, { name, email, phone }),
    leave: ({ id }) => router.replace(`/staff/desk/${id}`),
    onError: showStayError(format),
  });

  return (
    <StaffScreen title={t('stays.desk.new')}>
      <TwoColumns
        left={
          <>
            <SectionHeading title={t('stays.stay.lead')} />
            <NameField control={control} name="name" label={t('stays.form.name')} />
            <LastNameField control={control} />
            <ContactFields control={control} emailHint={t('stays.form.emailHint')} />
          </>
        }
        right={
          <>
            <SectionHeading title={t('stays.stay.title')} />
            <WhenAndWhereFields control={control} />
            <ReferenceField control={control} />
          </>
        }
      />
      <FormError form={form} />
      <Button {...saveButton} />
    </StaffScreen>
  );
}
