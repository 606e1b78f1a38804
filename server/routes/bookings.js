import {
  BOOKING_DEPARTMENTS,
  closureSchema,
  newBookingSchema,
  reason,
  timeOffSchema,
} from '@concierge/rules/bookings';
import { byId, date, id } from '@concierge/rules/fields';
import { z } from 'zod';

import {
  listSlotsToMoveTo,
  moveBooking,
  setBookingStatus,
  showCalendarDay,
} from '../controllers/bookings/calendar.js';
import {
  addTimeOff,
  closeSlots,
  reopenSlots,
  reopenTimeOff,
} from '../controllers/bookings/closures.js';
import {
  cancelOwnBooking,
  listBookableSlots,
  listExperiences,
  listOwnBookings,
  listParty,
  listTreatments,
} from '../controllers/bookings/guestBookings.js';
import { bookSlot } from '../controllers/bookings/newBooking.js';
import { departments, either, frontDesk, guests } from './roles.js';

const calendarKeepers = either(departments(...Object.values(BOOKING_DEPARTMENTS)), frontDesk);
const bookers = either(guests, calendarKeepers);

export const routes = [
  { route: 'GET /experiences', allow: bookers, run: listExperiences },
  { route: 'GET /treatments', allow: bookers, run: listTreatments },
  {
    route: 'GET /slots',
    allow: bookers,
    input: z.object({ resourceId: id, guestId: id.optional() }),
    run: listBookableSlots,
  },
  {
    route: 'GET /bookings',
    allow: guests,
    input: z.object({ party: z.stringbool().optional() }),
    run: listOwnBookings,
  },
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
    input: byId.extend({
      status: z.enum(['confirmed', 'completed', 'cancelled']),
      reason,
      isNoShow: z.boolean().optional(),
      charge: z.boolean().optional(),
    }),
    run: setBookingStatus,
  },
  {
    route: 'POST /staff/bookings/:id/move',
    allow: calendarKeepers,
    input: byId.extend({
      ...newBookingSchema.pick({ slotId: true, acceptedClashes: true }).shape,
      clientId: id.optional(),
      reason,
      acceptsTherapist: z.boolean().optional(),
    }),
    run: moveBooking,
  },
  {
    route: 'POST /staff/bookings',
    allow: calendarKeepers,
    input: newBookingSchema.extend({ guestId: id }),
    run: bookSlot,
  },
  {
    route: 'GET /staff/guests/:guestId/party',
    allow: calendarKeepers,
    input: z.object({ guestId: z.string() }),
    run: listParty,
  },

  {
    route: 'POST /staff/slots/close',
    allow: calendarKeepers,
    input: closureSchema,
    run: closeSlots,
  },
  {
    route: 'POST /staff/slots/reopen',
    allow: calendarKeepers,
    input: closureSchema.pick({ clientId: true, slotIds: true }),
    run: reopenSlots,
  },
  { route: 'POST /staff/time-off', allow: calendarKeepers, input: timeOffSchema, run: addTimeOff },
  { route: 'DELETE /staff/time-off/:id', allow: calendarKeepers, input: byId, run: reopenTimeOff },
];
