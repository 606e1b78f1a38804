import { ROOM_STATUSES } from '@concierge/rules/requests';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/describeError';
import { useMe } from '../../api/guests';
import { useSetRoomStatus } from '../../api/villas';
import { Segmented, Stack, Text, toast } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { haptics } from '../../services/haptics';
import { useStayEnded } from '../../stores/session';
import { ROOM_LOOKS } from './roomLooks';

/** A stay that does not hold its villa has no status to see or set. */
function NotInVilla({ stay: { status, checkIn, checkOut, villaNumber } }) {
  const { t } = useTranslation();
  const today = useFormat().today();
  const hasLeft = status === 'checked_out' || (checkIn < today && checkOut <= today);
  return (
    <Text variant="small" color="onNavy">
      {t(hasLeft ? 'villas.room.left' : 'villas.room.notReady', { number: villaNumber })}
    </Text>
  );
}

export function RoomStatusControl() {
  const { t } = useTranslation();
  const stay = useMe().data?.stay;
  const change = useSetRoomStatus();
  const stayEnded = useStayEnded();
  if (!stay || stayEnded) return null;
  if (!stay.roomStatus) return <NotInVilla stay={stay} />;

  function choose(status) {
    haptics.tap();
    change.mutate(status, {
      onError: (error) => toast(`${t('villas.room.notChanged')} ${describeError(error)}`, 'danger'),
    });
  }

  return (
    <Stack gap="xs">
      <Text variant="caption" color="onNavy" aria-hidden>
        {t('villas.room.label')}
      </Text>
      <Segmented
        onNavy
        label={t('villas.room.label')}
        value={change.isPending ? change.variables : stay.roomStatus}
        onChange={choose}
        options={ROOM_STATUSES.map((value) => ({
          value,
          label: t(`villas.room.${value}`),
          icon: ROOM_LOOKS[value].icon,
          isQuiet: value === 'none',
        }))}
      />
    </Stack>
  );
}
