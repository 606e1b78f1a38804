import assert from 'node:assert/strict';
import { test } from 'node:test';

import { saveMenuItems } from '../../controllers/catalogue/menuItems.js';
import { createResort } from '../../controllers/operations/createResort.js';
import { findResort } from '../../models/resort.js';
import { findRow } from '../../models/rows.js';
import { ids, sampleResort } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const SATAY = `/staff/menu-items/${ids.satay}`;
const storedSatay = (resort) => findRow(resort.db, 'menuItems', ids.satay);
const withOption = (dish, option) => [
  { ...dish.modifiers[0], options: [...dish.modifiers[0].options, option] },
];

test('marking a dish sold out changes nothing else, and everyone hears of it', async (t) => {
  const resort = await resortFor(t);
  const before = await storedSatay(resort);
  const anna = await (await resort.as('anna')).socket();
  const kitchen = await resort.as('kitchen');

  const { body } = await kitchen.patch(SATAY, { available: false }).expect(200);

  assert.deepEqual(body, { ...before, available: false });
  assert.deepEqual((await anna.next('menu.update')).data, { menuVersion: 2 });
  await kitchen.patch(SATAY, { available: false }).expect(200);
  assert.equal((await findResort(resort.db)).menuVersion, 2);
});

test('the outlet’s department marks options, and only an admin changes the rest', async (t) => {
  const resort = await resortFor(t);
  const kitchen = await resort.as('kitchen');

  const { body } = await kitchen
    .patch(SATAY, { options: [{ id: ids.sambal, available: false }] })
    .expect(200);
  assert.deepEqual(
    body.modifiers[0].options.map((option) => option.available),
    [true, false],
  );
  assert.equal(body.allergensReviewed, true);

  body.modifiers[0].options[1].tags = ['contains_fish'];
  const marked = await kitchen.patch(SATAY, { modifiers: body.modifiers }).expect(200);
  assert.deepEqual(marked.body, body);

  await kitchen.patch(SATAY, { priceIdr: 1 }).expect(403);
  await kitchen.patch(SATAY, { modifiers: [] }).expect(403);
  await (await resort.as('spa')).patch(SATAY, { available: false }).expect(403);
  await (await resort.as('admin')).patch(SATAY, { priceIdr: 99_000 }).expect(200);
  assert.deepEqual(await storedSatay(resort), { ...body, priceIdr: 99_000 });
});

test('adding or renaming an option makes the dish unreviewed, and repricing one does not', async (t) => {
  const resort = await resortFor(t);
  const admin = await resort.as('admin');
  const save = async (modifiers) =>
    (await admin.patch(SATAY, { modifiers, allergensReviewed: true }).expect(200)).body;

  const added = await save(withOption(await storedSatay(resort), { name: 'Kecap' }));
  assert.equal(added.allergensReviewed, false);

  added.modifiers[0].options[2].priceIdr = 5000;
  assert.equal((await save(added.modifiers)).allergensReviewed, true);

  added.modifiers[0].options[2].name = 'Oyster sauce';
  assert.equal((await save(added.modifiers)).allergensReviewed, false);
});

test('a stale form keeps the allergens and sold-out marks set meanwhile', async (t) => {
  const resort = await resortFor(t);
  const seen = await storedSatay(resort);
  await (
    await resort.as('kitchen')
  )
    .patch(SATAY, {
      available: false,
      tags: [...seen.tags, 'contains_sesame'],
      options: [{ id: ids.sambal, available: false, tags: ['contains_fish'] }],
    })
    .expect(200);

  const form = {
    ...structuredClone(seen),
    priceIdr: 99_000,
    tags: ['contains_meat', 'contains_soy'],
  };
  form.modifiers[0].options[1].priceIdr = 5000;
  const { body } = await (await resort.as('admin')).patch(SATAY, { ...form, seen }).expect(200);

  assert.equal(body.priceIdr, 99_000);
  assert.equal(body.available, false);
  assert.deepEqual(body.tags, ['contains_meat', 'contains_sesame', 'contains_soy']);
  const { priceIdr, available, tags } = body.modifiers[0].options[1];
  assert.deepEqual([priceIdr, available, tags], [5000, false, ['contains_fish']]);
});

test('a review does not cover an option that the reviewer never saw', async (t) => {
  const resort = await resortFor(t);
  const seen = { ...(await storedSatay(resort)), allergensReviewed: false };
  await (
    await resort.as('admin')
  )
    .patch(SATAY, { modifiers: withOption(seen, { name: 'Kecap' }) })
    .expect(200);

  const kitchen = await resort.as('kitchen');
  const { body } = await kitchen.patch(SATAY, { allergensReviewed: true, seen }).expect(409);

  assert.equal(body.error, 'record_changed');
  assert.equal((await storedSatay(resort)).allergensReviewed, false);
});

test('a review is refused if the dish has come to look safer than its reviewer saw it', async (t) => {
  const resort = await resortFor(t);
  const [admin, kitchen] = [await resort.as('admin'), await resort.as('kitchen')];
  const start = {
    name: 'Satay',
    description: null,
    tags: ['contains_peanuts'],
    otherIngredients: ['garlic'],
    options: [{ id: ids.sambal, tags: ['contains_fish'] }],
  };
  async function reviewDespite(change, allergensReviewed) {
    const { body } = await admin.patch(SATAY, { ...start, allergensReviewed }).expect(200);
    await admin.patch(SATAY, change).expect(200);
    const seen = { ...body, allergensReviewed: undefined };
    return kitchen.patch(SATAY, { tags: start.tags, allergensReviewed: true, seen });
  }

  for (const change of [
    { tags: [] },
    { tags: ['may_contain_peanuts'] },
    { tags: ['contains_peanuts', 'gluten_free'] },
    { otherIngredients: [] },
    { options: [{ id: ids.sambal, tags: [] }] },
    { name: 'Prawn satay' },
    { description: 'Now with sesame' },
  ]) {
    for (const wasReviewed of [false, true]) {
      const { body } = await reviewDespite(change, wasReviewed);
      assert.equal(body.error, 'record_changed', JSON.stringify(change));
    }
  }

  const tags = ['contains_peanuts', 'contains_soy'];
  const { body } = await reviewDespite({ tags }, false);
  assert.deepEqual([body.tags, body.allergensReviewed], [tags, true]);
});

test('a new name or description undoes the review, unless the recipe is the same', async (t) => {
  const admin = await (await resortFor(t)).as('admin');
  async function staysReviewed(edit) {
    await admin.patch(SATAY, { allergensReviewed: true }).expect(200);
    return (await admin.patch(SATAY, edit).expect(200)).body.allergensReviewed;
  }

  assert.equal(await staysReviewed({ name: 'Fruit plate', sameRecipe: true }), true);
  assert.equal(await staysReviewed({ name: 'Fruit Plate.', section: 'Desserts' }), true);
  assert.equal(await staysReviewed({ name: 'Rujak with peanut sauce' }), false);
  assert.equal(await staysReviewed({ description: 'With shrimp paste' }), false);
  assert.equal(await staysReviewed({ name: 'Rujak', allergensReviewed: true }), false);

  const renamed = await admin.patch(SATAY, { name: 'Lotis', sameRecipe: true }).expect(200);
  assert.equal(renamed.body.allergensReviewed, false);
  const checked = await admin.patch(SATAY, { name: 'Asinan', allergensReviewed: true }).expect(200);
  assert.equal(checked.body.allergensReviewed, true);
});

test('the kitchen names a dish’s other ingredients, and the menu carries them', async (t) => {
  const kitchen = await (await resortFor(t)).as('kitchen');
  await kitchen.patch(SATAY, { otherIngredients: ['garlic'] }).expect(200);
  await kitchen
    .patch(SATAY, { otherIngredients: ['onion'], seen: { otherIngredients: [] } })
    .expect(200);

  const { items } = (await kitchen.get('/menu')).body;
  assert.deepEqual(items.find(({ id }) => id === ids.satay).otherIngredients, ['garlic', 'onion']);
});

test('a name is used once in each section of an outlet', async (t) => {
  const admin = await (await resortFor(t)).as('admin');
  const add = (section, name) =>
    admin.post('/staff/menu-items', { outletId: ids.juiceBar, section, name, priceIdr: 40_000 });

  await add('Hot', 'Latte').expect(201);
  const { body: iced } = await add('Iced', 'Latte').expect(201);
  assert.equal((await add('HOT', 'latte').expect(400)).body.reason, 'taken');
  await admin.patch(`/staff/menu-items/${iced.id}`, { section: 'Hot' }).expect(400);
});

test('contradictory tags are refused on a dish, on an option and in a resort file', async (t) => {
  const resort = await resortFor(t);
  const kitchen = await resort.as('kitchen');
  const tags = ['vegan', 'contains_milk'];

  assert.equal((await kitchen.patch(SATAY, { tags }).expect(400)).body.field, 'tags');
  await kitchen.patch(SATAY, { options: [{ id: ids.sambal, tags }] }).expect(400);

  const file = sampleResort();
  file.menuItems[0].tags = tags;
  await assert.rejects(createResort(resort.ctx, file), /menuItems\.0\.tags/);
});

test('thousands of dishes are saved together, or not at all', async (t) => {
  const resort = await resortFor(t);
  const dishes = Array.from({ length: 3000 }, (_, n) => ({
    outletId: ids.juiceBar,
    name: `Juice ${n}`,
    priceIdr: n,
  }));

  await assert.rejects(
    saveMenuItems(resort.ctx, [...dishes, { ...dishes[0], outletId: ids.nowhere }]),
    { details: { field: 'outletId', index: 3000 } },
  );
  const saved = await saveMenuItems(resort.ctx, [...dishes, { id: ids.satay, priceIdr: 1 }]);

  assert.deepEqual(
    saved.map((dish) => dish.priceIdr),
    [...dishes.keys(), 1],
  );
  assert.deepEqual(saved.at(-1).tags, ['contains_meat', 'halal']);
  assert.equal((await findResort(resort.db)).menuVersion, 2);
});
