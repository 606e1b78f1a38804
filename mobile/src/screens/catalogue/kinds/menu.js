import { isReworded } from '@concierge/rules/catalogue/dishEdits';
import { menuItemSchema, outletSchema } from '@concierge/rules/catalogue/records';
import { confirm } from '../../../components';
import { TagsField } from '../../../components/dietary';
import {
  NumberField,
  SelectField,
  TextField,
  TimeField,
  ToggleField,
} from '../../../components/form';
import { ListField } from '../fields/ListField';
import { OtherIngredientsField } from '../fields/OtherIngredientsField';
import { PhotoField } from '../fields/PhotoField';
import { PriceField } from '../fields/PriceField';
import {
  choicesFrom,
  departmentField,
  descriptionField,
  idOf,
  inOrder,
  joined,
  nameField,
  nameOf,
} from './shared';

const blankOption = { name: '', priceIdr: 0, tags: [], isDefault: false, available: true };

const optionsField = {
  name: 'options',
  Field: ListField,
  nested: true,
  least: 1,
  blank: blankOption,
  summarise: (option, { t, format }) => ({
    title: option.name,
    subtitle: joined(
      option.priceIdr && `+${format.money(option.priceIdr)}`,
      !option.available && t('catalogue.badges.soldOut'),
    ),
  }),
  fields: [
    { ...nameField, label: 'optionName' },
    { name: 'priceIdr', label: 'extraPrice', Field: PriceField },
    { name: 'tags', label: 'optionTags', Field: TagsField },
    { name: 'isDefault', Field: ToggleField },
    { name: 'available', label: 'optionAvailable', Field: ToggleField },
  ],
};

const modifiersField = {
  name: 'modifiers',
  Field: ListField,
  blank: { name: '', min: 0, max: 1, options: [blankOption] },
  summarise: ({ name, options }) => ({
    title: name,
    subtitle: options.map((option) => option.name).join(', '),
  }),
  fields: [
    { ...nameField, label: 'groupName' },
    { name: 'min', Field: NumberField, half: true },
    { name: 'max', Field: NumberField, half: true },
    optionsField,
  ],
};

async function askIfSameRecipe(dish, seen, { t }) {
  if (!seen.allergensReviewed || !dish.allergensReviewed || !isReworded(dish, seen)) return {};
  const sameRecipe = await confirm({
    title: t('catalogue.recipe.question'),
    message: t('catalogue.recipe.effect', { name: seen.name }),
    confirmLabel: t('catalogue.recipe.same'),
    cancelLabel: t('catalogue.recipe.changed'),
  });
  return { sameRecipe };
}

export const menuItems = {
  icon: 'silverware-fork-knife',
  list: 'menuItems',
  needs: ['outlets'],
  requires: 'outlets',
  importKind: 'menu',
  keepForNext: ['outletId', 'section'],
  schema: menuItemSchema,
  askBeforeEdit: askIfSameRecipe,
  sort: inOrder,
  groupOf: (dish, { outlets }) => nameOf(outlets, dish.outletId),
  describe: (dish, { t, format, outlets, group }) => ({
    title: dish.name,
    subtitle: joined(
      format.money(dish.priceIdr),
      !group && nameOf(outlets, dish.outletId),
      dish.section,
    ),
    picture: { photoId: dish.photoId, icon: 'silverware-fork-knife' },
    badges: [
      !dish.available && { tone: 'danger', label: t('catalogue.badges.soldOut') },
      !dish.allergensReviewed && { tone: 'warning', label: t('catalogue.badges.unreviewed') },
    ],
  }),
  blank: ({ outlets, group }) => ({
    outletId: idOf(outlets, group),
    name: '',
    priceIdr: null,
    section: '',
    description: '',
    photoId: null,
    tags: [],
    otherIngredients: [],
    allergensReviewed: false,
    available: true,
    modifiers: [],
  }),
  fields: [
    nameField,
    {
      name: 'outletId',
      Field: SelectField,
      options: ({ outlets, record }) => choicesFrom(outlets, record?.outletId),
    },
    { name: 'priceIdr', Field: PriceField },
    { name: 'section', Field: TextField },
    descriptionField,
    { name: 'photoId', Field: PhotoField },
    { name: 'available', Field: ToggleField },
    { name: 'tags', Field: TagsField },
    { name: 'otherIngredients', Field: OtherIngredientsField },
    modifiersField,
    { name: 'allergensReviewed', Field: ToggleField },
  ],
};

export const outlets = {
  icon: 'storefront-outline',
  list: 'outlets',
  schema: outletSchema,
  sort: inOrder,
  describe: ({ name, open, close, breaks, photoId }, { t }) => ({
    title: name,
    picture: { photoId, icon: 'storefront-outline' },
    subtitle: joined(
      open === close ? t('catalogue.alwaysOpen') : `${open}–${close}`,
      ...breaks.map((pause) => t('catalogue.closedFor', pause)),
    ),
  }),
  blank: () => ({
    name: '',
    open: '07:00',
    close: '22:00',
    breaks: [],
    department: 'kitchen',
    leadMin: 30,
    photoId: null,
  }),
  fields: [
    nameField,
    { ...departmentField, label: 'preparedBy' },
    { name: 'open', Field: TimeField, half: true },
    { name: 'close', Field: TimeField, half: true },
    { note: 'hours' },
    {
      name: 'breaks',
      Field: ListField,
      blank: { from: '', to: '' },
      fields: [
        { name: 'from', label: 'breakFrom', Field: TimeField, half: true },
        { name: 'to', label: 'breakTo', Field: TimeField, half: true },
      ],
    },
    { name: 'photoId', Field: PhotoField },
    { name: 'leadMin', Field: NumberField },
  ],
};
