import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStatement } from '../../api/charges/staff';
import {
  Badge,
  Button,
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
import { AdjustSheet } from './AdjustSheet';
import { AfterCheckOutBadge, AmountLine, reasonOf, staffLineTitle, stayTitle } from './chargeParts';
import { describeUnsettled } from './confirmCheckOut';
import { ExportButton } from './ExportButton';
import { PrintStatementButton } from './PrintStatementButton';

const joined = (...parts) => parts.filter(Boolean).join(' · ');

function ChargeRow({ charge, onCredit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const title = staffLineTitle(t, charge);
  return (
    <Stack gap="xs">
      <AmountLine label={title} value={charge.amountIdr} />
      <Text variant="small">
        {`${joined(charge.description, reasonOf(t, charge))}\n${joined(format.dateTime(charge.createdAt), charge.staffName)}`}
      </Text>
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
        {charge.creditable.length > 0 && (
          <Button
            compact
            flush
            variant="link"
            label={t('charges.staff.credit')}
            aria-label={t('charges.staff.creditLine', { line: title })}
            onPress={onCredit}
            style={styles.credit}
          />
        )}
      </Inline>
    </Stack>
  );
}

export function StatementScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useParams();
  const query = useStatement(id);
  const { stay, openOrders, unpostedCount, unpostedIdr } = query.data ?? {};
  const [adjusting, setAdjusting] = useState(null);
  const unsettled = stay ? describeUnsettled(query.data, format) : [];

  return (
    <StaffScreen
      title={t('charges.staff.statement')}
      subtitle={stay && stayTitle(t, stay)}
      onRefresh={query.refetch}
      footer={
        stay && <ExportButton reservationId={id} count={unpostedCount} amountIdr={unpostedIdr} />
      }
    >
      {unsettled.length > 0 && (
        <Notice tone="warning" icon="clock-outline" message={unsettled.join('\n')} />
      )}
      {stay && (
        <Inline wrap>
          {[false, true].map((isCredit) => (
            <Button
              key={isCredit}
              compact
              variant="secondary"
              label={t(isCredit ? 'charges.staff.addCredit' : 'charges.staff.addCharge')}
              onPress={() => setAdjusting({ isCredit })}
              style={styles.action}
            />
          ))}
          <PrintStatementButton stayId={id} style={styles.action} />
        </Inline>
      )}
      {adjusting && (
        <AdjustSheet
          stayId={id}
          openOrders={openOrders}
          {...adjusting}
          onClose={() => setAdjusting(null)}
        />
      )}
      <QueryState
        query={query}
        isEmpty={({ charges }) => charges.length === 0}
        empty={<EmptyState icon="receipt-text-outline" title={t('charges.staff.none')} />}
      >
        {({ charges, totalIdr }) => (
          <>
            <SectionHeading title={`${format.day(stay.checkIn)} – ${format.day(stay.checkOut)}`} />
            <RowGroup>
              <AmountLine variant="heading" label={t('charges.staff.total')} value={totalIdr} />
              {charges.map((charge) => (
                <ChargeRow
                  key={charge.id}
                  charge={charge}
                  onCredit={() => setAdjusting({ isCredit: true, line: charge })}
                />
              ))}
            </RowGroup>
          </>
        )}
      </QueryState>
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  credit: { marginLeft: 'auto' },
});
