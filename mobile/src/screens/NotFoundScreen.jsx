import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../components';
import { router } from '../navigation';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.notFound.title')}>
      <EmptyState
        icon="compass-outline"
        title={t('errors.not_found')}
        action={{ label: t('common.notFound.start'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
