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
  Stack,
  StaffScreen,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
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
        <Text variant="strong">{format.money(charge.amountIdr)}</Text>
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
        {charge.afterCheckOut && (
          <Badge tone="danger" icon="alert-outline" label={t('admin.charges.afterCheckOut')} />
        )}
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
      subtitle={stay && `${t('admin.villa', { number: stay.villaNumber })} · ${stay.lastName}`}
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
                message={t('admin.charges.openOrders', {
                  count: openOrders.length,
                  numbers: openOrders.map((order) => order.number).join(', '),
                })}
              />
            )}
            <RowGroup>
              <Row
                title={t('admin.charges.total')}
                subtitle={`${format.day(stay.checkIn)} – ${format.day(stay.checkOut)}`}
                trailing={<Text variant="heading">{format.money(totalIdr)}</Text>}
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
