import { BOOKING_DEPARTMENTS } from '@concierge/rules/bookings';
import { useTranslation } from 'react-i18next';
import { router } from '../../navigation';

/** A button's `action` that opens the thread of whoever runs this type of resource. */
export function useDeskAction(type) {
  const { t } = useTranslation();
  return {
    label: t(`bookings.${type}.message`),
    onPress: () => router.push(`/thread/${BOOKING_DEPARTMENTS[type]}`),
  };
}
