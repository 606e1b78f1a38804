import { totalOf } from '@concierge/rules/menu/pricing';
import { priceLines } from '@concierge/rules/orders/cart';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useCart, useGuest } from '../../../stores/guest';
import { colors, shadows, spacing } from '../../../theme';
import { useOrderTime } from '../later/useOrderTime';
import { countOf } from '../wording';

/** Floats over the foot of the menu, so that the first dish added moves nothing under the thumb. */
export function CartBar({ menu }) {
  const { t } = useTranslation();
  const format = useFormat();
  const time = useOrderTime();
  const { showCart } = useGuest();
  const lines = useCart((cart) => cart.lines);
  if (lines.length === 0) return null;

  return (
    <View style={styles.place}>
      <View style={styles.ground} />
      <Button
        label={t('orders.viewCart', { items: countOf(lines) })}
        detail={format.money(totalOf(priceLines(lines, menu, time)))}
        onPress={showCart}
        style={shadows.floating}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  ground: { ...StyleSheet.absoluteFill, top: '50%', backgroundColor: colors.ground },
});
