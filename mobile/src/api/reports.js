import { downloadCsv } from './downloadCsv';
import { useFreshRead } from './reading';

export const useDayReport = (date) =>
  useFreshRead(['report', date], '/staff/report', { params: { date } });

export const downloadDayReport = (date) =>
  downloadCsv(`/staff/report/csv?date=${date}`, `report-${date}.csv`);
