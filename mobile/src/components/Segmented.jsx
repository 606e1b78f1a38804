import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { colors, radii, sizes, spacing, typeScaleLimits } from '../theme';
import { glass } from '../theme/pictures';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const NARROWEST_WITH_ICONS = 375;

/** An option that `isQuiet` stands for nothing asked, so it is only outlined when chosen. */
export function Segmented({ label, options, value, onChange, onNavy, disabled }) {
  const { width, isCramped } = useLayout();
  const showIcons = (width >= NARROWEST_WITH_ICONS && !isCramped) || options.length < 3;
  const look = onNavy ? ON_NAVY : ON_GROUND;
  // Just under an equal share, which leaves room for the gaps and for a longer label.
  const share = !onNavy && { minWidth: `${Math.floor(100 / options.length) - 5}%` };

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, look.group]}>
      {options.map((option) => {
        const checked = option.value === value;
        const isBright = checked && !option.isQuiet;
        const ink = isBright ? look.checkedInk : look.ink;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={checked}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              look.segment,
              share,
              checked && (isBright ? look.checked : styles.quietlyChecked),
            ]}
          >
            {option.icon && showIcons ? (
              <Icon name={option.icon} size={look.iconSize} color={ink} />
            ) : null}
            <Text
              variant={look.text}
              color={ink}
              center
              maxFontSizeMultiplier={look.textScaleLimit}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  segment: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  track: { padding: spacing.xs, borderRadius: radii.lg, backgroundColor: glass.faint },
  inTrack: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touch,
    minWidth: 56,
    gap: 5,
    paddingHorizontal: 6,
    borderRadius: radii.md,
  },
  inTrackChecked: { backgroundColor: colors.surface },
  quietlyChecked: { boxShadow: `inset 0 0 0 1px ${glass.edge}` },
  apart: { flexWrap: 'wrap', gap: 10 },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.button,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  buttonChecked: { borderColor: colors.navy, backgroundColor: colors.navy },
});

const ON_NAVY = {
  group: styles.track,
  segment: styles.inTrack,
  checked: styles.inTrackChecked,
  ink: 'onNavy',
  checkedInk: 'navy',
  text: 'smallStrong',
  textScaleLimit: 1.3,
  iconSize: 15,
};

const ON_GROUND = {
  group: styles.apart,
  segment: styles.button,
  checked: styles.buttonChecked,
  ink: 'navy',
  checkedInk: 'onNavy',
  text: 'strong',
  textScaleLimit: typeScaleLimits.usual,
  iconSize: 18,
};
