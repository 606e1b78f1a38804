import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../components';
import { useFormat } from '../../hooks/useFormat';

/** One signed-in device. `owner` says whose it is. */
export function DeviceRow({ device, owner, onSignOut, loading }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = device.device ?? t('signIn.devices.unnamed');
  const since = t('signIn.devices.since', { time: format.dateTime(device.createdAt) });

  return (
    <Row
      title={owner ?? name}
      subtitle={owner && device.device ? `${name}\n${since}` : since}
      trailing={
        <Button
          compact
          variant="secondary"
          label={t('common.signOut.label')}
          aria-label={t('signIn.devices.signOut', { device: owner ? `${owner}, ${name}` : name })}
          loading={loading}
          onPress={onSignOut}
        />
      }
    />
  );
}
