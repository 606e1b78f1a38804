import { createContext, useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, sizes, spacing, type, typeScaleLimits } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A phone's sheet follows the keyboard only for its own kind of text input. */
export const TextInputContext = createContext(TextInput);

export function FieldFrame({ label, hint, error, children, style }) {
  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="strong">{label}</Text> : null}
      {children}
      {error ? (
        <Text variant="smallStrong" color="red" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="small">{hint}</Text> : null}
    </View>
  );
}

export function Input({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}) {
  const Field = useContext(TextInputContext);
  const [focused, setFocused] = useState(false);

  return (
    <FieldFrame label={hideLabel ? null : label} hint={hint} error={error} style={style}>
      <View style={[fieldStyles.box, error && fieldStyles.invalid, focused && styles.focused]}>
        {icon ? <Icon name={icon} size={20} color="muted" /> : null}
        {/* eslint-disable-next-line react-hooks/static-components -- the context holds one of two fixed components */}
        <Field
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={typeScaleLimits.usual}
          style={[styles.input, props.multiline && styles.multiline, inputStyle]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </FieldFrame>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.red },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  focused: { borderColor: colors.navy, boxShadow: `0 0 0 1px ${colors.navy}` },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 15,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
    ...type.input,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  trailing: { marginRight: -spacing.md },
});
