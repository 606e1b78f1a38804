import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { NeedsOfParty } from './NeedsOfParty';

export function PartyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('dietary.title')} subtitle={t('dietary.everyOrder')}>
      <NeedsOfParty />
    </Screen>
  );
}
