class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(name) });

/**
 * A hot query, compiled once per SQL dialect. `build(db, values)` may only place its values, not
 * branch on them. Returns `(db, values) => rows`.
 */
export function prepared(build) {
  const byDialect = new WeakMap();
  return async (db, values) => {
    const executor = db.getExecutor();
    if (!byDialect.has(executor.adapter))
      byDialect.set(executor.adapter, build(db, placeholders).compile());
    const query = byDialect.get(executor.adapter);
    const parameters = query.parameters.map((each) =>
      each instanceof Placeholder ? (values[each.name] ?? null) : each,
    );
    const { rows } = await executor.provideConnection((connection) =>
      connection.executeQuery({ ...query, parameters }),
    );
    return rows;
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
