import { spotSchema } from '@concierge/rules/catalogue/records';

import { saveSpots } from '../../controllers/catalogue/spots.js';
import { allRows } from '../../models/rows.js';
import { nameKey, readCode, readText, readYesOrNo, words } from '../cells/text.js';
import { BadCell } from '../findings.js';
import { asEdit, differences, groupRecords } from '../records.js';

const placeKey = ({ area, label }) => `${nameKey(area)} ${nameKey(label)}`;
const codeKey = ({ tagCode }) => tagCode?.toUpperCase();

function readTagCode(cell) {
  const { success, data } = spotSchema.shape.tagCode.safeParse(readCode(cell));
  if (!success) throw new BadCell('bad_tag_code');
  return data;
}

export const spots = {
  fields: {
    label: {
      headings: words(
        'label, spot label, spot name, spot, name, sun bed, nama tempat, nama spot, nama, tempat, titik',
      ),
      read: readText,
      isRequired: true,
    },
    area: {
      headings: words('area, zone, location, section, zona, lokasi, kawasan, wilayah'),
      read: readText,
      isRequired: true,
    },
    tagCode: {
      headings: words('tag code, tag, qr code, spot code, code, kode tag, kode qr, kode'),
      read: readTagCode,
    },
    active: { headings: words('active, in use, aktif, status'), read: readYesOrNo },
  },

  template: [
    ['Label', 'Area', 'Tag code', 'Active'],
    ['Sun bed 1', 'Beach Club', '', 'yes'],
  ],

  /** A spot is known by its tag code or, if the file doesn't give that, by its area and label. */
  async plan({ db }, records, findings) {
    const codesInFile = new Set(records.map(codeKey));
    const stored = await allRows(db, 'spots');
    const byCode = new Map(stored.map((spot) => [codeKey(spot), spot]));
    const byPlace = new Map(
      stored
        .filter((spot) => !codesInFile.has(codeKey(spot)))
        .sort((a, b) => a.active - b.active)
        .map((spot) => [placeKey(spot), spot]),
    );

    const places = groupRecords(records, placeKey, ['tagCode', 'active'], findings).map(
      ([first]) => first,
    );
    const groups = groupRecords(
      places,
      (place) => codeKey(place) ?? place,
      ['label', 'area'],
      findings,
    );

    const steps = groups.map(([{ row, ...wanted }]) => {
      const sameCode = byCode.get(codeKey(wanted));
      const spot = sameCode ?? byPlace.get(placeKey(wanted));
      const changes = differences(spot, {
        ...wanted,
        ...(sameCode && { tagCode: undefined }),
        ...(spot && placeKey(spot) === placeKey(wanted) && { label: undefined, area: undefined }),
      });
      return {
        row,
        title: wanted.label,
        isNew: !spot,
        changes,
        edit: { id: spot?.id, ...asEdit(changes) },
      };
    });
    return [{ steps, save: saveSpots, check: saveSpots.check }];
  },
};
