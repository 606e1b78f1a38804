import { outletSchema } from '@concierge/rules/records';

import { announceMenuChange } from './menuChange.js';
import { recordSaver, uniqueField } from './saveRecords.js';

export const saveOutlets = recordSaver({
  table: 'outlets',
  schema: outletSchema,
  isOrdered: true,
  async prepare({ db }) {
    const claimName = await uniqueField(db, 'outlets', 'name', 'Another outlet has this name');
    return (outlet, before) => {
      claimName(outlet, before);
      return outlet;
    };
  },
  afterwards: announceMenuChange,
});
