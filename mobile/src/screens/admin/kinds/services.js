import { date, id, timeOfDay } from '@concierge/rules/fields';
import { resourceSchema, slotSchema } from '@concierge/rules/records';
import { resortDate, shiftDate } from '@concierge/rules/resortTime';
import { byText } from '@concierge/rules/sorting';
import { slotAt, WEEKDAYS, weeklyPatternSchema } from '@concierge/rules/weeklySlots';
import { z } from 'zod';
import { applyWeeklyPattern } from '../../../api/catalogue';
import { NumberField, SelectField, TimeField, ToggleField } from '../../../components/form';
import { DateField } from '../../../components/form/DateField';
import { ChipsField } from '../fields/ChipsField';
import { ListField } from '../fields/ListField';
import { PhotoField } from '../fields/PhotoField';
import { PriceField } from '../fields/PriceField';
import { WeeklyPatternButton } from '../WeeklyPatternButton';
import { choicesFrom, descriptionField, inOrder, joined, nameField, nameOf } from './shared';

const resourcesOf = (type, icon, usualCapacity) => ({
  icon,
  list: 'resources',
  only: (resource) => resource.type === type,
  schema: resourceSchema,
  sort: inOrder,
  describe: (resource, { format }) => ({
    title: resource.name,
    subtitle: joined(format.duration(resource.durationMin), format.money(resource.priceIdr)),
    picture: { photoId: resource.photoId, icon },
  }),
  blank: () => ({
    type,
    name: '',
    description: '',
    photoId: null,
    priceIdr: null,
    durationMin: 60,
    capacity: usualCapacity,
    cancelCutoffHours: 4,
    needsApproval: false,
  }),
  fields: [
    nameField,
    { name: 'priceIdr', label: 'pricePerGuest', Field: PriceField },
    { name: 'durationMin', Field: NumberField },
    { name: 'capacity', Field: NumberField },
    descriptionField,
    { name: 'photoId', Field: PhotoField },
    { name: 'cancelCutoffHours', Field: NumberField },
    { name: 'needsApproval', Field: ToggleField },
  ],
});

export const experiences = resourcesOf('experience', 'diving-snorkel', 8);
export const treatments = resourcesOf('treatment', 'spa-outline', 1);

const resourceField = {
  name: 'resourceId',
  Field: SelectField,
  options: ({ resources, record }) => choicesFrom(resources, record?.resourceId),
};

const hostsOf = ({ staff, record }) =>
  choicesFrom(
    staff.filter(
      ({ id, department }) => ['spa', 'activities'].includes(department) || id === record?.staffId,
    ),
    record?.staffId,
  );

export const slots = {
  icon: 'calendar-clock-outline',
  list: 'slots',
  needs: ['resources', 'staff'],
  requires: 'experiences',
  byDay: true,
  keepForNext: ['resourceId', 'date', 'staffId'],
  schema: z.object({
    resourceId: id,
    date,
    timeOfDay,
    staffId: id.nullable(),
    capacity: slotSchema.shape.capacity.nullable(),
  }),
  sort: byText('start'),
  groupOf: (slot, { resources }) => nameOf(resources, slot.resourceId),
  describe: (slot, { t, format, resources, staff }) => ({
    title: joined(
      `${format.time(slot.start)}–${format.time(slot.end)}`,
      nameOf(resources, slot.resourceId),
    ),
    subtitle: joined(t('admin.booked', slot), nameOf(staff, slot.staffId)),
  }),
  blank: ({ resources, group, date }) => ({
    resourceId: resources.find((resource) => resource.name === group)?.id ?? null,
    date,
    timeOfDay: '',
    staffId: null,
    capacity: null,
  }),
  toValues: (slot, { format, resort }) => ({
    ...slot,
    date: resortDate(Date.parse(slot.start), resort.utcOffset),
    timeOfDay: format.time(slot.start),
  }),
  toRecord(values, { resources, resort }) {
    const resource = resources.find((each) => each.id === values.resourceId);
    const slot = slotAt(resource, values, resort.utcOffset);
    return { ...slot, capacity: values.capacity ?? slot.capacity };
  },
  fields: [
    resourceField,
    { name: 'date', Field: DateField },
    { name: 'timeOfDay', Field: TimeField },
    {
      name: 'staffId',
      Field: SelectField,
      options: (context) => [
        { value: null, label: context.t('admin.nobody') },
        ...hostsOf(context),
      ],
    },
    { name: 'capacity', label: 'slotCapacity', Field: NumberField },
  ],
  ListTool: WeeklyPatternButton,
};

const FROM_MONDAY = [...WEEKDAYS.slice(1), WEEKDAYS[0]];

export const weeklySlots = {
  needs: ['resources', 'staff'],
  // A form's list holds objects, where the pattern's holds plain times.
  schema: z.preprocess(
    (values) => ({ ...values, times: values.times.map((time) => time.at) }),
    weeklyPatternSchema,
  ),
  blank: ({ format }) => ({
    action: 'add',
    resourceId: null,
    from: format.today(),
    until: shiftDate(format.today(), 27),
    weekdays: FROM_MONDAY,
    times: [{ at: '' }],
    staffIds: [],
  }),
  async submit(pattern, { t }) {
    const { changed, skipped } = await applyWeeklyPattern(pattern);
    const words = `admin.weekly.${pattern.action}`;
    return joined(
      t(`${words}Done`, { count: changed }),
      skipped > 0 && t(`${words}Skipped`, { count: skipped }),
    );
  },
  fields: [
    {
      name: 'action',
      Field: SelectField,
      options: ({ t }) =>
        ['add', 'archive'].map((value) => ({ value, label: t(`admin.weekly.${value}`) })),
    },
    resourceField,
    { name: 'from', Field: DateField },
    { name: 'until', Field: DateField },
    {
      name: 'weekdays',
      Field: ChipsField,
      options: ({ t }) =>
        FROM_MONDAY.map((value) => ({ value, label: t(`admin.weekdays.${value}`) })),
    },
    {
      name: 'times',
      Field: ListField,
      least: 1,
      blank: { at: '' },
      fields: [{ name: 'at', label: 'timeOfDay', Field: TimeField }],
    },
    { name: 'staffIds', Field: ChipsField, options: hostsOf },
  ],
};
