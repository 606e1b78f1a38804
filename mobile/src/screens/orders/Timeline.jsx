import { isOpen, ORDER_STEPS } from '@concierge/rules/orders/status';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Inline, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii, spacing } from '../../theme';
import { Appear, Pulse } from './motion';

const MARK_SIZE = 24;

const MARKS = {
  done: { name: 'check-circle', color: 'greenBright' },
  current: { name: 'record-circle', color: 'orange' },
  ahead: { name: 'circle-outline', color: 'outline' },
  cancelled: { name: 'close-circle', color: 'red' },
};

function stateOf(step, order) {
  if (step === 'cancelled') return 'cancelled';
  if (step === order.status && isOpen(order)) return 'current';
  return order.times[step] ? 'done' : 'ahead';
}

function Step({ step, state, at, isLast }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View
      role="listitem"
      aria-current={state === 'current' ? 'step' : undefined}
      style={styles.step}
    >
      <View style={styles.rail}>
        {state === 'current' && <Pulse style={styles.halo} />}
        <Appear key={state}>
          <Icon size={MARK_SIZE} {...MARKS[state]} />
        </Appear>
        {!isLast && (
          <View style={styles.line}>{state === 'done' && <Appear style={styles.travelled} />}</View>
        )}
      </View>
      <Inline grow spread style={[styles.words, !isLast && styles.spaced]}>
        <Text variant={at ? 'strong' : 'body'} color={at ? 'ink' : 'muted'}>
          {t(`orders.status.${step}`)}
        </Text>
        {at && <Text variant="small">{format.time(at)}</Text>}
      </Inline>
    </View>
  );
}

export function Timeline({ order }) {
  const steps =
    order.status === 'cancelled'
      ? [...ORDER_STEPS.filter((step) => order.times[step]), 'cancelled']
      : ORDER_STEPS;

  return (
    <View role="list">
      {steps.map((step) => (
        <Step
          key={step}
          step={step}
          state={stateOf(step, order)}
          at={order.times[step]}
          isLast={step === steps.at(-1)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { width: MARK_SIZE, alignItems: 'center' },
  halo: {
    position: 'absolute',
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.gold,
  },
  line: { flex: 1, width: 2, marginVertical: spacing.xxs, backgroundColor: colors.line },
  travelled: { flex: 1, backgroundColor: colors.greenBright },
  words: { paddingTop: 1 },
  spaced: { paddingBottom: spacing.xxl },
});
