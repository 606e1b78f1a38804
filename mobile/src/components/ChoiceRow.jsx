import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Detail } from './Detail';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MARKS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
};

export function ChoiceRow({ kind = 'checkbox', label, hint, checked, trailing, style, ...props }) {
  return (
    <Touchable role={kind} aria-checked={Boolean(checked)} style={[styles.row, style]} {...props}>
      <Icon name={MARKS[kind][checked ? 'on' : 'off']} size={24} />
      <Stack gap="none" grow>
        <Text>{label}</Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </Stack>
      <Detail>{trailing}</Detail>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.xs,
  },
});
