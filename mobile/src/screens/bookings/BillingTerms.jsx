import { useTranslation } from 'react-i18next';
import { useResort } from '../../api/resort';
import { Text } from '../../components';

/** Whether the booking will be on the room's bill. */
export function BillingTerms({ resource }) {
  const { t } = useTranslation();
  const { chargeBookings } = useResort();
  if (resource.priceIdr === 0) return null;
  return (
    <Text variant="small">
      {t(chargeBookings ? 'charges.guest.bookingToRoom' : 'charges.guest.bookingBilledApart')}
    </Text>
  );
}
