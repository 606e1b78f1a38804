// Both databases cap the values in one statement, and PostgreSQL refuses an empty list.
const VALUES_PER_QUERY = 5000;

/** Runs the query on the rows whose `column` is among `values`, however many or few those are. */
export async function executeAmong(query, column, values) {
  const batches = [];
  for (let from = 0; from < values.length; from += VALUES_PER_QUERY) {
    const batch = values.slice(from, from + VALUES_PER_QUERY);
    batches.push(await query.where(column, 'in', batch).execute());
  }
  return batches.flat();
}
