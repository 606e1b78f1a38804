import { healthKey } from '../operations/health';
import { refetch } from '../queryClient';

export const operationsEvents = {
  'health.update': () => refetch(healthKey),
};
