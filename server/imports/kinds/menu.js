import { randomUUID } from 'node:crypto';

import { CLAIMS, findContradiction, foodOf } from '@concierge/rules/dietary';

import { saveMenuItems } from '../../controllers/catalogue/menuItems.js';
import { saveOutlets } from '../../controllers/catalogue/outlets.js';
import { mapInBatches } from '../../models/batches.js';
import { allRows } from '../../models/catalogue.js';
import { isAllergenTag, readDishTags } from '../cells/foods.js';
import { readPrice } from '../cells/prices.js';
import { nameKey, readParagraphs, readText, readYesOrNo, words } from '../cells/text.js';
import { asEdit, differences, groupRecords } from '../records.js';

const NEW_OUTLET_HOURS = { open: '07:00', close: '22:00' };
const TAG_FIELDS = ['allergens', 'mayContain', 'tags'];

const fields = {
  outlet: {
    headings: words(
      'outlet, outlet name, venue, revenue center, revenue centre, restaurant, nama outlet, gerai, restoran',
    ),
    read: readText,
    isRequired: true,
  },
  section: {
    headings: words(
      'section, menu section, category, menu category, course, group, kategori, kategori menu, bagian, kelompok, jenis',
    ),
    read: readText,
  },
  name: {
    headings: words(
      'item name, dish name, menu item name, product name, menu name, nama menu, nama hidangan, nama makanan, nama produk, nama item, name, nama, dish, menu item, item, product, hidangan, produk, menu',
    ),
    read: readText,
    isRequired: true,
  },
  priceIdr: {
    headings: words(
      'price, price idr, selling price, menu price, unit price, harga, harga jual, harga satuan',
    ),
    read: readPrice,
    isRequired: true,
  },
  description: { headings: words('description, deskripsi, keterangan'), read: readParagraphs },
  allergens: {
    headings: words(
      'allergens, allergen, allergen info, allergen information, allergies, allergy, contains, alergen, alergi, mengandung',
    ),
    read: (cell) => readDishTags(cell),
    isList: true,
  },
  mayContain: {
    headings: words('may contain, traces, mungkin mengandung'),
    read: (cell) => readDishTags(cell, { areTraces: true }),
    isList: true,
  },
  tags: {
    headings: words('diet, diets, dietary, dietary tags, tags, suitable for, label diet'),
    read: (cell) => readDishTags(cell),
    isList: true,
  },
  available: { headings: words('available, availability, tersedia'), read: readYesOrNo },
};

// Where a name is held twice, the one on the menu is meant, not the archived one.
const byKey = (rows, keyOf) =>
  new Map(rows.sort((a, b) => b.archived - a.archived).map((row) => [keyOf(row), row]));

/** A filled allergen cell replaces the dish's allergens. Everything else only adds. */
function tagsAfter(dish, { allergens, mayContain, tags }) {
  const stated = [allergens, mayContain, tags].flatMap((cell) => cell?.tags ?? []);
  const kept = (dish?.tags ?? []).filter((tag) => {
    if (CLAIMS.includes(tag))
      return !findContradiction([tag, ...stated.filter((each) => !CLAIMS.includes(each))]);
    return stated.includes(tag) || !(allergens?.statesAllergens && isAllergenTag(tag));
  });
  return [...new Set([...kept, ...stated])];
}

function stepFor(record, outlet, dish) {
  const { row, name, section, priceIdr, description, available, allergens } = record;
  const tags = tagsAfter(dish, record);
  // The file says nothing of a dish's options, so it can't vouch for them.
  const isReviewed = allergens?.statesAllergens && !dish?.modifiers.length;
  const changes = differences(dish ?? { tags: [] }, {
    section,
    priceIdr,
    description,
    tags,
    allergensReviewed: isReviewed || undefined,
    available,
    archived: dish && false,
  });
  const isLost = (tag) => !tags.includes(tag) && !tags.includes(`contains_${foodOf(tag)}`);
  return {
    row,
    title: `${dish?.name ?? name} · ${outlet.name}`,
    isNew: !dish,
    changes,
    contradiction: findContradiction(tags),
    removedTags: dish?.tags.filter(isLost),
    isReviewed: isReviewed || dish?.allergensReviewed,
    edit: { ...(dish ? { id: dish.id } : { outletId: outlet.id, name }), ...asEdit(changes) },
  };
}

async function outletsFor(db, records, findings) {
  const outlets = byKey(await allRows(db, 'outlets'), ({ name }) => nameKey(name));
  const outletSteps = [];
  for (const { row, outlet: name } of records) {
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

export const menu = {
  fields,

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
    const outletOf = (record) => outlets.get(nameKey(record.outlet));
    const dishKey = (outletId, name) => `${outletId} ${nameKey(name)}`;
    const keyOf = (record) => dishKey(outletOf(record).id, record.name);
    const dishes = byKey(await allRows(db, 'menuItems'), (dish) =>
      dishKey(dish.outletId, dish.name),
    );

    const mustAgree = ['priceIdr', ...TAG_FIELDS, 'available'];
    const groups = groupRecords(records, keyOf, mustAgree, findings);
    const steps = await mapInBatches(groups, ([record]) =>
      stepFor(record, outletOf(record), dishes.get(keyOf(record))),
    );

    const field = TAG_FIELDS.find((each) => findings.columnOf(each));
    for (const { row, contradiction } of steps)
      if (contradiction) findings.problem('contradiction', { row, field, ...contradiction });
    findings.noteCount('unreviewed', steps.filter((step) => !step.isReviewed).length);
    return [
      { steps: outletSteps, save: saveOutlets, columnsOf: { name: 'outlet' } },
      { steps: steps.filter((step) => !step.contradiction), save: saveMenuItems },
    ];
  },
};
