import { useTranslation } from 'react-i18next';
import { Button, Segmented } from '../../components';
import { setLanguage, useLanguage } from '../../stores/device';

// Each in its own language, so that it can be found by someone who can't read the other.
const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'id', label: 'Indonesia' },
];

export function LanguageChoice() {
  const { t } = useTranslation();
  const label = t('signIn.language');
  return (
    <Segmented label={label} options={LANGUAGES} value={useLanguage()} onChange={setLanguage} />
  );
}

export function OtherLanguageLink() {
  const language = useLanguage();
  const { value, label } = LANGUAGES.find((each) => each.value !== language);
  return <Button variant="link" icon="web" label={label} onPress={() => setLanguage(value)} />;
}
