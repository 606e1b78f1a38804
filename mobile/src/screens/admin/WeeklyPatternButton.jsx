import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';

export function WeeklyPatternButton({ style }) {
  const { t } = useTranslation();
  return (
    <Button
      compact
      variant="secondary"
      style={style}
      icon="calendar-sync-outline"
      label={t('admin.kinds.weeklySlots.add')}
      onPress={() => router.push('/staff/admin/weeklySlots/new')}
    />
  );
}
