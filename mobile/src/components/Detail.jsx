import { StyleSheet } from 'react-native';
import { Text } from './Text';

/** What sits at the end of a row: plain words in small type, or any node as it is. */
export function Detail({ children }) {
  if (typeof children !== 'string') return children ?? null;
  return (
    <Text variant="small" style={styles.detail}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  detail: { flexShrink: 0, maxWidth: '55%', textAlign: 'right' },
});
