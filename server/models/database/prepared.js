import { onceEach } from '@concierge/rules/onceEach';

class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(name) });

function valueOf({ name }, values) {
  if (values?.[name] === undefined) throw new Error(`A prepared query was not given “${name}”`);
  return values[name];
}

/**
 * A query of the busiest calls, compiled once for each `db`. `build(db, values)` may only place its
 * values, not branch on them. Returns `(db, values) => rows`.
 */
export function prepared(build) {
  const compiledFor = onceEach((db) => build(db, placeholders).compile());
  return async (db, values) => {
    const query = compiledFor(db);
    const parameters = query.parameters.map((each) =>
      each instanceof Placeholder ? valueOf(each, values) : each,
    );
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}

/** As `prepared`, for the first row or undefined. */
export function preparedOne(build) {
  const run = prepared(build);
  return async (db, values) => (await run(db, values))[0];
}

/** A hot insert of one row with these columns. */
export const preparedInsert = (table, columns) =>
  prepared((db, row) =>
    db.insertInto(table).values(Object.fromEntries(columns.map((column) => [column, row[column]]))),
  );
