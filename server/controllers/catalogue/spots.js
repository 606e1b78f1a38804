import { randomInt } from 'node:crypto';

import { randomCode } from '@concierge/rules/codes';
import { spotSchema } from '@concierge/rules/records';

import { recordSaver, uniqueField } from './saveRecords.js';

export const withTagCode = (spot) => ({ ...spot, tagCode: spot.tagCode ?? randomCode(randomInt) });

export const saveSpots = recordSaver({
  table: 'spots',
  schema: spotSchema,
  async prepare({ db }) {
    const claimCode = await uniqueField(db, 'spots', 'tagCode', 'Another spot has this tag code');
    return (row, before) => {
      const spot = withTagCode(row);
      claimCode(spot, before);
      return spot;
    };
  },
});
