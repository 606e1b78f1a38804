import { useTranslation } from 'react-i18next';
import { useStatement } from '../../api/charges/staff';
import {
  Badge,
  EmptyState,
  Inline,
  Notice,
  QueryState,
  RowGroup,
  SectionHeading,
  Stack,
  StaffScreen,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useParams } from '../../navigation';
import { AfterCheckOutBadge, AmountLine, stayTitle } from './chargeParts';
import { describeOpenOrders } from './confirmCheckOut';
import { ExportButton } from './ExportButton';

function ChargeRow({ charge }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="xs">
      <AmountLine
        label={t(`charges.staff.kinds.${charge.kind}`, { number: charge.orderNumber })}
        value={charge.amountIdr}
      />
      <Text variant="small">{`${charge.description}\n${format.dateTime(charge.createdAt)}`}</Text>
      <Inline wrap gap="xs">
        {charge.postingNumber ? (
          <Badge
            tone="success"
            icon="check"
            label={t('charges.staff.postedIn', { number: charge.postingNumber })}
          />
        ) : (
          <Badge tone="warning" label={t('charges.staff.notPosted')} />
        )}
        {charge.afterCheckOut && <AfterCheckOutBadge />}
      </Inline>
    </Stack>
  );
}

export function StatementScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useParams();
  const query = useStatement(id);
  const { stay, unpostedCount, unpostedIdr } = query.data ?? {};

  return (
    <StaffScreen
      title={t('charges.staff.statement')}
      subtitle={stay && stayTitle(t, stay)}
      onRefresh={query.refetch}
      footer={
        stay && <ExportButton reservationId={id} count={unpostedCount} amountIdr={unpostedIdr} />
      }
    >
      <QueryState
        query={query}
        isEmpty={({ charges }) => charges.length === 0}
        empty={<EmptyState icon="receipt-text-outline" title={t('charges.staff.none')} />}
      >
        {({ charges, totalIdr, openOrders }) => (
          <>
            {openOrders.length > 0 && (
              <Notice
                tone="warning"
                icon="clock-outline"
                message={describeOpenOrders(openOrders)}
              />
            )}
            <SectionHeading title={`${format.day(stay.checkIn)} – ${format.day(stay.checkOut)}`} />
            <RowGroup>
              <AmountLine variant="heading" label={t('charges.staff.total')} value={totalIdr} />
              {charges.map((charge) => (
                <ChargeRow key={charge.id} charge={charge} />
              ))}
            </RowGroup>
          </>
        )}
      </QueryState>
    </StaffScreen>
  );
}
