import { useTranslation } from 'react-i18next';
import { useInHouseGuests } from '../../api/stays';
import { StaffScreen } from '../../components';
import { GuestPicker } from '../../components/staff/GuestPicker';
import { Redirect, router, useParams } from '../../navigation';

const threadWith = ({ id }) => `/staff/message/${id}`;

/** Asks whom to write to, among everyone in house or on the stay in `reservationId`. */
export function NewMessageScreen() {
  const { t } = useTranslation();
  const { reservationId } = useParams();
  const party = useInHouseGuests().data?.filter((guest) => guest.reservationId === reservationId);
  if (party?.length === 1) return <Redirect href={threadWith(party[0])} />;

  return (
    <StaffScreen title={t('inbox.messageGuest')}>
      <GuestPicker
        reservationId={reservationId}
        onPick={(guest) => router.replace(threadWith(guest))}
      />
    </StaffScreen>
  );
}
