import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestEmailCode } from '../../api/signIn/signIn';
import { Button } from '../../components';
import { FormError } from '../../components/form/FormError';
import { showServerError } from '../../components/form/showServerError';
import { EmailField } from './ContactFields';
import { EmailCodeStep } from './EmailCodeStep';
import { SignInFrame } from './SignInFrame';
import { useSignInForm } from './useSignInForm';

export function EmailSignInScreen() {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(null);
  const form = useSignInForm({ email: '' });
  const { isSubmitting } = form.formState;

  const submit = form.handleSubmit(({ email }) =>
    requestEmailCode(email).then(
      (waitMinutes) => setAsked({ email: email.trim(), waitMinutes }),
      (error) => showServerError(form, error),
    ),
  );

  if (asked) return <EmailCodeStep {...asked} onBack={() => setAsked(null)} />;

  return (
    <SignInFrame
      title={t('signIn.email.title')}
      subtitle={t('signIn.email.subtitle')}
      backLabel={t('signIn.email.useCard')}
    >
      <EmailField own control={form.control} enterKeyHint="send" onSubmitEditing={submit} />
      <FormError form={form} />
      <Button label={t('signIn.email.send')} loading={isSubmitting} onPress={submit} />
    </SignInFrame>
  );
}
