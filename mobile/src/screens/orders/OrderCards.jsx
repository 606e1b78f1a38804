import { liveLines, ORDER_STEPS } from '@concierge/rules/orders/status';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useParty } from '../../api/dietary/guest';
import { useUnansweredConflicts } from '../../api/orders/orders';
import { Card, Icon, Inline, Notice, Text } from '../../components';
import { describeConflicts } from '../../components/dietary/confirmConflicts';
import { useFormat } from '../../hooks/useFormat';
import { router } from '../../navigation';
import { colors, radii, tones } from '../../theme';
import { unsentState } from './unsentState';
import { useDestinationName } from './useDestinationName';
import { ExpectedTime } from './Waits';
import { countOf, spotLabel, takenByLabel } from './wording';

function OrderCard({ id, title, icon, tone, children }) {
  return (
    <Card tone={tone} onPress={() => router.navigate(`/orders/${id}`)}>
      <Inline>
        {icon && <Icon name={icon} size={18} color={tones[tone].text} />}
        <Text variant="strong" style={styles.grow}>
          {title}
        </Text>
        <Icon name="chevron-right" size={20} color="muted" />
      </Inline>
      {children}
    </Card>
  );
}

export function UnsentOrderCard({ entry }) {
  const { t } = useTranslation();
  const { name, icon, tone } = unsentState(entry);
  const { lines, spot } = entry.payload;
  const place = spot ? spotLabel(t, spot) : t('orders.yourVilla');

  return (
    <OrderCard id={entry.id} title={t(`orders.unsent.${name}.title`)} icon={icon} tone={tone}>
      <Text variant="small">{t('orders.itemsTo', { count: countOf(lines), place })}</Text>
    </OrderCard>
  );
}

export const OpenOrderCard = memo(function OpenOrderCard({ order, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useDestinationName();
  const party = useParty();
  const conflicts = useUnansweredConflicts(order);
  const reached = ORDER_STEPS.indexOf(order.status);
  const count = countOf(liveLines(order));
  const about = [
    t('orders.itemsTo', { count, place: nameOf(order) }),
    order.deliverAt && format.relativeTime(order.deliverAt),
    takenByLabel(t, order),
  ].filter(Boolean);

  return (
    <OrderCard id={order.id} title={t(`orders.news.${order.status}`)}>
      <Inline gap="xs">
        {ORDER_STEPS.map((step, index) => (
          <View key={step} style={[styles.step, index <= reached && styles.reached]} />
        ))}
      </Inline>
      <Text variant="small">{about.join(' · ')}</Text>
      <ExpectedTime order={order} />
      {conflicts.length > 0 && (
        <Notice
          tone="danger"
          icon="alert-outline"
          title={t('orders.allergy.checkOrder')}
          message={describeConflicts(t, conflicts, { party, lines: order.lines })}
        />
      )}
      {children}
    </OrderCard>
  );
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  step: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.line },
  reached: { backgroundColor: colors.orange },
});
