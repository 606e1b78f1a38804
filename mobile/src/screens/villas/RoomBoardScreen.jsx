import { isUnfinished } from '@concierge/rules/requests';
import { byText } from '@concierge/rules/sorting';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { refetch } from '../../api/queryClient';
import { useRequests } from '../../api/requests';
import { ROOMS, useRooms } from '../../api/villas';
import {
  Badge,
  EmptyState,
  Grid,
  Inline,
  QueryState,
  SectionHeading,
  Stack,
  StaffScreen,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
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

const isInUse = ({ isOccupied, isLeaving, isArriving }) => isOccupied || isLeaving || isArriving;

function IdleVillas({ villas }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <SectionHeading title={`${t('villas.board.sections.idle')} · ${villas.length}`} />
      <Inline wrap>
        {villas.map(({ id, number }) => (
          <Badge key={id} label={t('common.villa', { number })} />
        ))}
      </Inline>
    </Stack>
  );
}

function Requests({ name, requests, undisturbed }) {
  const now = useNow();
  return (
    <Section name={name}>
      {requests.map((request) => (
        <StaffRequestCard key={request.id} request={request} now={now}>
          {undisturbed.some(({ number }) => number === request.villaNumber) && (
            <RoomBadge roomStatus="dnd" />
          )}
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
  const others = withStatus('none').filter(isInUse);
  const idle = withStatus('none').filter((villa) => !isInUse(villa));
  const unfinished = requests.data?.filter(isUnfinished).sort(byText('createdAt'));
  const [restocks, passed] = ['minibar', 'special'].map((kind) =>
    unfinished?.filter((request) => request.kind === kind),
  );

  return (
    <Stack>
      <Grid narrowest={300} gap={spacing.lg}>
        {toClean.length > 0 && <Villas name="toClean" villas={toClean} />}
        {restocks?.length !== 0 && (
          <QueryState query={requests}>
            {() => <Requests name="restocks" requests={restocks} undisturbed={undisturbed} />}
          </QueryState>
        )}
        {passed?.length > 0 && (
          <Requests name="passed" requests={passed} undisturbed={undisturbed} />
        )}
        {undisturbed.length > 0 && <Villas name="undisturbed" villas={undisturbed} />}
      </Grid>
      {others.length > 0 && <Villas name="others" villas={others} narrowest={160} />}
      {idle.length > 0 && <IdleVillas villas={idle} />}
    </Stack>
  );
}

export function RoomBoardScreen() {
  const { t } = useTranslation();
  const rooms = useRooms();
  const requests = useRequests();
  useNow();
  const today = useFormat().today();
  // Who leaves and arrives changes at midnight, with no event.
  useEffect(() => void refetch(ROOMS), [today]);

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
