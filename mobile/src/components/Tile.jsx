import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { spacing } from '../theme';
import { Card } from './Card';
import { Count } from './Count';
import { IconPlate } from './IconPlate';
import { Text } from './Text';

export function Tile({ icon, label, count, onPress }) {
  const { isCramped } = useLayout();
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconPlate icon={icon} size={46} />
      <Text variant="smallStrong" center maxFontSizeMultiplier={isCramped ? 1.5 : 1.2}>
        {label}
      </Text>
      <Count value={count} style={styles.count} />
    </Card>
  );
}

export function TileGrid({ columns: wanted = 3, children }) {
  const columns = useLayout().isCramped ? 2 : wanted;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((tile) => (
        <View
          key={tile.key}
          style={[styles.cell, { width: `${Math.floor(1e4 / columns) / 100}%` }]}
        >
          {tile}
        </View>
      ))}
    </View>
  );
}

const GUTTER = 5;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER },
  count: { top: 10, marginLeft: spacing.md },
  cell: { padding: GUTTER },
  tile: {
    flexGrow: 1,
    minHeight: 110,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingTop: 14,
    paddingBottom: spacing.md,
  },
});
