import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { FormError } from '../../components/form/FormError';
import { TextField } from '../../components/form/TextField';
import { PasswordField } from './PasswordField';
import { SignInFrame } from './SignInFrame';
import { useSignIn } from './useSignIn';
import { useSignInForm } from './useSignInForm';

export function StaffSignInScreen() {
  const { t } = useTranslation();
  const form = useSignInForm({ username: '', password: '' });
  const { submit, isSubmitting } = useSignIn(form);

  return (
    <SignInFrame
      title={t('signIn.staff.title')}
      subtitle={t('signIn.staff.subtitle')}
      backLabel={t('signIn.staff.guest')}
    >
      <TextField
        control={form.control}
        name="username"
        label={t('signIn.staff.username')}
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
        label={t('signIn.staff.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FormError form={form} />
      <Button label={t('signIn.guest.submit')} loading={isSubmitting} onPress={submit} />
    </SignInFrame>
  );
}
