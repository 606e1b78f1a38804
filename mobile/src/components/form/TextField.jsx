import { useTranslation } from 'react-i18next';
import { Input } from '../Input';
import { useField } from './useField';

const asTyped = (text) => text;

/** `parse` turns what was typed into the form's value. */
export function TextField({ control, name, parse = asTyped, ...props }) {
  const { value, onChange, onBlur, ref, error } = useField(control, name);
  return (
    <Input
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(text) => onChange(parse(text))}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}

export const digitsOf = (text) => text.replace(/\D/g, '');

const toWholeNumber = (text) => (digitsOf(text) ? Number(digitsOf(text).slice(0, 15)) : null);

/** A whole number, or null while empty. */
export function NumberField(props) {
  return <TextField inputMode="numeric" parse={toWholeNumber} {...props} />;
}

// "930" and "9:30" both mean 09:30, since no hour starts with a digit above 2.
const toClockTime = (text) =>
  digitsOf(text.replace(/^([3-9]|\d(?=\D))/, '0$1'))
    .slice(0, 4)
    .replace(/^(\d\d)(?=\d)/, '$1:');

export function TimeField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode="numeric"
      placeholder={t('common.form.timePlaceholder')}
      parse={toClockTime}
      {...props}
    />
  );
}
