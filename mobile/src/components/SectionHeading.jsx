import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Detail } from './Detail';
import { Inline } from './Layout';
import { Text } from './Text';

export function SectionHeading({ title, detail, style }) {
  return (
    <Inline spread wrap style={[styles.heading, style]}>
      <Text variant="eyebrow" role="heading" aria-level={2}>
        {title}
      </Text>
      <Detail>{detail}</Detail>
    </Inline>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, rowGap: spacing.xxs },
});
