import { StyleSheet } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { spacing } from '../theme';
import { Card } from './Card';
import { Count } from './Count';
import { Grid } from './Grid';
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

export function TileGrid({ columns = 3, children }) {
  return (
    <Grid fewest={useLayout().isCramped ? 2 : columns} gap={10}>
      {children}
    </Grid>
  );
}

const styles = StyleSheet.create({
  count: { top: 10, marginLeft: spacing.md },
  tile: {
    flexGrow: 1,
    minHeight: 110,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingTop: 14,
    paddingBottom: spacing.md,
  },
});
