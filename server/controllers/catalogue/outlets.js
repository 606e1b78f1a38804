import { outletSchema } from '@concierge/rules/catalogue/records';

import { countOpenTickets } from '../../models/catalogue.js';
import { announceMenuChange } from '../menu.js';
import { checkPhoto, inTheWay, isBeingArchived, recordSaver, uniqueField } from './saveRecords.js';

async function requireNoOpenOrders(db, outlet) {
  const count = await countOpenTickets(db, outlet.id);
  if (count > 0)
    throw inTheWay('outlet_has_orders', {
      count,
    });
}

export const saveOutlets = recordSaver({
  table: 'outlets',
  schema: outletSchema,
  isOrdered: true,
  prepare({ db }) {
    const claimName = uniqueField(db, 'outlets', {
      field: 'name',
      code: 'outlet_name_taken',
    });
    return async (outlet, before) => {
      await claimName(outlet, before);
      await checkPhoto(db, outlet, before);
      const changesHands = before && outlet.department !== before.department;
      if (changesHands || isBeingArchived(outlet, before)) await requireNoOpenOrders(db, outlet);
      return outlet;
    };
  },
  afterwards: announceMenuChange,
});
