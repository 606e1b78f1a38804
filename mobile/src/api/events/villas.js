import { refetch } from '../queryClient';
import { receiveRoom, ROOMS } from '../villas';

export const villasEvents = { 'room.status': receiveRoom, 'stay.update': () => refetch(ROOMS) };
