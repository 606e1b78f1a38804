import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { WithDetail } from './Detail';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MARKS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
};

export function ChoiceRow({ kind = 'checkbox', label, hint, checked, trailing, style, ...props }) {
  return (
    <Touchable
      dataSet={{ unframed: true }}
      role={kind}
      aria-checked={Boolean(checked)}
      style={[styles.row, style]}
      {...props}
    >
      <Icon name={MARKS[kind][checked ? 'on' : 'off']} size={24} />
      <WithDetail detail={trailing}>
        <Text>{label}</Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </WithDetail>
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
