import { isOverdue, OPEN_STATUSES } from '@concierge/rules/orders/status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState, Text } from '../../../components';
import { minutesSince } from '../../../components/staff/AgeBadge';
import { useLayout } from '../../../hooks/useLayout';
import { useNow } from '../../../hooks/useNow';
import { colors, radii, spacing } from '../../../theme';
import { StatusTabs } from './StatusTabs';
import { TicketCard } from './TicketCard';

const CLOCK_TICK_MS = 5000;
const GUTTER = 6;

function Column({ status, tickets, renderCard, isWide }) {
  const { t } = useTranslation();
  const name = t(`orders.board.status.${status}`);
  const nothing = t(`orders.board.empty.${status}`);
  const empty = isWide ? (
    <View style={styles.vacant}>
      <Text variant="small" center>
        {nothing}
      </Text>
    </View>
  ) : (
    <EmptyState
      icon="room-service-outline"
      title={nothing}
      message={t('orders.board.empty.hint')}
    />
  );

  return (
    <View role="region" aria-label={name} style={styles.fill}>
      {isWide && (
        <Text variant="eyebrow" role="heading" aria-level={2} style={styles.heading}>
          {name} · {tickets.length}
        </Text>
      )}
      <ScrollView tabIndex={0} contentContainerStyle={styles.cards}>
        {tickets.length > 0 ? tickets.map(renderCard) : empty}
      </ScrollView>
    </View>
  );
}

/** A column for each status, side by side on a tablet and behind tabs on a phone. */
export function BoardColumns({ tickets, department, onVoid }) {
  const { isWide } = useLayout();
  const now = useNow(CLOCK_TICK_MS);
  const [tab, setTab] = useState(OPEN_STATUSES[0]);

  const columns = OPEN_STATUSES.map((status) => {
    const own = tickets.filter((ticket) => ticket.status === status);
    const urgent = own.some((ticket) => ticket.dietaryAlert || isOverdue(ticket, now));
    return { status, tickets: own, urgent };
  });

  const renderCard = (ticket) => (
    <TicketCard
      key={ticket.id}
      ticket={ticket}
      minutesOld={minutesSince(ticket.createdAt, now)}
      overdue={isOverdue(ticket, now)}
      readOnly={ticket.department !== department}
      onVoid={onVoid}
    />
  );

  return (
    <>
      {!isWide && <StatusTabs columns={columns} value={tab} onChange={setTab} />}
      <View style={styles.columns}>
        {columns
          .filter(({ status }) => isWide || status === tab)
          .map((column) => (
            <Column key={column.status} {...column} renderCard={renderCard} isWide={isWide} />
          ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row', paddingHorizontal: spacing.xl - GUTTER },
  heading: { flexShrink: 0, margin: GUTTER },
  cards: { gap: 10, padding: GUTTER, paddingBottom: spacing.lg },
  vacant: {
    padding: spacing.xxl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.line,
  },
});
