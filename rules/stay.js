import { DAY, resortMoment } from './resortTime.js';

export const STAY_STATUSES = ['booked', 'in_house', 'checked_out', 'cancelled'];

export const checkOutTime = (stay, utcOffset) => resortMoment(stay.checkOut, '12:00', utcOffset);

export const hasAccessEnded = (stay, now, utcOffset) => now >= checkOutTime(stay, utcOffset) + DAY;
