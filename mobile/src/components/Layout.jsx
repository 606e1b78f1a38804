import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import { gaps } from '../theme/paint';
import { reportsLayout } from './steady/watch';

export function Stack({ gap = 'md', grow, style, ...props }) {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...reportsLayout} {...props} />;
}

export function Inline({ gap = 'sm', grow, wrap, spread, style, ...props }) {
  return (
    <View
      style={[
        styles.inline,
        gaps[gap],
        grow && styles.grow,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...reportsLayout}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  divider: { height: 1, backgroundColor: colors.line },
});
