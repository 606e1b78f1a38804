/** `work(record)`, done once for each record, when it is first asked for. */
export function onceEach(work) {
  const results = new WeakMap();
  return (record) => {
    if (!results.has(record)) results.set(record, work(record));
    return results.get(record);
  };
}
