import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';
import { allergenList, FLAG_LOOKS } from './badges';

/** Says once, instead of on every dish, that no review covers these allergies. */
export function OtherAllergyNotice({ needs }) {
  const { t } = useTranslation();
  if (needs.length === 0) return null;
  const message = t('orders.allergy.notReviewedFor', { foods: allergenList(t, needs) });
  return <Notice message={message} {...FLAG_LOOKS.unknown} />;
}
