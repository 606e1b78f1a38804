import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Row, RowGroup, Screen, SectionHeading } from '../../components';
import { router } from '../../navigation';
import { BookingCard } from './BookingCard';
import { TYPE_ICONS } from './ResourcePicture';
import { useUpcomingAndPast } from './useUpcomingAndPast';

const PATHS = { experience: '/experiences', treatment: '/spa' };

export function MyBookingsScreen() {
  const { t } = useTranslation();
  const { query, upcoming, past } = useUpcomingAndPast();

  return (
    <Screen title={t('bookings.mine')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {() => (
          <>
            {upcoming.length > 0 ? (
              <SectionHeading title={t('bookings.upcoming')} />
            ) : (
              <EmptyState
                icon="calendar-blank-outline"
                title={t('bookings.nothingPlanned')}
                message={t('bookings.invitation')}
              />
            )}
            {upcoming.map((booking) => (
              <BookingCard key={`${booking.id} ${booking.start}`} booking={booking} mayCancel />
            ))}
            <RowGroup>
              {Object.entries(PATHS).map(([type, path]) => (
                <Row
                  key={type}
                  icon={TYPE_ICONS[type]}
                  title={t(`bookings.${type}.book`)}
                  onPress={() => router.push(path)}
                />
              ))}
            </RowGroup>
            {past.length > 0 && <SectionHeading title={t('bookings.past')} />}
            {past.map((booking) => (
              <BookingCard key={booking.id} booking={booking} />
            ))}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
