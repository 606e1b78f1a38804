import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadDayReport, useDayReport } from '../../api/reports';
import { Button, QueryState, StaffScreen, Text, toastError } from '../../components';
import { DayPicker } from '../../components/DayPicker';
import { useFormat } from '../../hooks/useFormat';
import { RevenueByDay, RevenueBySource, Reversals, Takings } from './Money';
import { LongestWaits, Outlets, Replies } from './Speed';

export function ReportScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const [date, setDate] = useState(format.today);
  const query = useDayReport(date);
  const today = format.today();

  return (
    <StaffScreen title={t('common.staff.tools.report')} onRefresh={query.refetch}>
      <DayPicker date={date} onChange={(picked) => setDate(picked < today ? picked : today)} />
      <QueryState query={query}>
        {(report) => (
          <>
            <Takings report={report} />
            <Replies report={report} />
            <LongestWaits report={report} />
            <Outlets report={report} />
            <RevenueBySource report={report} />
            <RevenueByDay report={report} />
            <Reversals report={report} />
            <Text variant="small">{t('reports.method')}</Text>
            <Button
              variant="secondary"
              icon="download-outline"
              label={t('reports.download')}
              onPress={() => downloadDayReport(date).catch(toastError)}
            />
          </>
        )}
      </QueryState>
    </StaffScreen>
  );
}
