import { isSoldOut } from '@concierge/rules/availability';
import { defaultOptionIds, groupsOutOfLimits, unitPriceOf } from '@concierge/rules/pricing';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, IconButton, Stack, Text, Touchable } from '../../components';
import { DishFlags } from '../../components/dietary';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { cart, useCart } from '../../stores/cart';
import { spacing } from '../../theme';
import { DishPicture } from './DishPicture';
import { countOf } from './wording';

const NARROW_PHONE = 360;

function AddButton({ item, optionIds, onOpen }) {
  const { t } = useTranslation();
  const count = useCart(({ lines }) => countOf(lines.filter(({ itemId }) => itemId === item.id)));

  function add() {
    if (groupsOutOfLimits(item, optionIds).length > 0) onOpen(item.id);
    else cart.put({ itemId: item.id, name: item.name, optionIds, qty: 1 });
  }

  return (
    <IconButton
      icon="plus"
      text={count ? String(count) : undefined}
      variant={count ? 'navy' : 'tint'}
      label={t(count ? 'menu.addAnother' : 'menu.add', { name: item.name, inCart: count })}
      onPress={add}
    />
  );
}

/** The price and flags are those of the dish with its usual choices, which is what the plus adds. */
export const DishRow = memo(function DishRow({ item, party, canOrder, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const optionIds = defaultOptionIds(item);
  const pictureSize = useLayout().width < NARROW_PHONE ? 56 : 72;
  const soldOut = isSoldOut(item);

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onOpen(item.id)} style={styles.dish}>
        <DishPicture item={item} size={pictureSize} style={soldOut && styles.faded} />
        <Stack gap="xs" grow>
          <Stack gap="none">
            <Text variant="strong" numberOfLines={3}>
              {item.name}
            </Text>
            <Text variant="small">{format.money(unitPriceOf(item, optionIds))}</Text>
          </Stack>
          {soldOut ? (
            <Badge tone="neutral" label={t('menu.problem.sold_out')} />
          ) : (
            <DishFlags item={item} optionIds={optionIds} party={party} />
          )}
        </Stack>
      </Touchable>
      {canOrder && !soldOut && <AddButton item={item} optionIds={optionIds} onOpen={onOpen} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    padding: 10,
    paddingRight: spacing.md,
  },
  dish: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  faded: { opacity: 0.5 },
});
