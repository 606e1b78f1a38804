import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  fetchSlotsFor,
  sendBookingFor,
  useBookableParty,
  useResources,
} from '../../../api/bookings';
import { EmptyState, QueryState, Row, RowGroup, StaffScreen } from '../../../components';
import { GuestPicker } from '../../../components/staff/GuestPicker';
import { useFormat } from '../../../hooks/useFormat';
import { router, useParams } from '../../../navigation';
import { GuestContext } from '../../../stores/guest';
import { BookingForm } from '../BookingForm';
import { joined } from '../words';

function ForPickedGuest({ guest: { id }, children }) {
  const { data: party = [] } = useBookableParty(id);
  const guest = {
    id,
    party,
    isSelf: false,
    fetchSlots: (resourceId) => fetchSlotsFor(id, resourceId),
    sendBooking: (booking) => sendBookingFor(id, booking),
    onBooked: () => router.dismissTo('/staff/calendar'),
  };
  return <GuestContext value={guest}>{children}</GuestContext>;
}

/** Asks for whom and what, then gives the guest's own form. A tap in the calendar says the rest. */
export function NewBookingScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, among, ...tapped } = useParams();
  const query = useResources(type === 'treatment' ? type : 'experience');
  const [guest, setGuest] = useState(null);
  const [resourceId, setResourceId] = useState(among);
  const resources = query.data?.filter(({ id }) => among?.includes(id) ?? true);
  const resource = resources?.find(({ id }) => id === resourceId);
  const forWhom = guest && joined(guest.name, t('common.villa', { number: guest.villaNumber }));

  if (guest && resource) {
    return (
      <ForPickedGuest guest={guest}>
        <BookingForm resource={resource} tapped={tapped} subtitle={forWhom} />
      </ForPickedGuest>
    );
  }
  return (
    <StaffScreen
      title={t('bookings.calendar.new')}
      subtitle={joined(forWhom, tapped.start && format.dateTime(tapped.start))}
      back={guest ? () => setGuest(null) : true}
    >
      {guest ? (
        <QueryState
          query={query}
          isEmpty={() => resources.length === 0}
          empty={<EmptyState icon="calendar-remove-outline" title={t('bookings.nothingOffered')} />}
        >
          {() => (
            <RowGroup>
              {resources.map(({ id, name, durationMin, priceIdr }) => (
                <Row
                  key={id}
                  title={name}
                  subtitle={joined(format.duration(durationMin), format.money(priceIdr))}
                  onPress={() => setResourceId(id)}
                />
              ))}
            </RowGroup>
          )}
        </QueryState>
      ) : (
        <GuestPicker onPick={setGuest} />
      )}
    </StaffScreen>
  );
}
