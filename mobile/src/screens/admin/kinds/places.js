import { spotSchema, villaSchema } from '@concierge/rules/records';
import { bySpotName, byText } from '@concierge/rules/sorting';
import { TextField } from '../../../components/form';
import { PrintTagsButton } from '../PrintTagsButton';
import { joined } from './shared';

export const villas = {
  icon: 'home-outline',
  list: 'villas',
  schema: villaSchema,
  sort: byText('number'),
  describe: (villa, { t }) => ({ title: t('common.villa', { number: villa.number }) }),
  blank: () => ({ number: '' }),
  fields: [{ name: 'number', Field: TextField }],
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
