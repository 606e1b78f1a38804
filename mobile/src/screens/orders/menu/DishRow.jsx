import { isSoldOut } from '@concierge/rules/menu/availability';
import { defaultOptionIds, groupsOutOfLimits, unitPriceOf } from '@concierge/rules/menu/pricing';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, Text, Touchable } from '../../../components';
import { Badges, dishBadges } from '../../../components/dietary';
import { useCart, useGuest } from '../../../stores/guest';
import { spacing } from '../../../theme';
import { countOf } from '../wording';
import { DishPicture } from './DishPicture';

function AddButton({ item, optionIds, onOpen, t }) {
  const { cart } = useGuest();
  const count = useCart(({ lines }) => countOf(lines.filter(({ itemId }) => itemId === item.id)));

  function add() {
    if (groupsOutOfLimits(item, optionIds).length > 0) onOpen(item.id);
    else
      cart.put({
        itemId: item.id,
        name: item.name,
        optionIds,
        qty: 1,
        seenPriceIdr: unitPriceOf(item, optionIds),
      });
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

/**
 * The price and flags are those of the dish with its usual choices, which is what the plus adds.
 * `t` and `format` come from the list: their hooks cost too much to run in every row.
 */
export function DishRow({ item, party, canOrder, pictureSize, onOpen, t, format }) {
  const optionIds = defaultOptionIds(item);
  const soldOut = isSoldOut(item);
  const badges = soldOut
    ? [{ tone: 'neutral', label: t('menu.problem.sold_out') }]
    : dishBadges(t, { item, optionIds, party });

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onOpen(item.id)} dataSet={{ unframed: true }} style={styles.dish}>
        <DishPicture photoId={item.photoId} size={pictureSize} style={soldOut && styles.faded} />
        <View style={styles.words}>
          <Text variant="strong">{item.name}</Text>
          <Text variant="small">{format.money(unitPriceOf(item, optionIds))}</Text>
          <Badges badges={badges} style={styles.flags} />
        </View>
      </Touchable>
      {canOrder && !soldOut && <AddButton {...{ item, optionIds, onOpen, t }} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    padding: 10,
    paddingRight: spacing.md,
  },
  dish: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
  flags: { marginTop: spacing.xs },
  faded: { opacity: 0.5 },
});
