import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Text } from './Text';

/** A number pinned to the corner of its parent's icon. */
export function Count({ value }) {
  if (!value) return null;
  return (
    <View style={styles.count}>
      <Text variant="tab" color="navyDeep" maxFontSizeMultiplier={1} numberOfLines={1}>
        {value > 9 ? '9+' : value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: -spacing.xs,
    right: -10,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.orange,
  },
});
