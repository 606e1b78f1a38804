import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refetch } from '../../api/queryClient';
import { isUnfinished, useRequests } from '../../api/requests';
import { useRooms } from '../../api/rooms';
import { EmptyState, Notice, QueryState, SectionHeading, StaffScreen } from '../../components';
import { useLayout } from '../../hooks/useLayout';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { StaffRequestCard } from '../inbox/StaffRequestCard';
import { RoomBadge, RoomCard } from './RoomCard';
import { ROOM_LOOKS } from './roomStatuses';

const GAP = spacing.sm;

/** The style that fills the board's width with as many cards as fit. */
function useColumn(narrowest, fewest) {
  const room = useLayout().width - 2 * spacing.xl + GAP;
  const columns = Math.max(fewest, Math.floor(room / (narrowest + GAP)));
  return { width: `${100 / columns}%`, padding: GAP / 2 };
}

function Grid({ items, narrowest, fewest = 1, children }) {
  const column = useColumn(narrowest, fewest);
  return (
    <View style={styles.grid}>
      {items.map((item) => (
        <View key={item.id} style={column}>
          {children(item)}
        </View>
      ))}
    </View>
  );
}

function Restocks({ requests, villas }) {
  const { t } = useTranslation();
  const now = useNow();
  const restocks = requests
    .filter(isUnfinished)
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  const isUndisturbed = ({ villaId }) =>
    villas.some(({ id, roomStatus }) => id === villaId && roomStatus === 'dnd');
  if (restocks.length === 0) return null;

  return (
    <>
      <SectionHeading title={`${t('messaging.board.restocks')} · ${restocks.length}`} />
      <Grid items={restocks} narrowest={300}>
        {(request) => (
          <StaffRequestCard request={request} now={now} style={styles.card}>
            {isUndisturbed(request) && <RoomBadge roomStatus="dnd" />}
          </StaffRequestCard>
        )}
      </Grid>
    </>
  );
}

/** The grid keeps each villa in its place, so this says at a glance which ones to look for. */
function Summary({ villas }) {
  const { t } = useTranslation();
  const groups = ['clean_requested', 'dnd']
    .map((id) => ({
      id,
      numbers: villas.filter(({ roomStatus }) => roomStatus === id).map(({ number }) => number),
    }))
    .filter(({ numbers }) => numbers.length > 0);
  if (groups.length === 0) return null;

  return (
    <Grid items={groups} narrowest={300}>
      {({ id, numbers }) => (
        <Notice
          {...ROOM_LOOKS[id]}
          title={t(`messaging.board.summary.${id}`)}
          message={t('messaging.board.villaList', {
            count: numbers.length,
            numbers: numbers.join(', '),
          })}
          style={styles.card}
        />
      )}
    </Grid>
  );
}

export function RoomBoardScreen() {
  const { t } = useTranslation();
  const rooms = useRooms();
  const requests = useRequests();

  return (
    <StaffScreen watched wide title={t('common.staff.tools.rooms')} onRefresh={() => refetch([])}>
      <QueryState
        query={rooms}
        isEmpty={(villas) => villas.length === 0}
        empty={
          <EmptyState
            icon="bed-outline"
            title={t('messaging.board.empty')}
            message={t('messaging.board.emptyHint')}
          />
        }
      >
        {(villas) => (
          <>
            <Summary villas={villas} />
            <QueryState query={requests}>
              {(all) => <Restocks requests={all} villas={villas} />}
            </QueryState>
            <SectionHeading title={t('messaging.board.villas')} />
            <Grid items={villas} narrowest={160} fewest={2}>
              {(villa) => <RoomCard villa={villa} style={styles.card} />}
            </Grid>
          </>
        )}
      </QueryState>
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  card: { flexGrow: 1 },
});
