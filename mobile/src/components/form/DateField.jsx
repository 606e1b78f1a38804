import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { Calendar } from './Calendar';
import { digitsOf, TextField } from './TextField';
import { useField } from './useField';

const toIsoDate = (text) =>
  digitsOf(text)
    .slice(0, 8)
    .replace(/^(\d{4})(?=\d)/, '$1-')
    .replace(/-(\d\d)(?=\d)/, '-$1-');

const isRealDate = (text) => text?.length === 10 && new Date(text).toJSON()?.startsWith(text);

export function DateField({ control, name, label, hint, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, onChange } = useField(control, name);
  const [picking, setPicking] = useState(false);
  const date = isRealDate(value) ? value : null;

  return (
    <>
      <TextField
        control={control}
        name={name}
        label={label}
        hint={hint ?? (date && format.day(date))}
        inputMode="numeric"
        placeholder={t('common.form.datePlaceholder')}
        parse={toIsoDate}
        trailing={
          <IconButton
            variant="plain"
            icon="calendar-blank-outline"
            label={t('common.form.calendar')}
            onPress={() => setPicking(true)}
          />
        }
        {...props}
      />
      <Sheet visible={picking} title={label} onClose={() => setPicking(false)}>
        <Calendar
          value={date}
          onChange={(picked) => {
            onChange(picked);
            setPicking(false);
          }}
        />
      </Sheet>
    </>
  );
}
