import { useTranslation } from 'react-i18next';
import { useDevices, useSignOutDevice } from '../../../api/guests';
import { signOut } from '../../../api/signIn/signOut';
import { QueryState, toastError } from '../../../components';
import { DeviceRow } from '../../signIn/DeviceRow';

export function OwnDevices({ onLeave }) {
  const { t } = useTranslation();
  const other = useSignOutDevice();

  function signOutOf({ id, isThis }) {
    if (!isThis) return other.mutate(id, { onError: toastError });
    onLeave();
    signOut();
  }

  return (
    <QueryState query={useDevices()}>
      {(devices) =>
        devices.map((device) => (
          <DeviceRow
            key={device.id}
            device={device}
            owner={device.isThis ? t('signIn.devices.this') : undefined}
            loading={other.isPending && other.variables === device.id}
            onSignOut={() => signOutOf(device)}
          />
        ))
      }
    </QueryState>
  );
}
