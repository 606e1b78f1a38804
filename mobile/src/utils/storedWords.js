// The server stores these few words in English. Each is said here in the reader's language.
import { isVillaLabel, villaNumberIn } from '@concierge/rules/orders/words';

export const placeLabel = (t, label) =>
  isVillaLabel(label) ? t('common.villa', { number: villaNumberIn(label) }) : label;
