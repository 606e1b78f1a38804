import assert from 'node:assert/strict';
import { test } from 'node:test';

import { importer } from '../support/importFiles.js';
import { resortFor } from '../support/startResort.js';

const FOURTEEN =
  'Peanuts,Soya,Nuts,Celery,Cereals containing gluten,Crustaceans,Eggs,Fish,Lupin,Milk,Molluscs,Mustard,Sesame seeds,Sulphur dioxide (sulphites)';
const EMPAT_BELAS =
  'Kacang tanah,Kedelai,Kacang pohon,Seledri,Gluten,Krustasea,Telur / Egg,Ikan,Lupin,Susu,Moluska,Moster,Wijen,Sulfit';

/** A row's marks under the fourteen: the first few, and `rest` under the others. */
const marks = (first, rest = '') => Array.from({ length: 14 }, (_, n) => first[n] ?? rest).join();

async function kitchenOf(t) {
  const imports = await importer(await resortFor(t), 'menu');
  const dishes = async (name) =>
    (await imports.admin.get('/menu')).body.items.filter((item) => item.name === name);
  let count = 0;

  /** What one row makes of a new dish, or of one reviewed with `had`: its marks, then its review. */
  async function outcome(headings, cells, had) {
    const name = `Dish ${++count}`;
    const add = (more, values) =>
      imports.apply([`Outlet,Dish,Price,${more}`, `Kitchen,${name},90000,${values}`]);
    if (had) await add('Allergens', had);
    const [why] = (await add(headings, cells)).unreviewed;
    const [{ tags, otherIngredients, allergensReviewed }] = await dishes(name);
    assert.equal(why?.title, allergensReviewed ? undefined : `${name} · Kitchen`);
    return [...tags.toSorted(), ...otherIngredients, why?.code ?? 'reviewed'].join(' ');
  }

  async function expectEach(cases, had) {
    for (const [headings, cells, expected] of cases)
      assert.equal(await outcome(headings, cells, had), expected, `${headings} / ${cells}`);
  }
  return { ...imports, dishes, expectEach };
}

test('lists are read under the headings that kitchens give them', async (t) => {
  const { expectEach } = await kitchenOf(t);
  const withTraces = 'contains_fish may_contain_peanuts may_contain_tree_nuts reviewed';
  await expectEach([
    ...['May', 'May contain traces of', 'Cross contamination', 'Kontaminasi silang'].map(
      (heading) => [`Contains,${heading}`, 'fish,nuts', withTraces],
    ),
    ['Contains,May', 'fish,120', 'contains_fish reviewed'],
    ['Allergens,Other allergens', 'egg,soy', 'contains_eggs contains_soy reviewed'],
    ['Allergens,Other allergens', 'egg,none', 'contains_eggs reviewed'],
    ['Allergens,Free from', 'egg,gluten', 'contains_eggs gluten_free reviewed'],
    ['Allergens', '"soy, garlic"', 'contains_soy garlic reviewed'],
    ['Allergens', 'egg and dairy free', 'dairy_free not_stated'],
    ['May contain', 'sesame', 'may_contain_sesame not_stated'],
  ]);
});

test('a doubt leaves the dish unreviewed, with the warnings that were read and no new claim', async (t) => {
  const { expectEach } = await kitchenOf(t);
  await expectEach([
    ['Allergens', 'none?', 'not_understood'],
    ['Allergens,Diet', 'none,GF?', 'not_understood'],
    ['Allergens', '"soy, durian"', 'contains_soy not_understood'],
    ['Allergens,May contain', 'fish,?', 'contains_fish not_understood'],
    ['Contains,May', 'fish,?', 'contains_fish not_understood'],
    ['Contains,May', 'fish,durian', 'contains_fish not_understood'],
    ['Allergens,Free from', 'egg,egg', 'contains_eggs disagrees'],
  ]);
  await expectEach(
    [
      ['Allergens', '"egg, TBC"', 'contains_eggs contains_soy not_understood'],
      ['Allergens', '?', 'contains_soy not_understood'],
      ['Allergens', 'soy free', 'contains_soy disagrees'],
      ['Allergens', '-', 'contains_soy reviewed'],
    ],
    'soy',
  );
});

test('any other column that speaks of allergens counts', async (t) => {
  const { expectEach } = await kitchenOf(t);
  await expectEach([
    ['Allergens,Notes', 'fish,Fried in peanut oil', 'contains_fish unlisted'],
    ['Allergens,', 'fish,topped with peanuts', 'contains_fish unlisted'],
    ['Allergens,Notes', 'may contain peanuts,topped with peanuts', 'may_contain_peanuts unlisted'],
    ['Allergens,Notes', 'none,contains durian', 'not_understood'],
    ['Allergens,Station', 'none,Fish', 'unlisted'],
    ['Allergens,Remarks', 'none,shared fryer', 'not_understood'],
    ['Allergens,Shared fryer', 'none,Y', 'not_understood'],
    ['Allergens,Allergy notes', 'none,ask Wayan', 'not_understood'],
    ['Allergens,Allergens checked', 'none,No', 'not_checked'],
    ['Allergens,Reviewed', 'none,No', 'not_checked'],
    ['Allergens,Verified by', 'none,pending', 'not_understood'],
    ['Allergens,Verified by', 'none,Wayan', 'reviewed'],
    ['Allergens,Notes', 'none,new recipe TBC', 'not_understood'],
    ['Allergens,PN', 'fish,X', 'contains_fish not_understood'],
    ['Allergens,Takeaway', 'fish,Y', 'contains_fish reviewed'],
    ['Allergens,Description', 'none,Cooked in a shared fryer', 'not_understood'],
    ['Allergens,Description', 'egg,Contains egg', 'contains_eggs reviewed'],
    ['Allergens,Notes', 'fish,may contain sesame', 'contains_fish may_contain_sesame reviewed'],
    ['Allergens,Ingredients', 'egg,"rice, egg, garlic"', 'contains_eggs garlic reviewed'],
    ['Allergens,Ingredients', 'egg,"rice, egg, terasi"', 'contains_eggs unlisted'],
    ['Allergens,Description', 'none,With cashews', 'unlisted'],
    ['Allergens,Description', 'none,Eggplant in coconut milk', 'reviewed'],
    ['Allergens,Notes,Spicy', 'fish,Best seller,Y', 'contains_fish reviewed'],
  ]);
});

test('a dish that the file’s own check leaves blank is not reviewed', async (t) => {
  const { apply } = await kitchenOf(t);
  const { unreviewed } = await apply([
    'Outlet,Dish,Price,Allergens,Checked',
    'Kitchen,Rice,20000,none,✓',
    'Kitchen,Soup,50000,none,',
  ]);
  assert.deepEqual(
    unreviewed.map(({ row, column }) => [row, column]),
    [[3, 'Checked']],
  );
});

test('a dish named after an allergen is reviewed only when marked with it', async (t) => {
  const { apply } = await kitchenOf(t);
  const { unreviewed } = await apply([
    'Outlet,Dish,Price,Allergens',
    'Kitchen,Rujak with peanut sauce,50000,none',
    'Kitchen,Udang goreng,90000,prawns',
    'Kitchen,Coconut milk pudding,40000,none',
  ]);
  assert.deepEqual(
    unreviewed.map(({ row, column, code }) => [row, column, code]),
    [[2, 'Dish', 'unlisted']],
  );
});

test('a matrix of all fourteen reviews a dish, with any usual mark', async (t) => {
  const { expectEach } = await kitchenOf(t);
  const each = (list, toMarks, expected) =>
    list.split(' ').map((mark) => [FOURTEEN, toMarks(mark), expected]);
  await expectEach([
    ...each('X x ✓ ✔ ✔️ √ ● Y Yes Ya 1 TRUE', (mark) => marks([mark]), 'contains_peanuts reviewed'),
    ...each('- N No Tidak 0 FALSE', (mark) => marks([], mark), 'reviewed'),
    ...each('M may trace', (mark) => marks([mark]), 'may_contain_peanuts reviewed'),
    ...each('? X? TBC n/a T', (mark) => marks([mark, 'X']), 'contains_soy not_understood'),
    [EMPAT_BELAS, marks(['Ya'], 'Tidak'), 'contains_peanuts reviewed'],
    [FOURTEEN, marks(['', '', 'X', '', 'wheat']), 'contains_gluten contains_tree_nuts reviewed'],
    [FOURTEEN, marks([]), 'not_stated'],
    [FOURTEEN, marks(['✓'], 'X'), 'contains_peanuts not_understood'],
    [`${FOURTEEN},None`, `${marks([])},X`, 'reviewed'],
    [
      `${FOURTEEN},Garlic,Vegan,Spicy`,
      `${marks(['X'])},X,X,X`,
      'contains_peanuts vegan garlic reviewed',
    ],
    [`${FOURTEEN},Durian`, `${marks(['X'])},X`, 'contains_peanuts not_understood'],
    [`${FOURTEEN},Vegan`, `${marks(['✓'])},X`, 'contains_peanuts not_understood'],
    [`${FOURTEEN},Vegan`, `${marks([])},Y`, 'vegan not_stated'],
    [`${FOURTEEN},Allergens`, `${marks(['X'])},egg`, 'contains_eggs contains_peanuts disagrees'],
  ]);
  await expectEach([[FOURTEEN, marks(['X']), 'contains_peanuts reviewed']], 'soy');
});

test('a matrix of some allergens adds them, and vouches for no others', async (t) => {
  const { expectEach } = await kitchenOf(t);
  await expectEach([
    ['Peanuts,Soy', 'X,', 'contains_peanuts not_covered'],
    [FOURTEEN.replace('Crustaceans', 'Prawns'), marks(['X']), 'contains_peanuts not_covered'],
    ['Allergens,Nut free', 'peanuts,No', 'contains_peanuts reviewed'],
    ['Allergens,Nut free', 'none,No', 'unlisted'],
  ]);
  await expectEach(
    [
      ['Peanuts,Soy', 'X,X', 'contains_peanuts contains_soy reviewed'],
      ['Peanuts,Milk', 'X,', 'contains_peanuts contains_soy reviewed'],
      ['Peanuts,Soy', 'X,', 'contains_peanuts contains_soy disagrees'],
    ],
    'soy',
  );
});

test('a sheet without outlets or prices finds its dishes, and names those it can’t', async (t) => {
  const { apply, problems, dishes } = await kitchenOf(t);
  await apply(['Allergen chart', `Dish,${FOURTEEN}`, `mango LASSI,${marks(['', '', 'X'])}`]);
  assert.deepEqual((await dishes('Mango lassi'))[0].tags, ['vegetarian', 'contains_tree_nuts']);

  await apply(['Outlet,Name,Price', 'Kitchen,Mango lassi,60000']);
  assert.deepEqual(await problems(['Dish,Milk', 'Mango lassi,X', 'Mango lasi,X']), [
    [2, 'Dish', 'ambiguous_dish'],
    [3, 'Dish', 'unknown_dish'],
  ]);
  const { changed } = await apply(['Outlet,Dish,Milk', 'Kitchen,Mango lassi,X']);
  assert.deepEqual(
    changed.map(({ title }) => title),
    ['Mango lassi · Kitchen'],
  );
});

test('a line above the headings that speaks for every dish is not passed over', async (t) => {
  const { apply, problems } = await kitchenOf(t);
  const under = (title) => [title, 'Dish,Peanuts,Milk', 'Mango lassi,,X'];
  for (const title of [
    'All dishes may contain traces of nuts',
    'Everything is fried in peanut oil',
    'DRAFT: allergens not yet checked',
    'Suitable for guests allergic to',
    'Free-from chart',
    'X = does not contain',
  ])
    assert.deepEqual(await problems(under(title)), [[1, undefined, 'about_every_dish']], title);
  for (const title of [
    'Seafood Grill',
    'All day seafood',
    'Allergen chart: X = contains; M = may contain',
  ])
    await apply(under(title));
});

test('a new description undoes a review, unless the row gives the allergens too', async (t) => {
  const { expectEach } = await kitchenOf(t);
  await expectEach(
    [
      ['Description', 'A new recipe', 'contains_soy reworded'],
      ['Description,Allergens', 'A new recipe,soy', 'contains_soy reviewed'],
    ],
    'soy',
  );
});

test('a name in two sections is two dishes, and the only one of a name may move', async (t) => {
  const { apply, problems, dishes } = await kitchenOf(t);
  const HEADINGS = 'Outlet,Section,Name,Price';
  const file = [
    HEADINGS,
    'Bar,Hot,Latte,40000',
    'Bar,Iced,Latte,40000',
    'Bar,Glass,Merlot,150K',
    'Bar,Bottle,Merlot,700K',
    'Bar,Hot,Tea,20K',
  ];
  const placesOf = async (name) =>
    (await dishes(name)).map((dish) => `${dish.section} ${dish.priceIdr}`);

  assert.equal((await apply(file)).added[1].title, 'Latte · Iced · Bar');
  assert.deepEqual((await apply(file)).counts, { added: 0, changed: 0, unchanged: 5 });
  await apply([HEADINGS, 'Bar,Bottle,Merlot,750K', 'Bar,Teas,Tea,20K']);

  assert.deepEqual(await placesOf('Latte'), ['Hot 40000', 'Iced 40000']);
  assert.deepEqual(await placesOf('Merlot'), ['Glass 150000', 'Bottle 750000']);
  assert.deepEqual(await placesOf('Tea'), ['Teas 20000']);
  assert.deepEqual(await problems(['Outlet,Name,Price', 'Bar,Latte,45000']), [
    [2, 'Name', 'ambiguous_dish'],
  ]);
});
