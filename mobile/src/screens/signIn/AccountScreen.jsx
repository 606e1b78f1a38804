import { passwordChangeSchema } from '@concierge/rules/signIn';
import { useTranslation } from 'react-i18next';
import { changePassword } from '../../api/signIn/signIn';
import { Button, SectionHeading, StaffScreen, toast } from '../../components';
import { FormError, showServerError, useZodForm } from '../../components/form';
import { usePerson } from '../../stores/session';
import { LanguageChoice } from './LanguageChoice';
import { PasswordField } from './PasswordField';

export function AccountScreen() {
  const { t } = useTranslation();
  const person = usePerson();
  const form = useZodForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });

  const submit = form.handleSubmit(async (passwords) => {
    try {
      await changePassword(passwords);
      form.reset();
      toast(t('signIn.account.changed'));
    } catch (error) {
      showServerError(form, error);
    }
  });

  return (
    <StaffScreen title={t('common.staff.tools.account')} subtitle={person?.name}>
      <SectionHeading title={t('signIn.language')} />
      <LanguageChoice />
      <SectionHeading title={t('signIn.staff.password')} />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('signIn.account.current')}
        autoComplete="current-password"
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('signIn.account.new')}
        hint={t('signIn.account.hint')}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <FormError form={form} />
      <Button
        label={t('signIn.account.change')}
        loading={form.formState.isSubmitting}
        onPress={submit}
      />
    </StaffScreen>
  );
}
