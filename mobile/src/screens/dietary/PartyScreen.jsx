import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { PartyList } from './PartyList';

export function PartyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('dietary.title')} subtitle={t('dietary.everyOrder')}>
      <PartyList />
    </Screen>
  );
}
