import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** A field's value and handlers, and its error in words. A schema's message may be a string's key. */
export function useField(control, name) {
  const { t, i18n } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  return { ...field, error: message && i18n.exists(message) ? t(message) : message };
}
