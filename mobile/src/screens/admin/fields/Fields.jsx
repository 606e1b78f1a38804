import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { spacing } from '../../../theme';

/** What a description's functions are given: `t`, `format`, `resort`, `record` and its lists. */
export const RecordContext = createContext(null);

function DescribedField({ control, prefix, name, label = name, Field, options, half, ...props }) {
  const context = useContext(RecordContext);
  const words = `admin.fields.${typeof label === 'function' ? label(context) : label}`;
  return (
    <View style={half ? styles.half : styles.whole}>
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

/** Draws a description's fields. `prefix` places them inside an entry of a list. */
export function Fields({ control, fields, prefix = '' }) {
  const { t } = useContext(RecordContext);
  return (
    <View style={styles.fields}>
      {fields.map((field) =>
        field.note ? (
          <Text key={field.note} variant="small" style={[styles.whole, styles.note]}>
            {t(`admin.notes.${field.note}`)}
          </Text>
        ) : (
          <DescribedField key={field.name} control={control} prefix={prefix} {...field} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  whole: { width: '100%' },
  half: { flexBasis: '40%', flexGrow: 1 },
  note: { marginTop: -spacing.sm },
});
