import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUnpostedStays } from '../../api/roomCharges';
import {
  Card,
  EmptyState,
  QueryState,
  SectionHeading,
  Stack,
  StaffScreen,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { AfterCheckOutBadge, AmountLine, stayTitle } from './chargeParts';
import { EarlierExports } from './EarlierExports';
import { ExportButton } from './ExportButton';

const sumOf = (stays, field) => stays.reduce((sum, stay) => sum + stay[field], 0);

const soonestLeaving = (a, b) =>
  b.afterCheckOut - a.afterCheckOut || a.checkOut.localeCompare(b.checkOut);

function StayRow({ stay }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card
      onPress={() => router.push(`/staff/charges/${stay.id}`)}
      tone={stay.afterCheckOut ? 'danger' : undefined}
    >
      <Stack gap="xxs">
        <AmountLine label={stayTitle(t, stay)} value={stay.unpostedIdr} />
        <Text variant="small">{`${t('admin.charges.count', { count: stay.unpostedCount })} · ${t('admin.charges.checkOut', { day: format.relativeDay(stay.checkOut) })}`}</Text>
      </Stack>
      {stay.afterCheckOut && <AfterCheckOutBadge />}
    </Card>
  );
}

export function RoomChargesScreen() {
  const { t } = useTranslation();
  const query = useUnpostedStays();
  const stays = query.data ?? [];

  return (
    <StaffScreen
      title={t('common.staff.tools.charges')}
      onRefresh={query.refetch}
      footer={
        <ExportButton
          count={sumOf(stays, 'unpostedCount')}
          amountIdr={sumOf(stays, 'unpostedIdr')}
        />
      }
    >
      <QueryState
        query={query}
        isEmpty={() => stays.length === 0}
        empty={
          <EmptyState
            icon="check-all"
            title={t('admin.charges.empty')}
            message={t('admin.charges.emptyHint')}
          />
        }
      >
        {() => (
          <>
            <SectionHeading title={t('admin.charges.notPosted')} />
            {[...stays].sort(soonestLeaving).map((stay) => (
              <StayRow key={stay.id} stay={stay} />
            ))}
          </>
        )}
      </QueryState>
      <EarlierExports />
    </StaffScreen>
  );
}
