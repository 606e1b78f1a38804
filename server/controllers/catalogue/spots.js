import { randomInt } from 'node:crypto';

import QRCode from 'qrcode';

import { spotSchema } from '@concierge/rules/catalogue/records';
import { randomCode } from '@concierge/rules/codes';
import { bySpotName } from '@concierge/rules/sorting';

import { allRows } from '../../models/rows.js';
import { recordSaver, uniqueField } from './saveRecords.js';

export const withTagCode = (spot) => ({ ...spot, tagCode: spot.tagCode ?? randomCode(randomInt) });

export const saveSpots = recordSaver({
  table: 'spots',
  schema: spotSchema,
  prepare({ db }) {
    const claimCode = uniqueField(db, 'spots', {
      field: 'tagCode',
      code: 'tag_code_taken',
    });
    // A retired spot's name is free, for the tag that replaces it.
    const claimLabel = uniqueField(db, 'spots', {
      field: 'label',
      within: ['area'],
      among: ({ active }) => active,
      plain: (name) => name.replace(/\s+/g, ''),
      code: 'spot_label_taken',
    });
    return async (row, before) => {
      const spot = withTagCode(row);
      await claimCode(spot, before);
      await claimLabel(spot, before);
      return spot;
    };
  },
});

/** What to print for the active spots: all of them, one area's, or one. */
export async function listSpotTags({ db, origin }, { area, id }) {
  const spots = (await allRows(db, 'spots'))
    .filter((spot) => spot.active && (!area || spot.area === area) && (!id || spot.id === id))
    .sort(bySpotName);
  const toTag = async ({ label, area, tagCode }) => {
    const link = `${origin}/app/spot/${tagCode}`;
    // Tags live outdoors; at level Q a quarter of one can be scuffed away.
    const qrSvg = await QRCode.toString(link, { type: 'svg', errorCorrectionLevel: 'Q' });
    return { label, area, tagCode, link, qrSvg };
  };
  return { tags: await Promise.all(spots.map(toTag)) };
}
