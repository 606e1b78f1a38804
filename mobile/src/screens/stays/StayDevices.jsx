import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { revokeDevice } from '../../api/stays';
import { RowGroup, SectionHeading, Text, toastError } from '../../components';
import { DeviceRow } from '../signIn/DeviceRow';

export function StayDevices({ stay }) {
  const { t } = useTranslation();
  const revoke = useMutation({
    mutationFn: (id) => revokeDevice(stay.id, id),
    onError: toastError,
  });

  return (
    <>
      <SectionHeading title={t('stays.stay.devices')} />
      <RowGroup>
        {stay.devices.length === 0 && <Text color="muted">{t('stays.stay.noDevices')}</Text>}
        {stay.devices.map((device) => (
          <DeviceRow
            key={device.id}
            device={device}
            owner={stay.guests.find(({ id }) => id === device.guestId).name}
            loading={revoke.isPending && revoke.variables === device.id}
            onSignOut={() => revoke.mutate(device.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
