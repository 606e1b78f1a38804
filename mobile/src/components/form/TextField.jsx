import { timeOfDayOf, wholeNumberOf } from '@concierge/rules/typed';
import { useState } from 'react';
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

/**
 * Keeps what was typed on screen, and gives the form what `read` makes of it. Text that can't be
 * read goes to the form as it is, to be refused.
 */
function ReadField({ control, name, read, mask = asTyped, blank, ...props }) {
  const { value, onChange, onBlur, ref, error } = useField(control, name);
  const [typed, setTyped] = useState(null);

  function enter(raw) {
    const text = mask(raw);
    const next = text.trim() ? (read(text) ?? text) : blank;
    setTyped({ text, value: next });
    onChange(next);
  }

  function leave() {
    setTyped(null);
    onBlur();
  }

  return (
    <Input
      ref={ref}
      inputMode="numeric"
      value={typed && typed.value === value ? typed.text : String(value ?? '')}
      onChangeText={enter}
      onBlur={leave}
      error={error}
      {...props}
    />
  );
}

/** A whole number, or null while empty. `numberOf` gives NaN for text that it can't read. */
export function NumberField({ numberOf = wholeNumberOf, ...props }) {
  const read = (text) => (Number.isNaN(numberOf(text)) ? undefined : numberOf(text));
  return <ReadField read={read} blank={null} {...props} />;
}

// A number pad has no colon. "930" means 09:30, since no hour starts with a digit above 2.
const withColon = (text) =>
  /^\d+$/.test(text) ? text.replace(/^[3-9]/, '0$&').replace(/^(\d\d)(?=\d)/, '$1:') : text;

export function TimeField(props) {
  const { t } = useTranslation();
  return (
    <ReadField
      placeholder={t('common.form.timePlaceholder')}
      read={timeOfDayOf}
      mask={withColon}
      blank=""
      {...props}
    />
  );
}
