import { i18n } from '../locales';

/** The server writes its messages in English, and more exactly than a code alone allows. */
export function describeError(failure) {
  if (failure?.status && failure.message && i18n.language === 'en') return failure.message;
  return i18n.t([`errors.${failure?.error}`, 'errors.unexpected']);
}
