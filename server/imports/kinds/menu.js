import { randomUUID } from 'node:crypto';

import { findContradiction, foodOf } from '@concierge/rules/dietary/needs';

import { saveMenuItems } from '../../controllers/catalogue/menuItems.js';
import { saveOutlets } from '../../controllers/catalogue/outlets.js';
import { mapInBatches } from '../../models/batches.js';
import { allRows } from '../../models/rows.js';
import { judgeColumns } from '../allergens/columns.js';
import { checkTitles } from '../allergens/remarks.js';
import { allergenReader } from '../allergens/review.js';
import { nameKey } from '../cells/text.js';
import { asEdit, differences, groupRecords } from '../records.js';
import { dishFinder, placeKey } from './knownDishes.js';
import { ALLERGEN_FIELDS, menuFields } from './menuFields.js';

const NEW_OUTLET_HOURS = { open: '07:00', close: '22:00' };
const NEW_DISH = { tags: [], otherIngredients: [], allergensReviewed: false, modifiers: [] };
const MUST_AGREE = ['priceIdr', 'description', ...ALLERGEN_FIELDS, 'remarks', 'available'];

// Where a name is held twice, the one on the menu is meant, not the archived one.
const byKey = (rows, keyOf) =>
  new Map(rows.sort((a, b) => b.archived - a.archived).map((row) => [keyOf(row), row]));

function stepFor(record, { dish, outletId, title }, readAllergens) {
  const { row, name, section, priceIdr, description, available } = record;
  const { tags, otherIngredients, whyUnreviewed } = readAllergens(record, dish ?? NEW_DISH);
  // A sheet without prices is about allergens: it neither moves a dish nor puts one back on sale.
  const isMenu = priceIdr !== undefined;
  const changes = differences(dish ?? NEW_DISH, {
    section: isMenu ? section : undefined,
    priceIdr,
    description,
    tags,
    otherIngredients,
    allergensReviewed: !whyUnreviewed,
    available,
    archived: dish && isMenu ? false : undefined,
  });
  const isLost = (tag) => !tags.includes(tag) && !tags.includes(`contains_${foodOf(tag)}`);
  const identity = dish ? { id: dish.id, sameRecipe: !whyUnreviewed } : { outletId, name };
  return {
    row,
    title,
    isNew: !dish,
    changes,
    contradiction: findContradiction(tags),
    removedTags: dish?.tags.filter(isLost),
    whyUnreviewed,
    edit: { ...identity, ...asEdit(changes) },
  };
}

async function outletsFor(db, records, findings) {
  const outlets = byKey(await allRows(db, 'outlets'), ({ name }) => nameKey(name));
  const outletSteps = [];
  for (const { row, outlet: name } of records.filter(({ outlet }) => outlet)) {
    const stored = outlets.get(nameKey(name));
    if (stored && !stored.archived) continue;

    const edit = stored
      ? { id: stored.id, archived: false }
      : { id: randomUUID(), name, ...NEW_OUTLET_HOURS };
    if (stored) findings.note('outlet_restored', { name });
    outlets.set(nameKey(name), { ...stored, ...edit });
    outletSteps.push({ row, edit });
  }
  const created = outletSteps.flatMap(({ edit }) => edit.name ?? []);
  findings.noteList('new_outlet', created, NEW_OUTLET_HOURS);
  return { outlets, outletSteps };
}

/** Unknown dishes beside an unread column are likely new ones, whose outlet or price is in it. */
function askForColumnsOfNewDishes(findings) {
  const hasUnknownDish = findings.problems.some(({ code }) => code === 'unknown_dish');
  if (!hasUnknownDish || !findings.columns.some(({ field, sample }) => !field && sample)) return;
  for (const field of ['outlet', 'priceIdr'])
    if (!findings.columnOf(field)) findings.problem('missing_column', { field });
}

export const menu = {
  fields: menuFields,
  judgeColumns,
  checkTitles,

  template: [
    ['Outlet', 'Section', 'Name', 'Price', 'Description', 'Allergens', 'May contain', 'Diet'],
    [
      'Kitchen',
      'Mains',
      'Mie goreng',
      90_000,
      'Fried noodles',
      'gluten, eggs, soy',
      'peanuts',
      'halal',
    ],
    ['Juice Bar', 'Juices', 'Watermelon juice', 45_000, '', 'none', '', 'vegan'],
  ],

  async plan({ db }, records, findings) {
    const { outlets, outletSteps } = await outletsFor(db, records, findings);
    const rows = groupRecords(records, placeKey, MUST_AGREE, findings).map(([first]) => first);
    const find = dishFinder(await allRows(db, 'menuItems'), outlets, rows, findings);
    const readAllergens = allergenReader(findings.columns, rows);
    const planned = await mapInBatches(rows, (record) => {
      const found = find(record);
      return found && stepFor(record, found, readAllergens);
    });
    const steps = planned.filter(Boolean);
    askForColumnsOfNewDishes(findings);

    const field = ALLERGEN_FIELDS.find((each) => findings.columnOf(each));
    for (const { row, contradiction } of steps)
      if (contradiction) findings.problem('contradiction', { row, field, ...contradiction });
    findings.noteCount('unreviewed', steps.filter((step) => step.whyUnreviewed).length);
    const newOutletIds = outletSteps.map(({ edit }) => edit.id);
    const check = (ctx, edits) => saveMenuItems.check(ctx, edits, { newOutletIds });
    return [
      {
        steps: outletSteps,
        save: saveOutlets,
        check: saveOutlets.check,
        columnsOf: { name: 'outlet' },
      },
      { steps: steps.filter((step) => !step.contradiction), save: saveMenuItems, check },
    ];
  },
};
