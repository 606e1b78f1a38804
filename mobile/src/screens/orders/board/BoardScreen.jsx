import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMenu } from '../../../api/menu';
import { useTickets } from '../../../api/orders/tickets';
import { Inline, QueryState, Stack, StaffScreen } from '../../../components';
import { WaitingWork } from '../../../components/staff/WaitingWork';
import { useLayout } from '../../../hooks/useLayout';
import { useChosenOutlets } from '../../../stores/boardFilter';
import { usePerson } from '../../../stores/session';
import { spacing } from '../../../theme';
import { BoardColumns } from './BoardColumns';
import { BoardWarnings } from './BoardWarnings';
import { OutletChip, OutletSheet } from './OutletFilter';
import { SoldOutChip, SoldOutSheet } from './SoldOut';
import { useStayAwake } from './useStayAwake';
import { VoidSheet } from './VoidSheet';

export function BoardScreen() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const department = usePerson()?.department;
  const menu = useMenu().data;
  const query = useTickets();
  const [voidingId, setVoidingId] = useState(null);
  // Held here, because turning a tablet moves the chips, and must not close their sheets.
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  useStayAwake();

  const isOwn = (outletOrTicket) => outletOrTicket.department === department;
  const outlets = (menu?.outlets ?? []).filter((outlet) => department === 'front' || isOwn(outlet));
  const chosen = useChosenOutlets(outlets);
  const tickets = (query.data ?? []).filter(
    ({ outletId }) => chosen.length === 0 || chosen.some(({ id }) => id === outletId),
  );
  const ownOutlets = (chosen.length > 0 ? chosen : outlets).filter(isOwn);
  const ownItems = menu?.items.filter(({ outletId }) =>
    ownOutlets.some(({ id }) => id === outletId),
  );
  const readOnly = department === 'front' && ownOutlets.length === 0;
  const voiding = tickets.find(({ id }) => id === voidingId);

  const tools = (
    <Inline wrap={!isWide} style={!isWide && styles.tools}>
      {outlets.length > 1 && <OutletChip chosen={chosen} onPress={() => setSheet('outlets')} />}
      {ownOutlets.length > 0 && (
        <SoldOutChip items={ownItems} onPress={() => setSheet('soldOut')} />
      )}
    </Inline>
  );

  return (
    <StaffScreen
      watched
      wide
      scroll={false}
      title={t('orders.board.title')}
      subtitle={readOnly ? t('orders.board.readOnly') : undefined}
      action={
        <>
          <WaitingWork />
          {isWide && tools}
        </>
      }
    >
      {!isWide && tools}
      <Stack gap="none" grow>
        <QueryState query={query}>
          {() => <BoardColumns tickets={tickets} department={department} onVoid={setVoidingId} />}
        </QueryState>
      </Stack>
      {/* Below the cards, so that a warning that comes or goes never moves one under a finger. */}
      <BoardWarnings
        fetchFailed={query.isRefetchError}
        chimeFor={readOnly ? null : tickets.filter(isOwn)}
      />
      {sheet === 'outlets' && (
        <OutletSheet outlets={outlets} chosen={chosen} onClose={closeSheet} />
      )}
      {sheet === 'soldOut' && (
        <SoldOutSheet
          outlets={ownOutlets}
          items={ownItems}
          tickets={tickets}
          onClose={closeSheet}
        />
      )}
      {voiding && <VoidSheet ticket={voiding} onClose={() => setVoidingId(null)} />}
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
