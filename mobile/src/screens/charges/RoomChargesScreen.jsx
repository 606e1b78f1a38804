import { sumOf } from '@concierge/rules/charges';
import { useTranslation } from 'react-i18next';
import { useHeldStays, useUnpostedStays } from '../../api/charges/staff';
import {
  Card,
  EmptyState,
  Icon,
  Inline,
  QueryState,
  SectionHeading,
  Stack,
  StaffScreen,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { router } from '../../navigation';
import { AfterCheckOutBadge, AmountLine, stayTitle } from './chargeParts';
import { EarlierExports } from './EarlierExports';
import { ExportButton } from './ExportButton';
import { HeldCharges } from './HeldCharges';

const soonestLeaving = (a, b) =>
  b.afterCheckOut - a.afterCheckOut || a.checkOut.localeCompare(b.checkOut);

function StayRow({ stay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const leaving =
    stay.status === 'checked_out'
      ? t('charges.staff.checkedOut')
      : t('charges.staff.checkOut', { day: format.day(stay.checkOut) });
  return (
    <Card
      onPress={() => router.push(`/staff/charges/${stay.id}`)}
      tone={stay.afterCheckOut ? 'danger' : undefined}
    >
      <Inline gap="md">
        <Stack gap="xs" grow>
          <AmountLine label={stayTitle(t, stay)} value={stay.unpostedIdr} />
          <Text variant="small">{`${t('charges.staff.count', { count: stay.unpostedCount })} · ${leaving}`}</Text>
          {stay.afterCheckOut && <AfterCheckOutBadge />}
        </Stack>
        <Icon name="chevron-right" size={20} color="muted" />
      </Inline>
    </Card>
  );
}

export function RoomChargesScreen() {
  const { t } = useTranslation();
  const query = useUnpostedStays();
  const stays = query.data ?? [];
  const { data: held = [] } = useHeldStays();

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
      {held.length > 0 && <HeldCharges stays={held} />}
      <QueryState
        query={query}
        isEmpty={() => stays.length === 0}
        empty={
          held.length === 0 && (
            <EmptyState
              icon="check-all"
              title={t('charges.staff.empty')}
              message={t('charges.staff.emptyHint')}
            />
          )
        }
      >
        {() => (
          <>
            <SectionHeading title={t('charges.staff.notPosted')} />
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
