import { stillToMake } from '@concierge/rules/orders/toMake';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '../../../components';
import { spacing } from '../../../theme';

/** Always one line high, so that the tickets below it stay where they are. */
export function ToMake({ tickets }) {
  const { t } = useTranslation();
  const dishes = stillToMake(tickets);

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      <Text variant="small" numberOfLines={1}>
        {t(dishes.length > 0 ? 'orders.board.toMake' : 'orders.board.nothingToMake')}
        {dishes.map(({ itemId, name, qty }, index) => (
          <Text key={itemId} variant="small">
            {index > 0 ? ' · ' : ' '}
            <Text variant="smallStrong" color="ink">
              {qty}
            </Text>{' '}
            {name}
          </Text>
        ))}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.sm },
  line: { paddingHorizontal: spacing.xl },
});
