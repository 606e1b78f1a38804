import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { Text } from './Text';

export function Stepper({ label, value, min = 1, max = Infinity, onChange }) {
  const { t } = useTranslation();
  return (
    <Inline gap="xxs" role="group" aria-label={label}>
      <IconButton
        variant="tint"
        icon="minus"
        label={t('common.fewer', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        variant="strong"
        center
        maxFontSizeMultiplier={1.4}
        aria-live="polite"
        style={styles.value}
      >
        {value}
      </Text>
      <IconButton
        variant="tint"
        icon="plus"
        label={t('common.more', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 26, flexShrink: 0 },
});
