import { ROOM_STATUSES } from '@concierge/rules/requests';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/describeError';
import { useMe } from '../../api/guests';
import { useSetRoomStatus } from '../../api/villas';
import { Segmented, toast } from '../../components';
import { haptics } from '../../services/haptics';
import { useStayEnded } from '../../stores/session';
import { ROOM_LOOKS } from './roomLooks';

export function RoomStatusControl() {
  const { t } = useTranslation();
  const roomStatus = useMe().data?.stay.roomStatus;
  const change = useSetRoomStatus();
  const stayEnded = useStayEnded();
  // A stay that does not hold its villa has no status to see or set.
  if (!roomStatus || stayEnded) return null;

  function choose(status) {
    haptics.tap();
    change.mutate(status, {
      onError: (error) => toast(`${t('villas.room.notChanged')} ${describeError(error)}`, 'danger'),
    });
  }

  return (
    <Segmented
      onNavy
      label={t('villas.room.label')}
      value={change.isPending ? change.variables : roomStatus}
      onChange={choose}
      options={ROOM_STATUSES.map((value) => ({
        value,
        label: t(`villas.room.${value}`),
        icon: ROOM_LOOKS[value].icon,
      }))}
    />
  );
}
