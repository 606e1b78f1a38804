import { useTranslation } from 'react-i18next';
import { Card, Toggle } from '../../components';
import { setNotificationsEnabled, useNotificationsEnabled } from '../../stores/notifications';

export function NotificationToggle() {
  const { t } = useTranslation();
  return (
    <Card>
      <Toggle
        label={t('messaging.notices.toggle')}
        hint={t('messaging.notices.toggleHint')}
        value={useNotificationsEnabled()}
        onChange={setNotificationsEnabled}
      />
    </Card>
  );
}
