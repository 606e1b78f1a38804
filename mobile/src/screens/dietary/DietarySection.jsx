import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../components';
import { NeedsOfParty } from './NeedsOfParty';

export function DietarySection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('dietary.title')} />
      <NeedsOfParty />
    </>
  );
}
