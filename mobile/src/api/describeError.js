import { i18n } from '../locales';

/** The server writes its messages in English, and more exactly than a code alone allows. */
export function describeError(failure) {
  const serverMessage = failure?.status ? failure.message : null;
  if (serverMessage && i18n.language === 'en') return serverMessage;

  const key = `errors.${failure?.error}`;
  return i18n.exists(key) ? i18n.t(key) : serverMessage || i18n.t('errors.unexpected');
}
