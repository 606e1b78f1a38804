import { sql } from 'kysely';

import { index } from './columns.js';

// Not unique, since an earlier release may have left two open orders with one number.
export const up = (db) =>
  index(db, 'orders', 'number')
    .where(sql`status not in ('delivered', 'cancelled')`)
    .execute();
