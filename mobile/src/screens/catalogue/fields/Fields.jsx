import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { NumberField, SelectField, TextField, TimeField } from '../../../components/form';
import { DateField } from '../../../components/form/DateField';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme';
import { PriceField } from './PriceField';

const ONE_LINERS = [TextField, NumberField, PriceField, SelectField, DateField, TimeField];

/** What a description's functions are given: `t`, `format`, `resort`, `record` and its lists. */
export const RecordContext = createContext(null);

function DescribedField({ control, prefix, name, label = name, Field, options, half, ...props }) {
  const context = useContext(RecordContext);
  const words = `catalogue.fields.${typeof label === 'function' ? label(context) : label}`;
  // A wide screen holds two of a phone's lines side by side.
  const isNarrowed = useLayout().isWide && ONE_LINERS.includes(Field) && !props.multiline;
  const [part, line] = isNarrowed ? [styles.quarter, styles.half] : [styles.half, styles.whole];
  return (
    <View style={half ? part : line}>
      <Field
        control={control}
        name={prefix + name}
        label={context.t(words)}
        hint={context.t(`${words}Hint`, { defaultValue: '' }) || undefined}
        {...(options && { options: options(context) })}
        {...props}
      />
    </View>
  );
}

/** A description's fields, inside a list's entry if given a `prefix`. Enter in the last submits. */
export function Fields({ control, fields, prefix = '', onSubmit }) {
  const { t } = useContext(RecordContext);
  const last = fields.findLast((field) => !field.note);
  const onEnter = [TextField, NumberField].includes(last.Field) && { onSubmitEditing: onSubmit };
  return (
    <View style={styles.fields}>
      {fields.map((field) =>
        field.note ? (
          <Text key={field.note} variant="small" style={[styles.whole, styles.note]}>
            {t(`catalogue.notes.${field.note}`)}
          </Text>
        ) : (
          <DescribedField
            key={field.name}
            control={control}
            prefix={prefix}
            {...field}
            {...(field === last && onEnter)}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  whole: { width: '100%' },
  half: { flexBasis: '40%', flexGrow: 1 },
  quarter: { flexBasis: '20%', flexGrow: 1 },
  note: { marginTop: -spacing.sm },
});
