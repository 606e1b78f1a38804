import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';

/** What sits at the end of a row: plain words in small type, or any node as it is. */
export function Detail({ children }) {
  return typeof children === 'string' ? <Text variant="small">{children}</Text> : children;
}

/** Lines of words with a detail beside them, which drops below rather than squeeze them. */
export function WithDetail({ detail, children }) {
  return (
    <View style={styles.line}>
      <View style={styles.words}>{children}</View>
      {detail ? <Detail>{detail}</Detail> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  words: { flexGrow: 1, flexBasis: '55%' },
});
