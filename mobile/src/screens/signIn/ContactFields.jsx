import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';

/** `own` lets the device fill it in, which would be wrong on the desk's. */
export function EmailField({ own, ...props }) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('signIn.fields.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete={own ? 'email' : 'off'}
      autoCorrect={false}
      {...props}
    />
  );
}

export function ContactFields({ control, emailHint, own, onSubmit }) {
  const { t } = useTranslation();
  return (
    <>
      <EmailField control={control} hint={emailHint} own={own} onSubmitEditing={onSubmit} />
      <TextField
        control={control}
        name="phone"
        label={t('signIn.fields.phone')}
        inputMode="tel"
        autoComplete={own ? 'tel' : 'off'}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
