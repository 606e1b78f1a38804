const namesByDatabase = new WeakMap();

/** Every row of every table, by table name. */
export async function dumpTables(db, except = []) {
  if (!namesByDatabase.has(db)) {
    namesByDatabase.set(
      db,
      (await db.introspection.getTables()).map(({ name }) => name),
    );
  }
  const dump = async (name) => [name, await db.selectFrom(name).selectAll().execute()];
  const names = namesByDatabase.get(db).filter((name) => !except.includes(name));
  return Object.fromEntries(await Promise.all(names.map(dump)));
}
