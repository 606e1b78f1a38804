import { refetch } from '../queryClient';

export const chargesEvents = { 'order.status': () => refetch(['roomCharges']) };
