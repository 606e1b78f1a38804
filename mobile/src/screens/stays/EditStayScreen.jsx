import { stayEditForm } from '@concierge/rules/stays/forms';
import { useTranslation } from 'react-i18next';
import { useStay } from '../../api/stays';
import { Button, confirm, QueryState, StaffScreen } from '../../components';
import { FormError, useZodForm } from '../../components/form';
import { useFormat } from '../../hooks/useFormat';
import { useParams } from '../../navigation';
import { guestLabel } from '../../utils/guestLabel';
import { useSaveAndLeave } from '../signIn/useSaveAndLeave';
import { showStayError } from './showStayError';
import { LastNameField, ReferenceField, WhenAndWhereFields } from './StayFields';
import { useStayChanges } from './useStayChanges';

function EditStayForm({ stay }) {
  const { t } = useTranslation();
  const { update } = useStayChanges(stay);
  const { id, lastName, villaId, checkIn, checkOut, reference } = stay;
  const form = useZodForm(stayEditForm, { lastName, villaId, checkIn, checkOut, reference });

  async function offerSwap(error, changed) {
    const other = changed.villaId && error.inTheWay;
    const names = {
      name: lastName,
      villa: stay.villaNumber,
      other: other?.lastName,
      otherVilla: other?.villaNumber,
    };
    const isWanted =
      other &&
      (await confirm({
        title: t('stays.form.swap.title', names),
        message: t('stays.form.swap.message', names),
        confirmLabel: t('stays.form.swap.confirm'),
      }));
    if (!isWanted) throw error;
    return update({ ...changed, swapWith: other.id });
  }

  const saveButton = useSaveAndLeave(form, {
    save: (_, changed) => update(changed).catch((error) => offerSwap(error, changed)),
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
