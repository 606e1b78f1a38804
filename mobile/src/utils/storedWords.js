// The server stores these few words in English. Each is said here in the reader's language.
import { ERASED_NAME } from '@concierge/rules/guests/person';
import { PHOTO_CAPTION } from '@concierge/rules/messages';
import { isVillaLabel, villaNumberIn } from '@concierge/rules/orders/words';

export const guestLabel = (t, name) => (name === ERASED_NAME ? t('stays.stay.erased') : name);

export const messageText = (t, body) =>
  body === PHOTO_CAPTION ? t('messages.photo.caption') : body;

export const placeLabel = (t, label) =>
  isVillaLabel(label) ? t('common.villa', { number: villaNumberIn(label) }) : label;
