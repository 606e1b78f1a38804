import { executeAmong } from './executeAmong.js';

/** Applies `[id, changes]` pairs, with one statement for all the rows that change alike. */
export async function updateMany(db, table, updates) {
  const alike = new Map();
  for (const [id, changes] of updates) {
    const key = JSON.stringify(changes);
    if (!alike.has(key)) alike.set(key, { changes, ids: [] });
    alike.get(key).ids.push(id);
  }
  for (const { changes, ids } of alike.values())
    await executeAmong(db.updateTable(table).set(changes), 'id', ids);
}
