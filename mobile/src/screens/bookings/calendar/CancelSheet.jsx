import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetBookingStatus } from '../../../api/bookings';
import { Button, Sheet } from '../../../components';
import { ReasonInput, Refused, WhichBooking } from './sheetParts';

/** Cancels a booking, or records that the guest did not come. */
export function CancelSheet({ booking, isNoShow, onClose }) {
  const { t } = useTranslation();
  const change = useSetBookingStatus(booking.id);
  const [reason, setReason] = useState('');
  const words = isNoShow ? 'bookings.noShow' : 'bookings.cancel';

  const footer = (
    <>
      <Refused error={change.error} />
      <Button
        variant="danger"
        label={t(`${words}.yes`)}
        loading={change.isPending}
        onPress={() =>
          change.mutate({ status: 'cancelled', reason, isNoShow }, { onSuccess: onClose })
        }
      />
    </>
  );

  return (
    <Sheet
      visible
      title={t(`${words}.question`, { name: booking.resourceName })}
      onClose={onClose}
      footer={footer}
    >
      <WhichBooking booking={booking} />
      {!isNoShow && <ReasonInput value={reason} onChangeText={setReason} />}
    </Sheet>
  );
}
