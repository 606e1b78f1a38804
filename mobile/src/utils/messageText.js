/** What a message or request says. A photo with no words has an empty `body` until it is sent. */
export const messageText = (t, { body, isPhotoOnly } = {}) =>
  isPhotoOnly || body === '' ? t('messages.photo.caption') : body;
