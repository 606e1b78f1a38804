import { isSoldOut } from '@concierge/rules/menu/availability';
import { optionsOf } from '@concierge/rules/menu/pricing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError } from '../../../api/describeError';
import { useSetAvailable } from '../../../api/orders/tickets';
import { Divider, Icon, Stack, Text, Toggle, Touchable } from '../../../components';
import { sizes, spacing } from '../../../theme';

/** A dish's switch, and behind it one for each of its options. */
export function SoldOutDish({ item, name, outlet }) {
  const { t } = useTranslation();
  const options = optionsOf(item);
  const [expanded, setExpanded] = useState(options.some(({ available }) => !available));
  const { mutate, isPending, error } = useSetAvailable(item.id);
  const optionsLabel = `${t('orders.board.soldOut.options')} · ${options.length}`;
  const stateOf = (soldOut) =>
    t(soldOut ? 'orders.board.soldOut.label' : 'orders.board.soldOut.available');

  return (
    <Stack gap="sm">
      <Divider />
      <Toggle
        label={name}
        hint={`${outlet.name} · ${stateOf(isSoldOut(item))}`}
        value={item.available}
        disabled={isPending}
        onChange={(available) => mutate({ available })}
      />
      {options.length > 0 && (
        <Touchable
          aria-expanded={expanded}
          aria-label={`${optionsLabel}, ${name}`}
          onPress={() => setExpanded(!expanded)}
          style={styles.disclosure}
        >
          <Icon name={expanded ? 'chevron-down' : 'chevron-right'} size={18} />
          <Text variant="smallStrong" color="navy">
            {optionsLabel}
          </Text>
        </Touchable>
      )}
      {expanded && (
        <Stack gap="xs" style={styles.options}>
          {options.map((option) => (
            <Toggle
              key={option.id}
              label={option.name}
              hint={stateOf(!option.available)}
              value={option.available}
              disabled={isPending}
              onChange={(available) => mutate({ available, optionId: option.id })}
            />
          ))}
        </Stack>
      )}
      {error && (
        <Text variant="smallStrong" color="red" role="alert">
          {describeError(error)}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  disclosure: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  options: { paddingLeft: spacing.xl },
});
