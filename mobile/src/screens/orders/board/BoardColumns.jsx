import { isOverdue, OPEN_STATUSES } from '@concierge/rules/orders/status';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { minutesSince } from '../../../components/staff/AgeBadge';
import { useLayout } from '../../../hooks/useLayout';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../theme';
import { shareLanes } from './arrangement';
import { Column, FoldedColumn, GUTTER } from './Column';
import { StatusTabs } from './StatusTabs';
import { TicketCard } from './TicketCard';
import { useArrangement } from './useArrangement';

const CLOCK_TICK_MS = 5000;
const MARGIN = spacing.xl - GUTTER;

/** A column for each status, side by side on a tablet and behind tabs on a phone. */
export function BoardColumns({ work, department, onVoid }) {
  const { width, isWide } = useLayout();
  const now = useNow(CLOCK_TICK_MS);
  const [tab, setTab] = useState(OPEN_STATUSES[0]);
  const { slots, counts, noteHand, tidyNow } = useArrangement(work);
  const lanes = shareLanes(counts, width - 2 * MARGIN);

  const columns = OPEN_STATUSES.map((status, index) => {
    const tickets = work.tickets.filter((ticket) => ticket.status === status);
    return {
      status,
      tickets,
      slots: slots.filter((slot) => slot.status === status),
      lanes: isWide ? lanes[index] : 1,
      urgent: tickets.some((ticket) => ticket.dietaryAlert || isOverdue(ticket, now)),
    };
  });

  const renderCard = (ticket) => (
    <TicketCard
      ticket={ticket}
      minutesOld={minutesSince(ticket.dueAt, now)}
      overdue={isOverdue(ticket, now)}
      readOnly={ticket.department !== department}
      onVoid={onVoid}
    />
  );

  return (
    <>
      {!isWide && <StatusTabs columns={columns} value={tab} onChange={setTab} />}
      <View
        style={styles.columns}
        onTouchStart={noteHand}
        onTouchMove={noteHand}
        onPointerDown={noteHand}
      >
        {columns
          .filter(({ status }) => isWide || status === tab)
          .map((column) =>
            column.lanes > 0 ? (
              <Column key={column.status} {...column} renderCard={renderCard} isWide={isWide} />
            ) : (
              <FoldedColumn key={column.status} {...column} onUnfold={tidyNow} />
            ),
          )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', paddingHorizontal: MARGIN },
});
