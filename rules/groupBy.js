/** A Map from each key to the rows that have it. `by` is a field, or gives a row's key. */
export function groupBy(rows, by) {
  const groups = new Map();
  for (const row of rows) {
    const key = typeof by === 'function' ? by(row) : row[by];
    if (groups.has(key)) groups.get(key).push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

/** A Map from each id, or other `field`, to its row. Of rows that share one, the last stays. */
export const keyBy = (rows, field = 'id') => new Map(rows.map((row) => [row[field], row]));
