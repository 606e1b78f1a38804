import { useTranslation } from 'react-i18next';
import { useGuest } from '../../../stores/guest';

/** "For Anna Müller · Villa 12", which staff see on every screen of an order that they take. */
export function useForWhom() {
  const { t } = useTranslation();
  const { isSelf, name, stay } = useGuest();
  return isSelf || !stay ? null : t('orders.take.for', { name, villa: stay.villaNumber });
}
