import { agreedPrice, isPastCutoff } from '@concierge/rules/bookings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetBookingStatus } from '../../../api/bookings';
import { useResort } from '../../../api/resort';
import { Button, Sheet, Toggle } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { ReasonInput, Refused, WhichBooking } from './sheetParts';

/** Cancels a booking, or records that the guest did not come. */
export function CancelSheet({ booking, isNoShow, onClose }) {
  const { t } = useTranslation();
  const change = useSetBookingStatus(booking.id);
  const [reason, setReason] = useState('');
  const [charge, setCharge] = useState(false);
  const { chargeBookings } = useResort();
  const priceIdr = agreedPrice(booking);
  const price = useFormat().money(priceIdr);
  const isLate = isPastCutoff(booking, useNow());
  const mayCharge = chargeBookings && priceIdr > 0 && (isNoShow || isLate);
  const words = isNoShow ? 'noShow' : 'cancel';

  const footer = (
    <>
      <Refused error={change.error} />
      <Button
        variant="danger"
        label={t(`bookings.${words}.yes`)}
        detail={charge ? price : undefined}
        loading={change.isPending}
        onPress={() =>
          change.mutate({ status: 'cancelled', reason, isNoShow, charge }, { onSuccess: onClose })
        }
      />
    </>
  );

  return (
    <Sheet
      visible
      title={t(`bookings.${words}.question`, { name: booking.resourceName })}
      onClose={onClose}
      footer={footer}
    >
      <WhichBooking booking={booking} />
      {!isNoShow && <ReasonInput value={reason} onChangeText={setReason} />}
      {mayCharge && (
        <Toggle
          label={t('charges.staff.chargeBooking', { amount: price })}
          value={charge}
          onChange={setCharge}
        />
      )}
    </Sheet>
  );
}
