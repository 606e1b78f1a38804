import { isSoldOut } from '@concierge/rules/menu/availability';
import { defaultOptionIds, groupsOutOfLimits, unitPriceOf } from '@concierge/rules/menu/pricing';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Picture, Text, Touchable } from '../../../components';
import { Badges, dishBadges } from '../../../components/dietary';
import { useCart, useGuest } from '../../../stores/guest';
import { colors, sizes, spacing } from '../../../theme';
import { countOf } from '../wording';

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
      meaning={item.id}
      onPress={add}
    />
  );
}

/**
 * The price and flags are those of the dish with its usual choices, which is what the plus adds.
 * `t` and `format` come from the list: their hooks cost too much to run in every row.
 */
export const DishRow = memo(function DishRow({
  item,
  party,
  canOrder,
  pictureSize,
  onOpen,
  t,
  format,
}) {
  const optionIds = defaultOptionIds(item);
  const soldOut = isSoldOut(item);
  const badges = soldOut
    ? [{ tone: 'neutral', label: t('menu.problem.sold_out') }]
    : dishBadges(t, { item, optionIds, party });

  return (
    <View style={styles.line}>
      <Touchable
        meaning={item.id}
        onPress={() => onOpen(item.id)}
        dataSet={{ unframed: true }}
        style={styles.dish}
      >
        <View style={styles.words}>
          <Text variant="strong" color={soldOut ? 'muted' : 'ink'}>
            {item.name}
          </Text>
          {item.description ? (
            <Text variant="small" numberOfLines={2}>
              {item.description}
            </Text>
          ) : null}
          <View style={styles.facts}>
            <Text variant="smallStrong" color="navy">
              {format.money(unitPriceOf(item, optionIds))}
            </Text>
            <Badges badges={badges} style={styles.flags} />
          </View>
        </View>
        {item.photoId ? (
          <Picture
            photoId={item.photoId}
            size={pictureSize}
            icon="silverware-variant"
            style={soldOut && styles.faded}
          />
        ) : null}
      </Touchable>
      {canOrder && !soldOut && <AddButton {...{ item, optionIds, onOpen, t }} />}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  dish: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  words: { flex: 1, gap: spacing.xxs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  flags: { flexShrink: 1 },
  faded: { opacity: 0.5 },
});
