import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useParty } from '../../api/dietary/guest';
import { Card, Divider, Inline, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { StatusBadge } from './StatusBadge';
import { lineDetails, voidReasonLabel } from './wording';

function SummaryLine({ line }) {
  const { t } = useTranslation();
  const format = useFormat();
  const details = lineDetails(t, line, useParty()).join(' · ');
  const struck = line.voidReason && styles.voided;

  return (
    <Stack gap="none">
      <Inline wrap style={styles.line}>
        <Text variant="small" color="ink" style={[styles.name, struck]}>
          {line.qty} × {line.name}
        </Text>
        <Text variant="small" style={[styles.amount, struck]}>
          {format.money(line.qty * line.unitPriceIdr)}
        </Text>
      </Inline>
      {details ? <Text variant="small">{details}</Text> : null}
      {line.voidReason && (
        <Text variant="smallStrong" color="red">
          {t('orders.order.voided', { reason: voidReasonLabel(t, line) })}
        </Text>
      )}
    </Stack>
  );
}

/** `parts` has a `{ outletName, lines, status? }` for each outlet. */
export function OrderSummary({ parts, total }) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      {parts.map(({ outletName, lines, status }, part) => (
        <Stack key={part} gap="xs" role="group" aria-label={outletName}>
          <Inline spread>
            <Text variant="strong">{outletName}</Text>
            {status && <StatusBadge status={status} />}
          </Inline>
          {lines.map((line, index) => (
            <SummaryLine key={index} line={line} />
          ))}
        </Stack>
      ))}
      <Divider />
      <Inline spread>
        <Text variant="strong">{t('orders.total')}</Text>
        <Text variant="strong">{total}</Text>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  line: { alignItems: 'flex-start', rowGap: 0 },
  name: { flexGrow: 1, flexBasis: '55%' },
  amount: { marginLeft: 'auto' },
  voided: { textDecorationLine: 'line-through' },
});
