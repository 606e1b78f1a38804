import { resortTimeOfDay } from '@concierge/rules/resortTime';

import { writeCsv } from '../csv.js';
import { describeDay } from './dayReport.js';

const COLUMNS = ['Date', 'Figure', 'For', 'Value', 'Time', 'Villa', 'Order', 'Reason', 'Staff'];

const REPLY_FIGURES = {
  askedCount: 'Times asked',
  unansweredCount: 'Unanswered',
  replySeconds: 'Median seconds to first reply',
  withinFiveMinutesPercent: 'Percent answered within 5 minutes',
};
const OUTLET_FIGURES = {
  ticketCount: 'Tickets',
  acceptSeconds: 'Median seconds to accept',
  deliverSeconds: 'Median seconds to deliver',
};
const REVERSALS = { void: 'Void IDR', cancellation: 'Cancellation IDR', credit: 'Credit IDR' };
const REASONS = {
  soldOut: 'Sold out',
  guestAsked: 'The guest asked',
  allergy: 'Not safe for an allergy',
  stayEnded: 'The stay ended',
  erased: 'Erased',
};

const rowsOf = (records, nameField, figures) =>
  records.flatMap((record) =>
    Object.entries(figures).map(([field, Figure]) => ({
      Figure,
      For: record[nameField],
      Value: record[field],
    })),
  );

const figureRows = (day) =>
  [
    { Figure: 'Total revenue IDR', Value: day.revenueIdr },
    { Figure: 'Orders', Value: day.orderCount },
    ...day.revenue.map(({ source, outletName, amountIdr }) => ({
      Figure: 'Revenue IDR',
      For: outletName ?? source,
      Value: amountIdr,
    })),
    ...rowsOf(day.departments, 'department', REPLY_FIGURES),
    ...rowsOf(day.outlets, 'outletName', OUTLET_FIGURES),
  ].map((row) => ({ Date: day.date, ...row }));

/** One figure to a row: the day's, then each earlier day's. */
export async function writeDayCsv(ctx, input) {
  const report = await describeDay(ctx, input);
  const whenAndWhere = (instant, { villaNumber }) => ({
    Date: report.date,
    Time: resortTimeOfDay(Date.parse(instant), ctx.resort.utcOffset),
    Villa: villaNumber,
  });
  const reversals = report.reversals.map((reversal) => ({
    ...whenAndWhere(reversal.createdAt, reversal),
    Figure: REVERSALS[reversal.kind],
    For: reversal.kind === 'credit' ? null : reversal.description,
    Value: reversal.amountIdr,
    Order: reversal.orderNumber,
    Reason: reversal.reason ?? REASONS[reversal.reasonCode],
    Staff: reversal.staffName,
  }));
  const waits = report.longestWaits.map((wait) => ({
    ...whenAndWhere(wait.startedAt, wait),
    Figure: wait.isAnswered ? 'Long wait, seconds' : 'Long wait, unanswered, seconds',
    For: wait.department,
    Value: wait.seconds,
  }));
  const earlier = report.daysBefore.toReversed().flatMap(figureRows);
  return writeCsv([...figureRows(report), ...reversals, ...waits, ...earlier], COLUMNS);
}
