import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMenu } from '../../../api/menu';
import { useBoard } from '../../../api/orders/tickets';
import { QueryState, Stack, StaffScreen } from '../../../components';
import { useLayout } from '../../../hooks/useLayout';
import { useChosenOutlets } from '../../../stores/boardFilter';
import { usePerson } from '../../../stores/session';
import { LaterSheet } from '../later/LaterSheet';
import { BoardColumns } from './BoardColumns';
import { BoardTools } from './BoardTools';
import { DoneTodaySheet } from './DoneToday';
import { OutletSheet } from './OutletFilter';
import { PaceSheet } from './Pace';
import { SoldOutSheet } from './SoldOut';
import { TicketCard } from './TicketCard';
import { ToMake } from './ToMake';
import { VoidSheet } from './VoidSheet';

export function BoardScreen() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const department = usePerson()?.department;
  const menu = useMenu().data;
  const query = useBoard();
  const [voidingId, setVoidingId] = useState(null);
  // Held here, because turning a tablet moves the chips, and must not close their sheets.
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const isOwn = (outletOrTicket) => outletOrTicket.department === department;
  const outlets = (menu?.outlets ?? []).filter((outlet) => department === 'front' || isOwn(outlet));
  const chosen = useChosenOutlets(outlets);
  const filter = chosen.map(({ id }) => id).join();
  const isShown = useCallback(({ outletId }) => !filter || filter.includes(outletId), [filter]);
  const work = useMemo(() => {
    const shown = (list) => query.data?.[list].filter(isShown) ?? [];
    return { tickets: shown('tickets'), later: shown('later'), finished: shown('finished') };
  }, [query.data, isShown]);
  const { tickets, later } = work;
  const ownOutlets = (chosen.length > 0 ? chosen : outlets).filter(isOwn);
  const ownItems = menu?.items.filter(({ outletId }) =>
    ownOutlets.some(({ id }) => id === outletId),
  );
  const readOnly = department === 'front' && ownOutlets.length === 0;
  const voiding = [...tickets, ...later].find(({ id }) => id === voidingId);

  const tools = (
    <BoardTools {...{ outlets, chosen, ownOutlets, ownItems, later }} onOpen={setSheet} />
  );

  return (
    <StaffScreen
      watched
      wide
      scroll={false}
      title={t('orders.board.title')}
      subtitle={readOnly ? t('orders.board.readOnly') : undefined}
      action={isWide && tools}
      behind={query.isRefetchError}
    >
      {!isWide && tools}
      <Stack gap="none" grow>
        <QueryState query={query}>
          {() => (
            <>
              <ToMake tickets={tickets} />
              <BoardColumns
                key={filter}
                work={work}
                department={department}
                onVoid={setVoidingId}
              />
            </>
          )}
        </QueryState>
      </Stack>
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
      {sheet === 'pace' && <PaceSheet outlets={ownOutlets} onClose={closeSheet} />}
      {sheet === 'done' && <DoneTodaySheet isShown={isShown} onClose={closeSheet} />}
      {sheet === 'later' && (
        <LaterSheet
          tickets={later}
          onClose={closeSheet}
          renderTicket={(ticket) => (
            <TicketCard later ticket={ticket} readOnly={!isOwn(ticket)} onVoid={setVoidingId} />
          )}
        />
      )}
      {voiding && <VoidSheet ticket={voiding} onClose={() => setVoidingId(null)} />}
    </StaffScreen>
  );
}
