import { hasAccessEnded } from '@concierge/rules/guests/stay';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useResort } from '../../api/resort';
import { reportLostPhone, revokeDevice } from '../../api/stays';
import { RowGroup, SectionHeading, Text, toast, toastError } from '../../components';
import { useNow } from '../../hooks/useNow';
import { DeviceRow } from '../signIn/DeviceRow';
import { ActionButton } from './ActionButton';

function LostPhone({ stay }) {
  const { t } = useTranslation();
  return (
    <ActionButton
      variant="link"
      icon="cellphone-remove"
      label={t('stays.stay.lostPhone.label')}
      question={{
        title: t('stays.stay.lostPhone.title'),
        message: t('stays.stay.lostPhone.message'),
        confirmLabel: t('stays.stay.lostPhone.confirm'),
        destructive: true,
      }}
      action={() => reportLostPhone(stay.id).then(() => toast(t('stays.stay.lostPhone.done')))}
    />
  );
}

export function StayDevices({ stay }) {
  const { t } = useTranslation();
  const hasEnded = hasAccessEnded(stay, useNow(), useResort().utcOffset);
  const revoke = useMutation({
    mutationFn: (id) => revokeDevice(stay.id, id),
    onError: toastError,
  });

  return (
    <>
      <SectionHeading title={t('stays.stay.devices')} />
      <RowGroup>
        {stay.devices.length === 0 && <Text color="muted">{t('stays.stay.noDevices')}</Text>}
        {hasEnded && stay.devices.length > 0 && (
          <Text color="muted">{t('stays.stay.devicesEnded')}</Text>
        )}
        {stay.devices.map((device) => (
          <DeviceRow
            key={device.id}
            device={device}
            owner={stay.guests.find(({ id }) => id === device.guestId).name}
            loading={revoke.isPending && revoke.variables === device.id}
            onSignOut={() => revoke.mutate(device.id)}
          />
        ))}
        {!stay.isErased && <LostPhone stay={stay} />}
      </RowGroup>
    </>
  );
}
