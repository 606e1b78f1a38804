import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState, Text, Touchable } from '../../../components';
import { colors, radii, sizes, spacing } from '../../../theme';
import { FOLDED_WIDTH, isGap } from './arrangement';
import { outcomeLabel, placeAndNumber } from './ticketWords';
import { useDrawnCount } from './useDrawnCount';

export const GUTTER = spacing.xs;
const TURNED_LENGTH = 320;

function Gap({ slot: { status, ticket }, height }) {
  const { t } = useTranslation();
  const isCancelled = ticket.status === 'cancelled';
  const color = isCancelled ? 'red' : 'muted';
  return (
    <View
      role={isCancelled ? 'alert' : undefined}
      style={[styles.vacant, isCancelled && styles.cancelled, { minHeight: height }]}
    >
      <Text variant="smallStrong" color={color} center>
        {placeAndNumber(t, ticket)}
      </Text>
      {ticket.status !== status && (
        <Text variant="small" color={color} center>
          {outcomeLabel(t, ticket)}
        </Text>
      )}
    </View>
  );
}

/** A ticket, and after it has left, a gap of the same height. */
function Slot({ slot, lanes, renderCard }) {
  const [height, setHeight] = useState(sizes.touch);
  const measure = ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
  return (
    <View style={[styles.slot, { width: `${Math.floor(10_000 / lanes) / 100}%` }]}>
      {isGap(slot) ? (
        <Gap slot={slot} height={height} />
      ) : (
        <View onLayout={measure}>{renderCard(slot.ticket)}</View>
      )}
    </View>
  );
}

function Nothing({ status, isWide }) {
  const { t } = useTranslation();
  const title = t(`orders.board.empty.${status}`);
  if (!isWide)
    return (
      <EmptyState
        icon="room-service-outline"
        title={title}
        message={t('orders.board.empty.hint')}
      />
    );
  return (
    <View style={[styles.vacant, styles.nothing]}>
      <Text variant="small" center>
        {title}
      </Text>
    </View>
  );
}

export function Column({ status, tickets, slots, lanes, renderCard, isWide }) {
  const { t } = useTranslation();
  const name = t(`orders.board.status.${status}`);
  const { count, scrollProps } = useDrawnCount(slots.length, lanes);

  return (
    <View role="region" aria-label={name} style={{ flex: lanes }}>
      {isWide && (
        <Text variant="eyebrow" role="heading" aria-level={2} style={styles.heading}>
          {name} · {tickets.length}
        </Text>
      )}
      <ScrollView
        tabIndex={0}
        contentContainerStyle={slots.length > 0 && styles.slots}
        {...scrollProps}
      >
        {slots.slice(0, count).map((slot) => (
          <Slot key={slot.key} slot={slot} lanes={lanes} renderCard={renderCard} />
        ))}
        {slots.length === 0 && <Nothing status={status} isWide={isWide} />}
      </ScrollView>
    </View>
  );
}

/** A column that gave up its width. It opens again once the hand has gone, or at a tap. */
export function FoldedColumn({ status, tickets, onUnfold }) {
  const { t } = useTranslation();
  const name = t(`orders.board.status.${status}`);
  const hasWork = tickets.length > 0;
  const Frame = hasWork ? Touchable : View;

  return (
    <View role="region" aria-label={name} style={styles.folded}>
      <Frame
        style={[styles.strip, hasWork && styles.waiting]}
        onPress={hasWork ? onUnfold : undefined}
      >
        <Text variant="eyebrow" numberOfLines={1} style={styles.turned}>
          {name} · {tickets.length}
        </Text>
      </Frame>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 0, marginHorizontal: GUTTER, marginBottom: spacing.xxs },
  slots: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  slot: { padding: GUTTER },
  vacant: {
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  cancelled: { borderColor: colors.red, backgroundColor: colors.redTint },
  nothing: { margin: GUTTER, paddingVertical: spacing.xxl, borderColor: colors.line },
  folded: { width: FOLDED_WIDTH, paddingHorizontal: spacing.xxs, paddingBottom: spacing.sm },
  strip: { flex: 1, alignItems: 'center', borderRadius: radii.md, backgroundColor: colors.tint },
  waiting: { backgroundColor: colors.orangeTint },
  turned: {
    width: TURNED_LENGTH,
    maxWidth: TURNED_LENGTH,
    marginTop: TURNED_LENGTH / 2,
    transform: [{ rotate: '90deg' }],
  },
});
