import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '../ChoiceRow';
import { Icon } from '../Icon';
import { FieldFrame, fieldStyles } from '../Input';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useField } from './useField';

export function SelectField({ control, name, label, hint, options, placeholder, disabled, style }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(control, name);
  const [choosing, setChoosing] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('common.form.choose');

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        aria-haspopup="dialog"
        disabled={disabled}
        onPress={() => setChoosing(true)}
        style={[fieldStyles.box, error && fieldStyles.invalid]}
      >
        <Text variant="input" color={chosen ? 'ink' : 'muted'} style={styles.value}>
          {shown}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      <Sheet visible={choosing} title={label} onClose={() => setChoosing(false)}>
        <View role="radiogroup" aria-label={label} dataSet={{ closesOnChoice: true }}>
          {options.map((option) => (
            <ChoiceRow
              key={String(option.value)}
              kind="radio"
              label={option.label}
              hint={option.hint}
              checked={option === chosen}
              onPress={() => {
                onChange(option.value);
                setChoosing(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
