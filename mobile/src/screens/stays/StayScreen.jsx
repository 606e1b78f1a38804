import { isLive } from '@concierge/rules/guests/stay';
import { useTranslation } from 'react-i18next';
import { useStay } from '../../api/stays';
import { QueryState, Row, RowGroup, StaffScreen } from '../../components';
import { MessageGuestButton } from '../../components/staff/MessageGuestButton';
import { useFormat } from '../../hooks/useFormat';
import { router, useParams } from '../../navigation';
import { guestLabel } from '../../utils/guestLabel';
import { NewOrderRows } from '../orders/staff/NewOrderRows';
import { ActionButton } from './ActionButton';
import { EraseGuests } from './EraseGuests';
import { StayDevices } from './StayDevices';
import { StayGuests } from './StayGuests';
import { StaySummary } from './StaySummary';
import { TwoColumns } from './TwoColumns';
import { useStayChanges } from './useStayChanges';
import { WelcomeCardSection } from './WelcomeCardSection';

function StayLinks({ id }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        icon="calendar-edit-outline"
        title={t('stays.stay.edit')}
        subtitle={t('stays.stay.editHint')}
        onPress={() => router.push(`/staff/desk/${id}/edit`)}
      />
      <Row
        icon="receipt-text-outline"
        title={t('stays.stay.charges')}
        onPress={() => router.push(`/staff/charges/${id}`)}
      />
    </RowGroup>
  );
}

function CancelStay({ stay }) {
  const { t } = useTranslation();
  const { update } = useStayChanges(stay);
  return (
    <ActionButton
      variant="danger"
      label={t('stays.stay.cancel.label')}
      question={{
        title: t('stays.stay.cancel.title'),
        message: t('stays.stay.cancel.message'),
        confirmLabel: t('stays.stay.cancel.confirm'),
        cancelLabel: t('stays.stay.cancel.keep'),
        destructive: true,
      }}
      action={() => update({ status: 'cancelled' })}
    />
  );
}

export function StayScreen() {
  const { t } = useTranslation();
  const { id } = useParams();
  const query = useStay(id);
  const today = useFormat().today();
  // Nobody can sign in, and so read a message, before the day of arrival.
  const isReachable = query.data && isLive(query.data) && query.data.checkIn <= today;

  return (
    <StaffScreen
      title={guestLabel(t, query.data) ?? t('stays.stay.title')}
      subtitle={query.data?.reference}
      action={isReachable && <MessageGuestButton iconOnly variant="onNavy" reservationId={id} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(stay) => (
          <TwoColumns
            left={
              <>
                <StaySummary stay={stay} />
                <StayLinks id={id} />
                {isLive(stay) && <WelcomeCardSection stay={stay} />}
                <NewOrderRows stay={stay} />
              </>
            }
            right={
              <>
                <StayGuests stay={stay} />
                <StayDevices stay={stay} />
                {isLive(stay) && <CancelStay stay={stay} />}
                <EraseGuests stay={stay} />
              </>
            }
          />
        )}
      </QueryState>
    </StaffScreen>
  );
}
