import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevices, useSignOutDevice } from '../../../api/guests';
import { signOut } from '../../../api/signIn/signOut';
import { Button, QueryState, Sheet, toastError } from '../../../components';
import { DeviceRow } from '../../signIn/DeviceRow';

function DeviceList({ onLeave }) {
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

export function OwnDevices() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button variant="quiet" label={t('shell.profile.devices')} onPress={() => setOpen(true)} />
      <Sheet title={t('shell.profile.devices')} visible={isOpen} onClose={close}>
        <DeviceList onLeave={close} />
      </Sheet>
    </>
  );
}
