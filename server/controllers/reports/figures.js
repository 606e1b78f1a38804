// The report's arithmetic, over the rows that models/reports.js reads for one day or several.

import { BOOKING_DEPARTMENTS } from '@concierge/rules/bookings';
import { sumOf } from '@concierge/rules/charges';
import { DEPARTMENTS } from '@concierge/rules/departments';
import { groupBy } from '@concierge/rules/groupBy';
import { isOverdue } from '@concierge/rules/waiting';

const LONGEST_WAITS = 5;

const secondsBetween = (from, until) => Math.round((new Date(until) - new Date(from)) / 1000);

/** From `at` to the instant in `field`, over the rows that have one. */
function medianSeconds(rows, field) {
  const times = rows
    .filter((row) => row[field])
    .map((row) => secondsBetween(row.at, row[field]))
    .sort((a, b) => a - b);
  if (times.length === 0) return null;
  const middle = (times.length - 1) / 2;
  return Math.round((times[Math.floor(middle)] + times[Math.ceil(middle)]) / 2);
}

function replyTimes(department, waits, now) {
  const answered = waits.filter(({ isAnswered }) => isAnswered);
  const wasLate = ({ at, endedAt }) => isOverdue(at, endedAt ? Date.parse(endedAt) : now);
  const inTime = answered.filter((wait) => !wasLate(wait)).length;
  // A guest who has only just written counts neither way yet.
  const decided = inTime + waits.filter(wasLate).length;
  return {
    department,
    askedCount: waits.length,
    unansweredCount: waits.length - answered.length,
    replySeconds: medianSeconds(answered, 'endedAt'),
    withinFiveMinutesPercent: decided ? Math.round((100 * inTime) / decided) : null,
  };
}

function outletTimes([outletId, tickets]) {
  // An order for later is not waited for from when it is placed.
  const forNow = tickets.filter(({ deliverAt }) => !deliverAt);
  return {
    outletId,
    outletName: tickets[0].outletName,
    ticketCount: tickets.length,
    acceptSeconds: medianSeconds(forNow, 'acceptedAt'),
    deliverSeconds: medianSeconds(forNow, 'deliveredAt'),
  };
}

/** A `source` is an outlet's id, `spa`, `activities` or `other`. */
function revenueBySource(parts) {
  const sourced = parts.map((part) => ({
    ...part,
    source: part.outletId ?? BOOKING_DEPARTMENTS[part.bookedType] ?? 'other',
  }));
  return [...groupBy(sourced, 'source')]
    .map(([source, sold]) => ({ source, outletName: sold[0].outletName, amountIdr: sumOf(sold) }))
    .sort((a, b) => b.amountIdr - a.amountIdr || a.source.localeCompare(b.source));
}

export function figuresOf({ parts, tickets, waits }, now) {
  const asked = groupBy(waits, 'department');
  return {
    revenueIdr: sumOf(parts),
    orderCount: groupBy(tickets, 'orderId').size,
    revenue: revenueBySource(parts),
    departments: DEPARTMENTS.filter((name) => asked.has(name)).map((name) =>
      replyTimes(name, asked.get(name), now),
    ),
    outlets: [...groupBy(tickets, 'outletId')].map(outletTimes),
  };
}

export const longestWaitsOf = (waits, now) =>
  waits
    .map(({ department, villaNumber, startedAt, endedAt, isAnswered = false }) => ({
      ...{ department, villaNumber, startedAt, isAnswered },
      seconds: secondsBetween(startedAt, endedAt ?? now),
    }))
    .sort((a, b) => b.seconds - a.seconds || a.startedAt.localeCompare(b.startedAt))
    .slice(0, LONGEST_WAITS);
