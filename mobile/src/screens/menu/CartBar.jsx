import { priceLines } from '@concierge/rules/cart';
import { totalOf } from '@concierge/rules/pricing';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useCart } from '../../stores/cart';
import { shadows, spacing } from '../../theme';
import { useResortTime } from './useResortTime';
import { countOf } from './wording';

/** Floats over the foot of the menu, so that the first dish added moves nothing under the thumb. */
export function CartBar({ menu }) {
  const { t } = useTranslation();
  const format = useFormat();
  const time = useResortTime();
  const lines = useCart((cart) => cart.lines);
  if (lines.length === 0) return null;

  return (
    <Button
      label={t('menu.viewCart', { items: countOf(lines) })}
      detail={format.money(totalOf(priceLines(lines, menu, time)))}
      onPress={() => router.navigate('/cart')}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
    ...shadows.floating,
  },
});
