import { receiveRoom } from '../villas';

export const villasEvents = { 'room.status': receiveRoom };
