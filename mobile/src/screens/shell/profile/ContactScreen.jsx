import { contactSchema } from '@concierge/rules/signIn';
import { useTranslation } from 'react-i18next';
import { saveContact, useMe } from '../../../api/guests';
import { Button, QueryState, Screen } from '../../../components';
import { FormError, useZodForm } from '../../../components/form';
import { ContactFields } from '../../signIn/ContactFields';
import { useSaveAndLeave } from '../../signIn/useSaveAndLeave';

function ContactForm({ guest }) {
  const { t } = useTranslation();
  const form = useZodForm(contactSchema, { email: guest.email ?? '', phone: guest.phone ?? '' });
  const saveButton = useSaveAndLeave(form, { save: (_, changed) => saveContact(changed) });

  return (
    <>
      <ContactFields
        own
        control={form.control}
        emailHint={t('shell.profile.emailHint')}
        onSubmit={saveButton.onPress}
      />
      <FormError form={form} />
      <Button {...saveButton} />
    </>
  );
}

export function ContactScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.profile.contact')}>
      <QueryState query={useMe()}>{({ guest }) => <ContactForm guest={guest} />}</QueryState>
    </Screen>
  );
}
