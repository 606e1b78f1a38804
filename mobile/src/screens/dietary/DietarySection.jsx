import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../components';
import { PartyList } from './PartyList';

export function DietarySection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('dietary.title')} />
      <PartyList />
    </>
  );
}
