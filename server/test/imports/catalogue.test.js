import assert from 'node:assert/strict';
import { test } from 'node:test';

import { importer } from '../support/importFiles.js';
import { ids } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const HEADINGS = 'Outlet;Name;Price;Allergens';

async function menuImporter(t) {
  const imports = await importer(await resortFor(t), 'menu');
  const menu = async () => (await imports.admin.get('/menu')).body;
  const dish = async (name) => (await menu()).items.find((item) => item.name === name);
  const allergensOf = async (name) => {
    const { tags, allergensReviewed } = await dish(name);
    return [[...tags].sort(), allergensReviewed];
  };
  return { ...imports, menu, dish, allergensOf };
}

test('a new dish is reviewed only if its cell states its allergens', async (t) => {
  const { apply, allergensOf } = await menuImporter(t);
  await apply([
    HEADINGS,
    'Kitchen;Soto;60K;telur, kedelai',
    'Kitchen;Rice;20K;none',
    'Kitchen;Fish;90K;',
    'Kitchen;Stew;90K;-',
    'Kitchen;Greens;50K;vegan',
  ]);

  assert.deepEqual(await allergensOf('Soto'), [['contains_eggs', 'contains_soy'], true]);
  assert.deepEqual(await allergensOf('Rice'), [[], true]);
  assert.deepEqual(await allergensOf('Fish'), [[], false]);
  assert.deepEqual(await allergensOf('Stew'), [[], false]);
  assert.deepEqual(await allergensOf('Greens'), [['vegan'], false]);
});

test('allergens spread over several columns are all read', async (t) => {
  const { apply, allergensOf } = await menuImporter(t);
  await apply([
    'Outlet;Name;Price;Allergen 1;Allergen 2;May contain',
    'Kitchen;Soto;60K;egg;soy;celery',
  ]);
  assert.deepEqual(await allergensOf('Soto'), [
    ['contains_eggs', 'contains_soy', 'may_contain_celery'],
    true,
  ]);
});

test('a column of allergens that is not read is pointed out', async (t) => {
  const { preview } = await menuImporter(t);
  const file = [`${HEADINGS};Other allergens;Cost`, 'Kitchen;Soto;60K;egg;soy;9K'];
  const { notes } = await preview(file, { columns: 'outlet,name,priceIdr,allergens,,' });
  assert.deepEqual(
    notes.map(({ code, heading }) => [code, heading]),
    [['unread_allergens', 'Other allergens']],
  );
});

test('importing again updates in place, and keeps what the file leaves out', async (t) => {
  const { apply, dish } = await menuImporter(t);
  const before = await dish('Nasi goreng');
  const file = [HEADINGS, 'KITCHEN ;nasi  GORENG;90.000;'];

  assert.deepEqual((await apply(file)).counts, { added: 0, changed: 1, unchanged: 0 });
  assert.deepEqual(await dish('Nasi goreng'), { ...before, priceIdr: 90_000 });
  assert.deepEqual((await apply(file)).counts, { added: 0, changed: 0, unchanged: 1 });
});

test('the preview lists every allergen and claim that would be removed', async (t) => {
  const { preview, apply, allergensOf } = await menuImporter(t);
  const file = [HEADINGS, 'Juice Bar;Mango lassi;55K;cashews', 'Juice Bar;Young coconut;40K;milk'];

  assert.deepEqual((await preview(file)).removals, [
    { row: 2, title: 'Mango lassi · Juice Bar', tags: ['contains_milk'] },
    { row: 3, title: 'Young coconut · Juice Bar', tags: ['vegan'] },
  ]);
  assert.deepEqual(await allergensOf('Mango lassi'), [['contains_milk', 'vegetarian'], true]);

  await apply(file);
  assert.deepEqual(await allergensOf('Mango lassi'), [['contains_tree_nuts', 'vegetarian'], true]);
  assert.deepEqual(await allergensOf('Young coconut'), [['contains_milk', 'gluten_free'], true]);
});

test('a file can’t review a dish whose options it knows nothing of', async (t) => {
  const { admin, apply, allergensOf } = await menuImporter(t);
  await admin
    .patch(`/staff/menu-items/${ids.nasiGoreng}`, { allergensReviewed: false })
    .expect(200);
  await apply([HEADINGS, 'Kitchen;Nasi goreng;85K;soy']);
  assert.deepEqual(await allergensOf('Nasi goreng'), [['contains_soy'], false]);
});

test('a new outlet opens 07:00 to 22:00, and the import says so', async (t) => {
  const { apply, menu } = await menuImporter(t);
  const { notes } = await apply([
    HEADINGS,
    'Pool Bar;Tea;20K;none',
    'pool bar;Young coconut;45K;none',
  ]);

  const [outlet, ...others] = (await menu()).outlets.filter(({ name }) => /pool/i.test(name));
  assert.deepEqual([outlet.open, outlet.close, others], ['07:00', '22:00', []]);
  assert.deepEqual(
    notes.map(({ message }) => message),
    ['New outlets, open 07:00 to 22:00: Pool Bar. You can change their hours in the catalogue.'],
  );
});

test('what a form would refuse, an import refuses by its row', async (t) => {
  const { problems, menu } = await menuImporter(t);
  const before = await menu();
  const good = 'Pool Bar;Tea;20K;none';

  assert.deepEqual(await problems([HEADINGS, good, 'Kitchen;Tart;50K;vegan, milk']), [
    [3, 'Allergens', 'contradiction'],
  ]);
  assert.deepEqual(await problems([HEADINGS, good, `Kitchen;${'x'.repeat(121)};50K;`]), [
    [3, 'Name', 'too_long'],
  ]);
  assert.deepEqual(await problems([HEADINGS, good, 'Kitchen;Tart;2.000.000.000;']), [
    [3, 'Price', 'high_price'],
  ]);
  assert.deepEqual(await menu(), before);
});

test('a tag code that could not be printed or typed is named', async (t) => {
  const { problems } = await importer(await resortFor(t), 'spots');
  assert.deepEqual(await problems(['Label;Area;Code', 'Bed 1;Pool;A/1', 'Bed 2;Pool;A 2']), [
    [2, 'Code', 'bad_tag_code'],
    [3, 'Code', 'bad_tag_code'],
  ]);
});

test('spots keep their printed codes, and new ones get random codes', async (t) => {
  const resort = await resortFor(t);
  const { apply, problems } = await importer(resort, 'spots');
  const file = [
    'Nama,Lokasi,Kode',
    'sun bed 14,Beach Club,',
    'Cabana 3,Pool,tag3hm92',
    'Sun bed 3,Pool,',
  ];

  assert.deepEqual((await apply(file)).counts, { added: 1, changed: 1, unchanged: 1 });
  assert.deepEqual((await apply(file)).counts, { added: 0, changed: 0, unchanged: 3 });

  const spots = await resort.db.selectFrom('spots').select(['label', 'tagCode']).execute();
  const codes = Object.fromEntries(spots.map(({ label, tagCode }) => [label, tagCode]));
  assert.deepEqual([codes['Sun bed 14'], codes['Cabana 3']], ['TAG14XQ7', 'TAG3HM92']);
  assert.match(codes['Sun bed 3'], /^(?!TAG3HM92)[A-Z0-9]{8}$/);
  assert.deepEqual(await problems(['Label,Area,Code', 'A,Pool,SAME', 'B,Pool,same']), [
    [3, 'Label', 'differs'],
  ]);
});
