import { useQuery } from '@tanstack/react-query';
import { api } from './client';
import { downloadCsv } from './downloadCsv';
import { useFreshOnScreen } from './onScreen';

export const useDayReport = (date) =>
  useQuery({
    ...useFreshOnScreen(),
    queryKey: ['report', date],
    queryFn: async () => (await api.get('/staff/report', { params: { date } })).data,
  });

export const downloadDayReport = (date) =>
  downloadCsv(`/staff/report/csv?date=${date}`, `report-${date}.csv`);
