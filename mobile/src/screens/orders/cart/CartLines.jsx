import { toCartLine } from '@concierge/rules/orders/cart';
import { MOST_QTY } from '@concierge/rules/orders/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Card,
  Icon,
  IconButton,
  Inline,
  SectionHeading,
  Stack,
  Stepper,
  Text,
  Touchable,
} from '../../../components';
import { Badges, dishBadges } from '../../../components/dietary';
import { useFormat } from '../../../hooks/useFormat';
import { useGuest } from '../../../stores/guest';
import { sizes, spacing } from '../../../theme';
import { lineDetails, problemLabel } from '../wording';

function CartLine({ line, onEdit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { party, cart } = useGuest();
  const { key, item, name, optionIds, forGuestId, problem } = line;
  const remove = () => cart.remove([key]);
  const setQty = (qty) => (qty > 0 ? cart.put({ ...toCartLine(line), qty }, key) : remove());
  const details = lineDetails(t, line, party).join(' · ');

  return (
    <Stack gap="xs">
      <Inline>
        <Touchable
          disabled={!item}
          accessibilityHint={t('orders.cart.edit')}
          onPress={() => onEdit(item.id, line)}
          dataSet={{ unframed: true }}
          style={styles.words}
        >
          <Text variant="strong">
            {name}
            {'\u00A0'}
            {item && <Icon name="pencil-outline" size={14} color="muted" />}
          </Text>
          {details ? <Text variant="small">{details}</Text> : null}
          {item && <Text variant="small">{format.money(line.qty * line.unitPriceIdr)}</Text>}
        </Touchable>
        {problem ? (
          <IconButton
            icon="trash-can-outline"
            label={t('orders.cart.remove', { name })}
            onPress={remove}
          />
        ) : (
          <Stepper label={name} value={line.qty} min={0} max={MOST_QTY} onChange={setQty} />
        )}
      </Inline>
      {problem ? (
        <Badge tone="danger" icon="cancel" label={problemLabel(t, problem)} />
      ) : (
        <Badges
          badges={dishBadges(t, { item, optionIds, forGuestId, party, warningsOnly: true })}
        />
      )}
    </Stack>
  );
}

export function CartLines({ lines, onEdit }) {
  const outlets = [...new Set(lines.map(({ outlet }) => outlet))];

  return (
    <Card style={styles.card}>
      {outlets.map((outlet) => (
        <Stack key={outlet?.id ?? 'gone'}>
          {outlet && <SectionHeading title={outlet.name} style={styles.outlet} />}
          {lines
            .filter((line) => line.outlet === outlet)
            .map((line) => (
              <CartLine key={line.key} line={line} onEdit={onEdit} />
            ))}
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  outlet: { marginBottom: -spacing.sm },
  words: { flex: 1, minHeight: sizes.touch, justifyContent: 'center' },
});
