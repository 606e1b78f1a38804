import { MOST_TIMES } from '@concierge/rules/catalogue/weeklySlots';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, FieldFrame, IconButton, Inline } from '../../../components';
import { TimeField } from '../../../components/form';
import { sizes } from '../../../theme';

/** One or more times of day, side by side, as `[{at}]`. */
export function TimesField({ control, name, label }) {
  const { t } = useTranslation();
  const { fields: times, append, remove } = useFieldArray({ control, name });

  return (
    <FieldFrame label={label}>
      <Inline wrap style={styles.times}>
        {times.map(({ id }, index) => {
          const title = t('catalogue.lists.times.entry', { number: index + 1 });
          return (
            <TimeField
              key={id}
              control={control}
              name={`${name}.${index}.at`}
              label={title}
              hideLabel
              style={styles.time}
              trailing={
                times.length > 1 && (
                  <IconButton
                    variant="plain"
                    icon="close"
                    label={t('catalogue.remove', { name: title })}
                    onPress={() => remove(index)}
                  />
                )
              }
            />
          );
        })}
        <Button
          variant="link"
          icon="plus"
          label={t('catalogue.lists.times.add')}
          disabled={times.length >= MOST_TIMES}
          style={styles.add}
          onPress={() => append({ at: '' })}
        />
      </Inline>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-start' },
  time: { flexBasis: 132, flexGrow: 1, maxWidth: 172 },
  add: { minHeight: sizes.button },
});
