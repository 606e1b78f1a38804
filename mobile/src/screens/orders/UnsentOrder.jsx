import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Icon, Inline, Screen, Text } from '../../components';
import { UnsentNeeds } from '../../components/dietary';
import { useFormat } from '../../hooks/useFormat';
import { spacing, tones } from '../../theme';
import { OrderSummary } from './OrderSummary';
import { unsentState } from './unsentState';
import { useUnsentAdvice } from './useUnsentAdvice';
import { spotLabel } from './wording';

/** An unsent order as the guest should see it: at the new prices, if it was refused for its total. */
function unsentPayload({ payload, error }) {
  if (error?.error !== 'price_changed') return payload;

  // A refusal that 1.1.0 saved has only the total.
  const lines = payload.lines.map((line, index) => ({
    ...line,
    seenPriceIdr: line.unitPriceIdr,
    unitPriceIdr: error.unitPricesIdr?.[index] ?? line.unitPriceIdr,
  }));
  return { ...payload, lines, totalIdr: error.totalIdr };
}

const partsOf = (lines) =>
  [...new Set(lines.map(({ outletName }) => outletName))].map((outletName) => ({
    outletName,
    lines: lines.filter((line) => line.outletName === outletName),
  }));

export function UnsentOrder({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, icon, tone } = unsentState(entry);
  const payload = unsentPayload(entry);
  const { message, actions } = useUnsentAdvice(entry, payload);
  const { lines, spot, deliverAt, totalIdr } = payload;
  const place = spot ? spotLabel(t, spot) : t('orders.myVilla');

  return (
    <Screen
      title={t('orders.unsent.title')}
      subtitle={deliverAt ? `${place} · ${format.relativeTime(deliverAt)}` : place}
    >
      <Card style={styles.state}>
        <Inline>
          <Icon name={icon} size={28} color={tones[tone].text} />
          <Text variant="title" role="heading" aria-level={2} aria-live="polite">
            {t(`orders.unsent.${name}.title`)}
          </Text>
        </Inline>
        <Text>{message}</Text>
        {name === 'refused' && <Text color="muted">{t('orders.unsent.nothingCharged')}</Text>}
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
      </Card>
      <UnsentNeeds />
      <OrderSummary parts={partsOf(lines)} total={format.money(totalIdr)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: { gap: spacing.md, padding: spacing.xl },
});
