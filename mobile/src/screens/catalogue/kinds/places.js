import { spotSchema, villaRangeSchema, villaSchema } from '@concierge/rules/catalogue/records';
import { bySpotName, byText } from '@concierge/rules/sorting';
import { z } from 'zod';
import { addVillaRange } from '../../../api/catalogue';
import { NumberField, TextField } from '../../../components/form';
import { PrintTagsButton } from '../PrintTagsButton';
import { describeOutcome, joined } from './shared';

// Every screen puts “Villa” before the number.
const withoutVilla = (typed) => typed.replace(/^\s*vill?a\s+/i, '');

export const villas = {
  icon: 'home-outline',
  list: 'villas',
  bulkKind: 'villaRange',
  schema: villaSchema.extend({ number: z.preprocess(withoutVilla, villaSchema.shape.number) }),
  sort: byText('number'),
  describe: (villa, { t }) => ({ title: t('common.villa', { number: villa.number }) }),
  blank: () => ({ number: '' }),
  fields: [{ name: 'number', Field: TextField }],
};

export const villaRange = {
  icon: 'home-group-plus',
  schema: villaRangeSchema,
  blank: () => ({ first: null, last: null }),
  submit: async (range, { t }) => describeOutcome(t, 'addVillas', await addVillaRange(range)),
  fields: [
    { name: 'first', Field: NumberField, half: true },
    { name: 'last', Field: NumberField, half: true },
    { note: 'villaRange' },
  ],
};

export const spots = {
  icon: 'qrcode',
  list: 'spots',
  importKind: 'spots',
  keepForNext: ['area'],
  schema: spotSchema,
  sort: bySpotName,
  groupOf: (spot) => spot.area,
  describe: (spot) => ({ title: spot.label, subtitle: joined(spot.area, spot.tagCode) }),
  blank: ({ group }) => ({ label: '', area: group ?? '' }),
  fields: [
    { name: 'label', Field: TextField },
    { name: 'area', Field: TextField },
  ],
  ListTool: PrintTagsButton,
  RecordTool: PrintTagsButton,
};
