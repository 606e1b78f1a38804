import { i18n } from '../locales';
// Metro loads a module only when one of its names is used, and any fault may need its formatter.
import '../locales/tagNames';
import { resortText } from '../stores/glossary';

/** Beside a `group` of options, `name` is a dish's. Elsewhere it may be a person's. */
const translatedNames = ({ name, group }) =>
  group && { name: resortText(name), group: resortText(group) };

/**
 * A failure or a field's fault in the reader's language. One that has no code (the app's own, or a
 * refusal that 1.1.0 saved) or a code newer than this app is known by its kind, or by its English.
 */
export function describeError(failure) {
  const { code, error, status, message, count } = failure ?? {};
  const sentence = `errors.${code}`;
  if (i18n.exists(sentence, { count }))
    return i18n.t(sentence, { count, replace: { ...failure, ...translatedNames(failure) } });
  if (status && message && i18n.language === 'en') return message;
  return i18n.t([`errors.${error}`, 'errors.unexpected']);
}
