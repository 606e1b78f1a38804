import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';

// For public/index.html, and for the tap guard.
const COVERED = { covered: true };

/**
 * One screen of a navigator. When covered it is out of the keyboard's reach, but keeps its size, and
 * so its place in a list.
 */
export function Layer({ isCovered, children }) {
  return (
    <View aria-hidden={isCovered} dataSet={isCovered ? COVERED : undefined} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, backgroundColor: colors.ground },
});
