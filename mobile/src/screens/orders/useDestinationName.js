import { isOpen } from '@concierge/rules/orders/status';
import { villaNumberIn } from '@concierge/rules/orders/words';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/guests';

/** A function that names where an order goes: "Sun bed 14", or "Villa 12". */
export function useDestinationName() {
  const { t } = useTranslation();
  const ownVilla = useMe().data?.stay.villaNumber;

  return (order) => {
    const { type, label } = order.destination;
    if (type !== 'villa') return label;
    // An open order follows a stay that the desk moves to another villa.
    return t('common.villa', { number: (isOpen(order) && ownVilla) || villaNumberIn(label) });
  };
}
