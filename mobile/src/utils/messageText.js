import { resortText } from '../stores/glossary';

/**
 * What a message or request says. A photo with no words has an empty `body` until it is sent. A
 * phrase is worded for the reader, unless it is newer than this app.
 */
export function messageText(t, { body, isPhotoOnly, isSavedReply, phrase } = {}) {
  if (phrase) return t(`messages.phrases.${phrase.code}`, body, { dish: resortText(phrase.dish) });
  if (isSavedReply) return resortText(body);
  return isPhotoOnly || body === '' ? t('messages.photo.caption') : body;
}
