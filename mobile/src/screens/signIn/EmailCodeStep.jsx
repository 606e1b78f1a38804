import { EMAIL_CODE } from '@concierge/rules/codes';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { requestEmailCode } from '../../api/signIn/signIn';
import { Button, Notice, Text, toast, toastError } from '../../components';
import { FormError } from '../../components/form/FormError';
import { TextField } from '../../components/form/TextField';
import { type } from '../../theme';
import { PartyChooser } from './PartyChooser';
import { SignInFrame } from './SignInFrame';
import { useSignIn } from './useSignIn';
import { useSignInForm } from './useSignInForm';

// A pasted "123 456", or the mail's whole first line, gives just the code.
const toCode = (text) => text.replace(/\D/g, '').slice(0, EMAIL_CODE.digits);

export function EmailCodeStep({ email, waitMinutes, onBack }) {
  const { t } = useTranslation();
  const [sends, setSends] = useState(1);
  const [wait, setWait] = useState(waitMinutes);
  const form = useSignInForm({ otp: '' });
  const { submit, isSubmitting, undecided, startOver } = useSignIn(form, { email });

  const resend = useMutation({
    mutationFn: () => requestEmailCode(email),
    onError: toastError,
    onSuccess(minutes) {
      setWait(minutes);
      if (minutes > 0) return;
      setSends(sends + 1);
      form.reset();
      toast(t('signIn.email.resent'));
    },
  });

  function enter(text) {
    const otp = toCode(text);
    const isNew = otp !== form.getValues('otp');
    form.setValue('otp', otp, { shouldValidate: form.formState.isSubmitted });
    if (isNew && otp.length === EMAIL_CODE.digits) submit();
  }

  function askAgain() {
    startOver();
    onBack();
  }

  if (undecided) return <PartyChooser reply={undecided} onStartOver={askAgain} />;

  return (
    <SignInFrame
      title={t('signIn.email.checkTitle')}
      subtitle={wait > 0 ? email : t('signIn.email.checkSubtitle', { email })}
      backLabel={t('signIn.email.otherAddress')}
      onBack={onBack}
    >
      {wait > 0 && (
        <Notice
          role="alert"
          tone="warning"
          icon="clock-outline"
          message={t('signIn.email.notSent', { count: wait })}
        />
      )}
      <TextField
        control={form.control}
        name="otp"
        label={t('signIn.email.code')}
        hint={t('signIn.email.validFor', { minutes: EMAIL_CODE.validMinutes })}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={enter}
        onSubmitEditing={submit}
        inputStyle={styles.code}
      />
      <FormError form={form} />
      {form.formState.errors.root?.server?.type === 'no_active_stay' && (
        <Text variant="small">{t('signIn.email.wrongCode')}</Text>
      )}
      <Button label={t('signIn.guest.submit')} loading={isSubmitting} onPress={submit} />
      {sends < EMAIL_CODE.sends ? (
        <Button
          variant="secondary"
          label={t('signIn.email.resend')}
          loading={resend.isPending}
          onPress={() => resend.mutate()}
        />
      ) : (
        <Text variant="small" center>
          {t('signIn.email.noMore')}
        </Text>
      )}
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  code: { ...type.section, letterSpacing: 8, textAlign: 'center' },
});
