import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { spacing } from '../theme';

/** Equal columns: as many of the `narrowest` as fit the screen, and never under `fewest`. */
export function Grid({ narrowest = Infinity, fewest = 1, gap = spacing.sm, children }) {
  const room = useLayout().width - 2 * spacing.xl + gap;
  const columns = Math.max(fewest, Math.floor(room / (narrowest + gap)));
  // Rounded down, since three thirds can come to more than the row.
  const cell = { width: `${Math.floor(1e4 / columns) / 100}%`, padding: gap / 2 };

  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
