import {
  GUIDE_TOPICS,
  guideSectionSchema,
  resortSchema,
  staffSchema,
} from '@concierge/rules/catalogue/records';
import { resortTimeOfDay } from '@concierge/rules/resortTime';
import { byText } from '@concierge/rules/sorting';
import { percentOf } from '@concierge/rules/typed';
import { z } from 'zod';
import { editResort } from '../../../api/catalogue';
import { NumberField, SelectField, TextField, ToggleField } from '../../../components/form';
import { now } from '../../../services/clock';
import { TOPIC_ICONS } from '../../guide/topics';
import { PhotoField } from '../fields/PhotoField';
import { departmentField, inOrder, joined, nameField } from './shared';

const blankAsAbsent = (schema) => z.preprocess((typed) => typed || undefined, schema.optional());

const exactText = { Field: TextField, autoCapitalize: 'none', autoCorrect: false };

export const staff = {
  icon: 'account-group-outline',
  list: 'staff',
  schema: staffSchema,
  editSchema: staffSchema.extend({ password: blankAsAbsent(staffSchema.shape.password) }),
  sort: byText('name'),
  groupOf: (member, { t }) => t(`common.departments.${member.department}`),
  describe: (member, { t }) => ({
    title: member.name,
    subtitle: joined(
      t(`common.departments.${member.department}`),
      t('catalogue.signsInAs', { username: member.username }),
    ),
    badges: [member.isAdmin && { label: t('common.staff.admin') }],
  }),
  blank: () => ({
    name: '',
    username: '',
    password: '',
    department: null,
    isAdmin: false,
    gender: null,
  }),
  toValues: (member) => ({ ...member, password: '' }),
  fields: [
    { ...nameField, label: 'fullName' },
    { name: 'username', ...exactText, autoComplete: 'off' },
    {
      name: 'password',
      label: ({ record }) => (record ? 'newPassword' : 'password'),
      ...exactText,
      secureTextEntry: true,
      autoComplete: 'new-password',
    },
    departmentField,
    {
      name: 'gender',
      Field: SelectField,
      options: ({ t }) =>
        [null, 'female', 'male'].map((value) => ({
          value,
          label: t(`catalogue.genders.${value ?? 'none'}`),
        })),
    },
    { name: 'isAdmin', Field: ToggleField },
  ],
};

const OFFSETS = `-11:00 -10:00 -09:30 -09:00 -08:00 -07:00 -06:00 -05:00 -04:00 -03:00 -02:00 -01:00
  +00:00 +01:00 +02:00 +03:00 +04:00 +05:00 +05:30 +06:00 +06:30 +07:00 +08:00 +09:00 +09:30 +10:00
  +10:30 +11:00 +12:00 +13:00 +14:00`.split(/\s+/);

const percentField = { Field: NumberField, numberOf: percentOf, inputMode: 'decimal', half: true };

export const resort = {
  icon: 'island',
  schema: resortSchema,
  // A copy saved before an upgrade lacks the switch, which must not come on unseen.
  blank: (context) => ({ chargeBookings: false, ...context.resort }),
  async submit(details, { t }) {
    await editResort(details);
    return t('common.saved');
  },
  fields: [
    { ...nameField, label: 'resortName' },
    { name: 'frontDeskPhone', Field: TextField, inputMode: 'tel' },
    { name: 'servicePercent', ...percentField },
    { name: 'taxPercent', ...percentField },
    { note: 'rates' },
    { name: 'chargeBookings', Field: ToggleField },
    {
      name: 'utcOffset',
      Field: SelectField,
      options: ({ t, resort }) =>
        [...new Set([resort.utcOffset, ...OFFSETS])].map((offset) => ({
          value: offset,
          label: t('catalogue.offset', { offset, time: resortTimeOfDay(now(), offset) }),
        })),
    },
    { name: 'logoPhotoId', Field: PhotoField, fit: 'contain' },
    { name: 'coverPhotoId', Field: PhotoField },
  ],
};

export const guideSections = {
  icon: 'map-marker-outline',
  list: 'guideSections',
  schema: guideSectionSchema,
  sort: inOrder,
  describe: ({ topic, title, text }) => ({
    title,
    subtitle: text.split('\n')[0],
    picture: { icon: TOPIC_ICONS[topic] },
  }),
  blank: () => ({ topic: 'other', title: '', text: '' }),
  fields: [
    {
      name: 'topic',
      Field: SelectField,
      options: ({ t }) =>
        GUIDE_TOPICS.map((value) => ({ value, label: t(`catalogue.guideTopics.${value}`) })),
    },
    { name: 'title', label: 'guideTitle', Field: TextField },
    { name: 'text', label: 'guideText', Field: TextField, multiline: true },
  ],
};
