/** A Map from each value of `field` to the rows that have it, in their order. */
export function groupBy(rows, field) {
  const groups = new Map();
  for (const row of rows) {
    if (groups.has(row[field])) groups.get(row[field]).push(row);
    else groups.set(row[field], [row]);
  }
  return groups;
}
