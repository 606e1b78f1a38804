import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form';

/** `own` lets the device fill them in, which would be wrong on the desk's. */
export function ContactFields({ control, emailHint, own }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="email"
        label={t('identity.fields.email')}
        hint={emailHint}
        inputMode="email"
        autoCapitalize="none"
        autoComplete={own ? 'email' : 'off'}
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="phone"
        label={t('identity.fields.phone')}
        inputMode="tel"
        autoComplete={own ? 'tel' : 'off'}
      />
    </>
  );
}
