import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMarkRoomDone } from '../../api/villas';
import { Badge, Button, Card, confirm, Inline, Stack, Text } from '../../components';
import { MessageGuestButton } from '../../components/staff/MessageGuestButton';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { colors, spacing } from '../../theme';
import { ROOM_LOOKS } from './roomLooks';

const NARROWEST_WITH_ICON = 360;

export function RoomBadge({ roomStatus }) {
  const { t } = useTranslation();
  const { tone, icon } = ROOM_LOOKS[roomStatus];
  const iconFits = useLayout().width >= NARROWEST_WITH_ICON;
  return <Badge tone={tone} icon={iconFits && icon} label={t(`villas.room.${roomStatus}`)} />;
}

function occupancyOf({ isOccupied, isLeaving, isArriving }) {
  const now = isOccupied ? 'occupied' : 'empty';
  return [now, isLeaving && (isOccupied ? 'leaving' : 'left'), isArriving && 'arriving'].filter(
    Boolean,
  );
}

export function RoomCard({ villa }) {
  const { t } = useTranslation();
  const format = useFormat();
  const markDone = useMarkRoomDone();
  const { number, roomStatus, roomStatusAt, reservationId } = villa;
  const name = t('common.villa', { number });
  const isSet = roomStatus !== 'none';

  async function finish() {
    const question = {
      title: t('villas.board.clearTitle', { number }),
      message: t('villas.board.clearMessage'),
      confirmLabel: t('villas.board.clear'),
      destructive: true,
    };
    if (roomStatus === 'dnd' && !(await confirm(question))) return;
    markDone.mutate(villa);
  }

  return (
    <Card
      role="group"
      aria-label={name}
      tone={isSet && ROOM_LOOKS[roomStatus].tone}
      style={[styles.card, !isSet && styles.quiet]}
    >
      <Stack gap="xs" style={styles.details}>
        <Inline spread wrap gap="xs">
          <Text variant="heading">{name}</Text>
          {reservationId && <MessageGuestButton iconOnly reservationId={reservationId} />}
        </Inline>
        <Text
          variant="smallStrong"
          color={villa.isLeaving || villa.isArriving ? 'orangeText' : 'muted'}
        >
          {occupancyOf(villa)
            .map((state) => t(`villas.board.occupancy.${state}`))
            .join(' · ')}
        </Text>
        {isSet && <RoomBadge roomStatus={roomStatus} />}
        {roomStatusAt && <Text variant="small">{format.relativeTime(roomStatusAt)}</Text>}
      </Stack>
      {isSet && (
        <Button
          compact
          variant={roomStatus === 'dnd' ? 'secondary' : 'primary'}
          label={t('villas.board.done')}
          loading={markDone.isPending}
          onPress={finish}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.md },
  quiet: { backgroundColor: colors.clear, boxShadow: 'none' },
  details: { flexGrow: 1 },
});
