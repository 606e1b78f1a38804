import { StyleSheet } from 'react-native';
import { Inline, Poster, Text } from '../../../components';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme';
import { OutletWait } from '../Waits';

export function OutletHead({ outlet }) {
  const { photoId, name } = outlet;
  return (
    <Poster
      photoId={photoId}
      width={useLayout().columnWidth}
      fade={36}
      style={[styles.head, photoId && styles.pictured]}
    >
      <Inline wrap spread gap="xs">
        <Text variant="section" color="onNavy" role="heading" aria-level={2}>
          {name}
        </Text>
        <OutletWait outlet={outlet} color="onNavy" />
      </Inline>
    </Poster>
  );
}

const styles = StyleSheet.create({
  head: { marginTop: spacing.sm, paddingTop: spacing.md },
  pictured: { minHeight: 124 },
});
