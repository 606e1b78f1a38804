import { byText } from '@concierge/rules/sorting';
import { useTranslation } from 'react-i18next';
import { refetch } from '../../api/queryClient';
import { isUnfinished, useRequests } from '../../api/requests';
import { useRooms } from '../../api/villas';
import { EmptyState, Grid, QueryState, SectionHeading, Stack, StaffScreen } from '../../components';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { StaffRequestCard } from '../requests/StaffRequestCard';
import { RoomBadge, RoomCard } from './RoomCard';

function Section({ name, children, ...grid }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <SectionHeading title={`${t(`villas.board.sections.${name}`)} · ${children.length}`} />
      <Grid {...grid}>{children}</Grid>
    </Stack>
  );
}

function Villas({ villas, ...section }) {
  return (
    <Section fewest={2} {...section}>
      {villas.map((villa) => (
        <RoomCard key={villa.id} villa={villa} />
      ))}
    </Section>
  );
}

function Restocks({ restocks, undisturbed }) {
  const now = useNow();
  return (
    <Section name="restocks">
      {restocks.map((request) => (
        <StaffRequestCard key={request.id} request={request} now={now}>
          {undisturbed.some(({ id }) => id === request.villaId) && <RoomBadge roomStatus="dnd" />}
        </StaffRequestCard>
      ))}
    </Section>
  );
}

/** The work comes first, longest waiting at the top, so that a phone need not scroll to it. */
function RoomBoard({ villas, requests }) {
  const withStatus = (status) => villas.filter(({ roomStatus }) => roomStatus === status);
  const toClean = withStatus('clean_requested').sort(byText('roomStatusAt'));
  const undisturbed = withStatus('dnd');
  const others = withStatus('none');
  const restocks = requests.data?.filter(isUnfinished).sort(byText('createdAt'));

  return (
    <Stack>
      <Grid narrowest={300} gap={spacing.lg}>
        {toClean.length > 0 && <Villas name="toClean" villas={toClean} />}
        {restocks?.length !== 0 && (
          <QueryState query={requests}>
            {() => <Restocks restocks={restocks} undisturbed={undisturbed} />}
          </QueryState>
        )}
        {undisturbed.length > 0 && <Villas name="undisturbed" villas={undisturbed} />}
      </Grid>
      {others.length > 0 && <Villas name="others" villas={others} narrowest={160} />}
    </Stack>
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
            title={t('villas.board.empty')}
            message={t('villas.board.emptyHint')}
          />
        }
      >
        {(villas) => <RoomBoard villas={villas} requests={requests} />}
      </QueryState>
    </StaffScreen>
  );
}
