import { guestForm } from '@concierge/rules/stays/forms';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addGuest, updateGuest, useStay } from '../../api/stays';
import { Button, goBack, Notice, QueryState, StaffScreen } from '../../components';
import { FormError, ToggleField, useZodForm } from '../../components/form';
import { useParams } from '../../navigation';
import { newId } from '../../services/ids';
import { guestLabel } from '../../utils/guestLabel';
import { ContactFields } from '../signIn/ContactFields';
import { useSaveAndLeave } from '../signIn/useSaveAndLeave';
import { ActionButton } from './ActionButton';
import { LastNameField, NameField } from './StayFields';
import { useStayChanges } from './useStayChanges';

const NEW_GUEST = {
  name: '',
  lastName: '',
  otherSpelling: '',
  mayUseEmail: true,
  email: '',
  phone: '',
  isChild: false,
  maySignIn: true,
};

function RemoveGuest({ stay, guest }) {
  const { t } = useTranslation();
  const { remove } = useStayChanges(stay);
  return (
    <ActionButton
      variant="danger"
      label={t('stays.form.remove')}
      question={{
        title: t('stays.form.removeTitle', { name: guest.name }),
        message: t('stays.form.removeMessage'),
        confirmLabel: t('stays.form.removeConfirm'),
        destructive: true,
      }}
      action={() => remove(guest.id).then((saved) => saved && goBack())}
    />
  );
}

function GuestForm({ stay, guest }) {
  const { t } = useTranslation();
  const [clientId] = useState(newId);
  const form = useZodForm(guestForm, guest ?? NEW_GUEST);
  const { control } = form;
  const isChild = useWatch({ control, name: 'isChild' });

  const saveButton = useSaveAndLeave(form, {
    save(values, changed) {
      const lastName = values.lastName ?? stay.lastName;
      return guest
        ? updateGuest(stay.id, guest.id, { ...changed, ...('lastName' in changed && { lastName }) })
        : addGuest(stay.id, { ...values, lastName, clientId });
    },
  });

  return (
    <>
      <NameField control={control} name="name" label={t('stays.form.name')} />
      <LastNameField
        control={control}
        hint={t('stays.form.sameLastName', { name: stay.lastName })}
      />
      <ToggleField
        control={control}
        name="isChild"
        label={t('stays.form.isChild')}
        hint={t('stays.form.childHint')}
      />
      {!isChild && (
        <>
          <ToggleField
            control={control}
            name="maySignIn"
            label={t('stays.form.maySignIn')}
            hint={t('stays.form.maySignInHint')}
          />
          <NameField
            control={control}
            name="otherSpelling"
            label={t('stays.form.otherSpelling')}
            hint={t('stays.form.otherSpellingHint')}
          />
          <ContactFields control={control} emailHint={t('stays.form.emailHint')} />
          {guest?.mayUseEmail === false && (
            <ToggleField
              control={control}
              name="mayUseEmail"
              label={t('stays.form.mayUseEmail')}
              hint={t('stays.form.mayUseEmailHint')}
            />
          )}
        </>
      )}
      {guest?.contactEmail && guest.contactEmail !== guest.email ? (
        <Notice message={t('stays.form.contactEmail', { email: guest.contactEmail })} />
      ) : null}
      <FormError form={form} />
      <Button {...saveButton} />
      {guest && stay.guests.length > 1 && <RemoveGuest stay={stay} guest={guest} />}
    </>
  );
}

/** Edits the guest whom `guestId` names, or without one adds a guest. */
export function GuestScreen() {
  const { t } = useTranslation();
  const { id, guestId } = useParams();
  const query = useStay(id);
  const guest = query.data?.guests.find((each) => each.id === guestId);

  return (
    <StaffScreen
      title={guestLabel(t, guest) ?? t(guestId ? 'stays.stay.guests' : 'stays.stay.addGuest')}
      subtitle={query.data && t('common.villa', { number: query.data.villaNumber })}
    >
      <QueryState query={query}>
        {(stay) =>
          guestId && !guest ? (
            <Notice message={t('stays.form.removed')} />
          ) : (
            <GuestForm stay={stay} guest={guest} />
          )
        }
      </QueryState>
    </StaffScreen>
  );
}
