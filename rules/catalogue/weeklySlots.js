import { z } from 'zod';

import { hasTherapist } from '../bookings.js';
import { fault } from '../faults.js';
import { date, id, timeOfDay } from '../fields.js';
import { DAY, MINUTE, resortMoment, shiftDate, toInstant } from '../resortTime.js';

export const MOST_TIMES = 48;
const MOST_DAYS = 366;
const MOST_SLOTS = 10_000;

/** In the order of `Date.getUTCDay`. */
export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

const countDays = ({ from, until }) => (Date.parse(until) - Date.parse(from)) / DAY + 1;

const datesOf = (pattern) =>
  Array.from({ length: countDays(pattern) }, (_, days) => shiftDate(pattern.from, days)).filter(
    (day) => pattern.weekdays.includes(WEEKDAYS[new Date(day).getUTCDay()]),
  );

function findRangeFault(pattern) {
  if (countDays(pattern) < 1) return fault('ends_before_start', { field: 'until' });
  if (countDays(pattern) > MOST_DAYS) return fault('over_a_year', { field: 'until' });
  const perDay = pattern.times.length * Math.max(1, pattern.staffIds.length);
  if (datesOf(pattern).length * perDay > MOST_SLOTS)
    return fault('too_many_slots', { field: 'until' });
}

export const weeklyPatternSchema = z
  .object({
    action: z.enum(['add', 'archive']).default('add'),
    resourceId: id,
    from: date,
    until: date,
    weekdays: z.array(z.enum(WEEKDAYS)).min(1).max(7),
    times: z.array(timeOfDay).min(1).max(MOST_TIMES),
    staffIds: z.array(id).max(30).default([]),
  })
  .superRefine((pattern, context) => {
    const found = context.issues.length === 0 && findRangeFault(pattern);
    if (found) context.addIssue({ code: 'custom', ...found });
  });

/** A slot of `resource` that starts at `timeOfDay` on `date`. */
export function slotAt(resource, { date, timeOfDay, staffId = null }, utcOffset) {
  const start = resortMoment(date, timeOfDay, utcOffset);
  return {
    resourceId: resource.id,
    start: toInstant(start),
    end: toInstant(start + resource.durationMin * MINUTE),
    capacity: hasTherapist({ staffId }, resource) ? 1 : resource.capacity,
    staffId,
  };
}

/** A slot for each of the pattern's days, times and members of staff. */
export function weeklySlots(pattern, resource, utcOffset) {
  const staffIds = pattern.staffIds.length > 0 ? [...new Set(pattern.staffIds)] : [null];
  return datesOf(pattern).flatMap((date) =>
    [...new Set(pattern.times)].flatMap((timeOfDay) =>
      staffIds.map((staffId) => slotAt(resource, { date, timeOfDay, staffId }, utcOffset)),
    ),
  );
}
