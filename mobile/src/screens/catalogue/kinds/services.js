import { resourceSchema, slotSchema } from '@concierge/rules/catalogue/records';
import { slotAt, WEEKDAYS, weeklyPatternSchema } from '@concierge/rules/catalogue/weeklySlots';
import { date, id, timeOfDay } from '@concierge/rules/fields';
import { resortDate, shiftDate } from '@concierge/rules/resortTime';
import { byText } from '@concierge/rules/sorting';
import { z } from 'zod';
import { applyWeeklyPattern } from '../../../api/catalogue';
import { NumberField, SelectField, TimeField, ToggleField } from '../../../components/form';
import { DateField } from '../../../components/form/DateField';
import { ChipsField } from '../fields/ChipsField';
import { PhotoField } from '../fields/PhotoField';
import { PriceField } from '../fields/PriceField';
import { TimesField } from '../fields/TimesField';
import {
  choicesFrom,
  describeOutcome,
  descriptionField,
  idOf,
  inOrder,
  joined,
  nameField,
  nameOf,
} from './shared';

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
    descriptionField,
    { name: 'photoId', Field: PhotoField },
    { name: 'durationMin', Field: NumberField },
    { name: 'capacity', Field: NumberField },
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
  bulkKind: 'weeklySlots',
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
    subtitle: joined(t('catalogue.booked', slot), nameOf(staff, slot.staffId)),
  }),
  blank: ({ resources, group, date }) => ({
    resourceId: idOf(resources, group),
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
        { value: null, label: context.t('catalogue.nobody') },
        ...hostsOf(context),
      ],
    },
    { name: 'capacity', label: 'slotCapacity', Field: NumberField },
  ],
};

const FROM_MONDAY = [...WEEKDAYS.slice(1), WEEKDAYS[0]];

export const weeklySlots = {
  icon: 'calendar-sync-outline',
  needs: ['resources', 'staff'],
  // A form's list holds objects, where the pattern's holds plain times.
  schema: weeklyPatternSchema.safeExtend({
    times: z.array(z.object({ at: timeOfDay }).transform(({ at }) => at)),
  }),
  blank: ({ format, resources, group }) => ({
    action: 'add',
    resourceId: idOf(resources, group),
    from: format.today(),
    until: shiftDate(format.today(), 27),
    weekdays: FROM_MONDAY,
    times: [{ at: '' }],
    staffIds: [],
  }),
  submit: async (pattern, { t }) =>
    describeOutcome(t, `${pattern.action}Slots`, await applyWeeklyPattern(pattern)),
  fields: [
    {
      name: 'action',
      Field: SelectField,
      options: ({ t }) =>
        ['add', 'archive'].map((value) => ({ value, label: t(`catalogue.weekly.${value}`) })),
    },
    resourceField,
    { name: 'from', Field: DateField },
    { name: 'until', Field: DateField },
    {
      name: 'weekdays',
      Field: ChipsField,
      options: ({ t }) =>
        FROM_MONDAY.map((value) => ({ value, label: t(`catalogue.weekdays.${value}`) })),
    },
    { name: 'times', Field: TimesField },
    { name: 'staffIds', Field: ChipsField, options: hostsOf },
  ],
};
