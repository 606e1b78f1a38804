import { isOpen } from '@concierge/rules/orders/status';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/guests';
import { placeLabel } from './wording';

/** A function that names where an order goes: "Sun bed 14", or "Villa 12". */
export function useDestinationName() {
  const { t } = useTranslation();
  const ownVilla = useMe().data?.stay.villaNumber;

  return (order) => {
    // An open order follows a stay that the desk moves to another villa.
    const followsStay = order.destination.type === 'villa' && isOpen(order) && ownVilla;
    return placeLabel(t, followsStay ? { villaNumber: ownVilla } : order.destination);
  };
}
