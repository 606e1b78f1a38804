import { useTranslation } from 'react-i18next';
import { Card, Toggle } from '../../../components';
import { setNotificationsEnabled, useNotificationsEnabled } from '../../../stores/notifications';

export function NotificationToggle() {
  const { t } = useTranslation();
  return (
    <Card>
      <Toggle
        label={t('shell.banners.toggle')}
        hint={t('shell.banners.toggleHint')}
        value={useNotificationsEnabled()}
        onChange={setNotificationsEnabled}
      />
    </Card>
  );
}
