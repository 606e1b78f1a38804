import { setImmediate as nextTurn } from 'node:timers/promises';

// Both databases cap the values in one statement.
const BATCH_SIZE = 500;
const VALUES_PER_QUERY = 5000;

/** A long list in pieces. The server answers other calls between them. */
export async function* batchesOf(list) {
  for (let from = 0; from < list.length; from += BATCH_SIZE) {
    if (from > 0) await nextTurn();
    yield list.slice(from, from + BATCH_SIZE);
  }
}

/** As `list.map`, in batches. */
export async function mapInBatches(list, toResult) {
  const results = [];
  for await (const batch of batchesOf(list)) {
    for (const item of batch) results.push(await toResult(item, results.length));
  }
  return results;
}

/** Runs the query on the rows whose `column` is among `values`, however many or few those are. */
export async function executeAmong(query, column, values) {
  const batches = [];
  for (let from = 0; from < values.length; from += VALUES_PER_QUERY) {
    const batch = values.slice(from, from + VALUES_PER_QUERY);
    batches.push(await query.where(column, 'in', batch).execute());
  }
  return batches.flat();
}
