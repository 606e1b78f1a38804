import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';
import { Text } from './Text';

/** A number pinned beside the middle of its parent. Put it last, so that it is read last. */
export function Count({ value, style }) {
  if (!value) return null;
  return (
    <View style={[styles.count, style]}>
      <Text variant="tab" color="navyDeep" maxFontSizeMultiplier={1} numberOfLines={1}>
        {Math.min(value, 99)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    left: '50%',
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.orange,
  },
});
