import { spaceCode } from '@concierge/rules/codes';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useResort } from '../../api/resort';
import { Button } from '../../components';
import { FormError } from '../../components/form/FormError';
import { TextField } from '../../components/form/TextField';
import { router } from '../../navigation';
import { fonts } from '../../theme';
import { CallDeskButton } from './CallDeskButton';
import { OtherLanguageLink } from './LanguageChoice';
import { PartyChooser } from './PartyChooser';
import { SignInFrame } from './SignInFrame';
import { useSignIn } from './useSignIn';
import { useSignInForm } from './useSignInForm';

/** `scanned` is the code from a welcome card's link. */
export function SignInScreen({ scanned }) {
  const { t } = useTranslation();
  const { emailSignIn } = useResort();
  const form = useSignInForm({ code: '', lastName: '' });
  const { submit, isSubmitting, undecided, startOver } = useSignIn(form);
  const { control, setValue, setFocus } = form;
  const wasRefused = Boolean(form.formState.errors.root);

  useEffect(() => {
    if (!scanned) return;
    setValue('code', spaceCode(scanned));
    setFocus('lastName');
  }, [scanned, setValue, setFocus]);

  if (undecided) return <PartyChooser reply={undecided} onStartOver={startOver} />;

  return (
    <SignInFrame
      title={t('signIn.guest.title')}
      subtitle={t(scanned ? 'signIn.guest.scanned' : 'signIn.guest.subtitle')}
      links={
        <>
          <Button
            variant="quiet"
            label={t('signIn.staff.title')}
            onPress={() => router.push('/staff-sign-in')}
          />
          <OtherLanguageLink />
        </>
      }
    >
      <TextField
        control={control}
        name="code"
        label={t('signIn.guest.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('lastName')}
        inputStyle={styles.code}
      />
      <TextField
        control={control}
        name="lastName"
        label={t('signIn.guest.lastName')}
        autoCapitalize="words"
        autoComplete="family-name"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FormError form={form} />
      <Button label={t('signIn.guest.submit')} loading={isSubmitting} onPress={submit} />
      {emailSignIn && (
        <Button
          variant="secondary"
          icon="email-outline"
          label={t('signIn.email.ask')}
          onPress={() => router.push('/email-sign-in')}
        />
      )}
      {wasRefused && <CallDeskButton />}
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, letterSpacing: 2 },
});
