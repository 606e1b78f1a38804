import { refetch } from '../queryClient';

export const resortEvents = { 'resort.update': () => refetch(['resort']) };
