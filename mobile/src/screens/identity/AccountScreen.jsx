import { passwordChangeSchema } from '@concierge/rules/signIn';
import { useTranslation } from 'react-i18next';
import { changePassword } from '../../api/signIn';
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
      toast(t('identity.account.changed'));
    } catch (error) {
      const isWrong = error.field === 'currentPassword';
      if (isWrong) form.setError(error.field, { message: 'identity.account.wrong' });
      else showServerError(form, error);
    }
  });

  return (
    <StaffScreen title={t('common.staff.tools.account')} subtitle={person?.name}>
      <SectionHeading title={t('identity.profile.language')} />
      <LanguageChoice />
      <SectionHeading title={t('identity.staff.password')} />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('identity.account.current')}
        autoComplete="current-password"
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('identity.account.new')}
        hint={t('identity.account.hint')}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <FormError form={form} />
      <Button
        label={t('identity.account.change')}
        loading={form.formState.isSubmitting}
        onPress={submit}
      />
    </StaffScreen>
  );
}
