import { signInForms } from '@concierge/rules/signIn';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { FormError, TextField, useZodForm } from '../../components/form';
import { PasswordField } from './PasswordField';
import { SignInFrame } from './SignInFrame';
import { useSignIn } from './useSignIn';

export function StaffSignInScreen() {
  const { t } = useTranslation();
  const form = useZodForm(signInForms.staff, { username: '', password: '' });
  const { submit, isSubmitting } = useSignIn(form);

  return (
    <SignInFrame
      title={t('identity.staff.title')}
      subtitle={t('identity.staff.subtitle')}
      backLabel={t('identity.staff.guest')}
    >
      <TextField
        control={form.control}
        name="username"
        label={t('identity.staff.username')}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('identity.staff.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FormError form={form} />
      <Button label={t('identity.signIn.submit')} loading={isSubmitting} onPress={submit} />
    </SignInFrame>
  );
}
