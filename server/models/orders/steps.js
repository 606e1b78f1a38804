// Each status has a column for when it was reached and, on a ticket, one for who took it there.
import { ORDER_STATUSES } from '@concierge/rules/orders/status';

const columnOf = (status, suffix) => (status === 'on_the_way' ? 'onTheWay' : status) + suffix;

export const TIME_COLUMNS = ORDER_STATUSES.map((status) => columnOf(status, 'At'));

export const stepColumns = (status, { at, staffId }) => ({
  [columnOf(status, 'At')]: at,
  [columnOf(status, 'By')]: staffId,
});

export const timeColumnsOf = (times) =>
  Object.fromEntries(ORDER_STATUSES.map((status, at) => [TIME_COLUMNS[at], times[status] ?? null]));

/** `{[status]: instant}` for the statuses that the row has reached. */
export function timesIn(row) {
  const times = {};
  for (const [at, column] of TIME_COLUMNS.entries())
    if (row[column]) times[ORDER_STATUSES[at]] = row[column];
  return times;
}
