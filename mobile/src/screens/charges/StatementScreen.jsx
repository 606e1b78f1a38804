import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStatement } from '../../api/roomCharges';
import {
  Badge,
  EmptyState,
  Inline,
  Notice,
  QueryState,
  Row,
  RowGroup,
  SectionHeading,
  Stack,
  StaffScreen,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { AfterCheckOutBadge, Amount } from './chargeParts';
import { describeOpenOrders } from './confirmCheckOut';
import { ExportButton } from './ExportButton';

function ChargeRow({ charge }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="xs">
      <Inline spread>
        <Text variant="strong">
          {t(`admin.charges.kinds.${charge.kind}`, { number: charge.orderNumber })}
        </Text>
        <Amount value={charge.amountIdr} />
      </Inline>
      <Text variant="small">{`${format.dateTime(charge.createdAt)} · ${charge.description}`}</Text>
      <Inline wrap gap="xs">
        {charge.postingNumber ? (
          <Badge
            tone="success"
            icon="check"
            label={t('admin.charges.postedIn', { number: charge.postingNumber })}
          />
        ) : (
          <Badge tone="warning" label={t('admin.charges.notPosted')} />
        )}
        {charge.afterCheckOut && <AfterCheckOutBadge />}
      </Inline>
    </Stack>
  );
}

export function StatementScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams();
  const query = useStatement(id);
  const { stay, unpostedCount, unpostedIdr } = query.data ?? {};

  return (
    <StaffScreen
      title={t('admin.charges.statement')}
      subtitle={stay && `${t('common.villa', { number: stay.villaNumber })} · ${stay.lastName}`}
      onRefresh={query.refetch}
      footer={
        stay && <ExportButton reservationId={id} count={unpostedCount} amountIdr={unpostedIdr} />
      }
    >
      <QueryState
        query={query}
        isEmpty={({ charges }) => charges.length === 0}
        empty={<EmptyState icon="receipt-text-outline" title={t('admin.charges.none')} />}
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
              <Row
                title={t('admin.charges.total')}
                trailing={<Amount variant="heading" value={totalIdr} />}
              />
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
