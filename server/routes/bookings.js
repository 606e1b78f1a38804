import {
  BOOKING_DEPARTMENTS,
  closureSchema,
  newBookingSchema,
  reason,
  timeOffSchema,
} from '@concierge/rules/bookings';
import { byId, date, id } from '@concierge/rules/fields';
import { z } from 'zod';

import * as calendar from '../controllers/bookings/calendar.js';
import * as closures from '../controllers/bookings/closures.js';
import * as guestBookings from '../controllers/bookings/guestBookings.js';
import { bookSlot } from '../controllers/bookings/newBooking.js';
import { allowing, departments, either, frontDesk, guests } from './roles.js';

const calendarKeepers = either(departments(...Object.values(BOOKING_DEPARTMENTS)), frontDesk);
const bookers = either(guests, calendarKeepers);

export const routes = [
  ...allowing(bookers, [
    { route: 'GET /experiences', run: guestBookings.listExperiences },
    { route: 'GET /treatments', run: guestBookings.listTreatments },
    {
      route: 'GET /slots',
      input: z.object({ resourceId: id, guestId: id.optional() }),
      run: guestBookings.listBookableSlots,
    },
  ]),
  ...allowing(guests, [
    {
      route: 'GET /bookings',
      input: z.object({ party: z.stringbool().optional() }),
      run: guestBookings.listOwnBookings,
    },
    { route: 'POST /bookings', input: newBookingSchema, run: bookSlot },
    { route: 'POST /bookings/:id/cancel', input: byId, run: guestBookings.cancelOwnBooking },
  ]),
  ...allowing(calendarKeepers, [
    { route: 'GET /staff/calendar', input: z.object({ date }), run: calendar.showCalendarDay },
    { route: 'GET /staff/bookings/:id/slots', input: byId, run: calendar.listSlotsToMoveTo },
    {
      route: 'PATCH /staff/bookings/:id',
      input: byId.extend({
        status: z.enum(['confirmed', 'completed', 'cancelled']),
        reason,
        isNoShow: z.boolean().optional(),
        charge: z.boolean().optional(),
      }),
      run: calendar.setBookingStatus,
    },
    {
      route: 'POST /staff/bookings/:id/move',
      input: byId.extend({
        ...newBookingSchema.pick({ slotId: true, acceptedClashes: true }).shape,
        clientId: id.optional(),
        reason,
        acceptsTherapist: z.boolean().optional(),
      }),
      run: calendar.moveBooking,
    },
    {
      route: 'POST /staff/bookings',
      input: newBookingSchema.extend({ guestId: id }),
      run: bookSlot,
    },
    {
      route: 'GET /staff/guests/:guestId/party',
      input: z.object({ guestId: z.string() }),
      run: guestBookings.listParty,
    },
    { route: 'POST /staff/slots/close', input: closureSchema, run: closures.closeSlots },
    {
      route: 'POST /staff/slots/reopen',
      input: closureSchema.pick({ clientId: true, slotIds: true }),
      run: closures.reopenSlots,
    },
    { route: 'POST /staff/time-off', input: timeOffSchema, run: closures.addTimeOff },
    { route: 'DELETE /staff/time-off/:id', input: byId, run: closures.reopenTimeOff },
  ]),
];
