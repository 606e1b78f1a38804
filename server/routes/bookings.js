import { BOOKING_DEPARTMENTS, newBookingSchema } from '@concierge/rules/bookings';
import { byId, date, id } from '@concierge/rules/fields';
import { z } from 'zod';

import {
  listSlotsToMoveTo,
  moveBooking,
  setBookingStatus,
  showCalendarDay,
} from '../controllers/bookings/calendar.js';
import {
  bookSlot,
  cancelOwnBooking,
  listBookableSlots,
  listExperiences,
  listOwnBookings,
  listTreatments,
} from '../controllers/bookings/guestBookings.js';
import { admins, departments, either, guests } from './roles.js';

const calendarKeepers = either(departments(...Object.values(BOOKING_DEPARTMENTS)), admins);

export const routes = [
  { route: 'GET /experiences', allow: guests, run: listExperiences },
  { route: 'GET /treatments', allow: guests, run: listTreatments },
  {
    route: 'GET /slots',
    allow: guests,
    input: z.object({ resourceId: id }),
    run: listBookableSlots,
  },
  { route: 'GET /bookings', allow: guests, run: listOwnBookings },
  { route: 'POST /bookings', allow: guests, input: newBookingSchema, run: bookSlot },
  { route: 'POST /bookings/:id/cancel', allow: guests, input: byId, run: cancelOwnBooking },

  {
    route: 'GET /staff/calendar',
    allow: calendarKeepers,
    input: z.object({ date }),
    run: showCalendarDay,
  },
  {
    route: 'GET /staff/bookings/:id/slots',
    allow: calendarKeepers,
    input: byId,
    run: listSlotsToMoveTo,
  },
  {
    route: 'PATCH /staff/bookings/:id',
    allow: calendarKeepers,
    input: byId.extend({ status: z.enum(['confirmed', 'completed', 'cancelled']) }),
    run: setBookingStatus,
  },
  {
    route: 'POST /staff/bookings/:id/move',
    allow: calendarKeepers,
    input: byId.extend({ slotId: id }),
    run: moveBooking,
  },
];
