import { index } from './columns.js';

// A stay that is still in house has its villa, whatever its dates.
export async function up(db) {
  await index(db, 'reservations', 'status').execute();
}
