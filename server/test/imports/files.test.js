import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';

import { windows1252fromString } from '@exodus/bytes/single-byte.js';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/node';

import { concierge } from '../support/commands.js';
import { importer } from '../support/importFiles.js';
import { ids } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const HEADINGS = ['Outlet', 'Name', 'Price', 'Allergens'];
const DISHES = [
  ['Kitchen', 'Chef’s crème brûlée', 85_000, 'milk, eggs'],
  ['Juice Bar', 'Papaya juice', 40_000, 'none'],
];

const text = (rows, separator = ',', lineEnd = '\n') =>
  rows
    .map((cells) =>
      cells
        .map((cell) => (`${cell}`.includes(separator.trim() || separator) ? `"${cell}"` : cell))
        .join(separator),
    )
    .join(lineEnd);
const table = [HEADINGS, ...DISHES];
const workbook = (...sheets) =>
  writeXlsxFile(sheets.map(([sheet, data]) => ({ sheet, data }))).toBuffer();
const utf16 = (content) => Buffer.from(`\ufeff${content}`, 'utf16le');
const menuImporter = async (t) => importer(await resortFor(t), 'menu');

test('a file gives the same dishes however it was saved', async (t) => {
  const { preview } = await menuImporter(t);
  const read = async (file) => {
    const { added, problems } = await preview(Buffer.from(file));
    return { problems, added: added.map(({ title, changes }) => ({ title, changes })) };
  };
  const clean = await read(text(table));
  assert.deepEqual(
    clean.added.map(({ title }) => title),
    ['Chef’s crème brûlée · Kitchen', 'Papaya juice · Juice Bar'],
  );

  const savings = {
    semicolons: text(table, ';', '\r\n'),
    'tabs and old Mac line ends': text(table, '\t', '\r'),
    'a space after each comma': text(table, ', '),
    'a byte-order mark': `\ufeff${text(table)}`,
    'UTF-16': utf16(text(table, '\t')),
    'big-endian UTF-16': utf16(text(table)).swap16(),
    'Windows-1252': windows1252fromString(text(table)),
    'accents stored apart': text(table).normalize('NFD'),
    'a title with commas': `Menu, spring, 2027, final, v2\n\n${text(table, ';')}`,
    'Excel’s sep line': `sep=;\n${text(table, ';')}`,
    'empty rows and repeated headings': text([
      HEADINGS,
      DISHES[0],
      [],
      ['', ' ', ''],
      HEADINGS,
      DISHES[1],
    ]),
    'a terminal’s colours': text([
      HEADINGS,
      ...DISHES.map((cells) => cells.map((cell) => `\x1b[31m${cell}\x1b[0m`)),
    ]),
    'rows of totals': text([
      HEADINGS,
      DISHES[0],
      ['Subtotal Kitchen', '', 'Rp 85.000'],
      DISHES[1],
      ['', 'JUMLAH:', 125_000],
    ]),
    'a remark in a column of its own': text([
      [...HEADINGS, 'Notes'],
      ...DISHES,
      ['', '', '', '', 'Checked'],
    ]),
    'Indonesian headings': text([[' GERAI', 'Nama Menu ', 'Harga (Rp)', 'alergen'], ...DISHES]),
    'more columns, in reverse': text(table.map((cells, n) => [...cells, n || 'Cost'].reverse())),
    'a workbook with a cover sheet': await workbook(['Cover', [['Spring menu']]], ['Menu', table]),
  };
  for (const [how, file] of Object.entries(savings)) assert.deepEqual(await read(file), clean, how);
});

test('a row of totals is left out and named, but a dish called Total is not', async (t) => {
  const { preview } = await menuImporter(t);
  const file = text([HEADINGS, ['Kitchen', 'Total', 50_000, 'none'], ['Total', 1, 50_000]]);
  const { added, notes } = await preview([file]);
  assert.deepEqual(
    added.map(({ title }) => title),
    ['Total · Kitchen'],
  );
  assert.deepEqual(
    notes.map(({ message }) => message),
    ['Rows of totals, left out: 3.'],
  );
});

test('a lone accent is read rightly, however much plain text is around it', async (t) => {
  const { preview } = await menuImporter(t);
  const prose = 'The fish of the day is grilled over the fire and served with rice. '.repeat(10);
  for (const name of ['Café', 'Jalapeño', 'Chef’s tart', 'Smørrebrød', '€ menu']) {
    const file = `Outlet,Description,Price,Name\nKitchen,${prose},50000,${name}`;
    for (const bytes of [Buffer.from(file), Buffer.from(windows1252fromString(file))])
      assert.equal((await preview(bytes)).added[0].title, `${name} · Kitchen`);
  }
});

test('each problem names its row as a spreadsheet numbers it, and nothing is imported', async (t) => {
  const { admin, problems } = await menuImporter(t);
  const before = (await admin.get('/menu')).body;
  const file = [
    'sep=,',
    'Spring menu',
    'Outlet,Name,Price,Allergens',
    'Pool Bar,Soup,50000,"milk\nsoy"',
    '',
    'Kitchen,Tart,ask,kiwi',
    'Kitchen,,#REF!,',
    'Kitchen,Rice,85,000,none',
    'Pool Bar,soup,55000,"milk, soy"',
  ];

  assert.deepEqual(await problems(file), [
    [5, 'Price', 'bad_price'],
    [6, 'Name', 'empty'],
    [6, 'Price', 'spreadsheet_error'],
    [7, undefined, 'extra_cells'],
    [8, 'Price', 'differs'],
  ]);
  await admin.get('/menu').expect(200, before);
});

test('a file that makes no sense as a table says why', async (t) => {
  const { problems, send } = await menuImporter(t);
  assert.deepEqual(await problems(['']), [[undefined, undefined, 'no_rows']]);
  assert.deepEqual(
    await problems(['Outlet,Name,Price', 'Kitchen,"Soup,5000', 'Kitchen,Tea,5000']),
    [[2, undefined, 'bad_quote']],
  );
  assert.deepEqual(await problems(['Outlet,Name,Price,Price', 'Kitchen,Tea,5000,6000']), [
    [1, 'Price', 'repeated_column'],
  ]);
  const oldWorkbook = Buffer.from('d0cf11e0a1b11ae100000000', 'hex');
  for (const bytes of [Buffer.from('PK\x03\x04 cut short'), oldWorkbook])
    assert.equal((await send(bytes).expect(400)).body.reason, 'unreadable');
});

test('the admin can say what an unknown column is', async (t) => {
  const { preview, apply } = await menuImporter(t);
  const file = ['Outlet,Name,Price (USD),Tarif', 'Kitchen,Soup,4,60.000'];

  const { columns, problems } = await preview(file);
  assert.deepEqual(
    columns.map(({ field }) => field),
    ['outlet', 'name', null, null],
  );
  assert.deepEqual(
    problems.map(({ code, field }) => [code, field]),
    [['missing_column', 'priceIdr']],
  );

  const { added } = await apply(file, { columns: 'outlet,name,,priceIdr' });
  assert.deepEqual(added[0].changes, [{ field: 'priceIdr', to: 60_000 }]);
});

test('a file past a limit is refused', async (t) => {
  const { send } = await menuImporter(t);
  const rows = Array.from({ length: 20_001 }, (_, n) => `Kitchen,Dish ${n},5000`);
  const parts = unzipSync(await workbook(['Menu', table]));
  const sheet = 'xl/worksheets/sheet1.xml';
  const withSheet = (xml) =>
    Buffer.from(zipSync({ ...parts, [sheet]: strToU8(xml) }, { level: 1 }));
  const farCorner = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';

  const manyRows = Array.from({ length: 30_000 }, (_, n) => `<c r="A${n + 4}"><v>1</v></c>`);
  const endingWith = (xml) => withSheet(strFromU8(parts[sheet]).replace('</sheetData>', xml));
  const refusals = [
    ['too_many_rows', ['Outlet,Name,Price', ...rows]],
    ['too_many_rows', ['Outlet,Name,Price', '\n'.repeat(100_000)]],
    ['too_many_rows', endingWith(`<row>${manyRows.join('</row><row>')}</row></sheetData>`)],
    ['too_many_columns', [`Outlet,Name,Price${',More'.repeat(500)}`, rows[0]]],
    ['long_cell', ['Outlet,Name,Price', `Kitchen,${'a'.repeat(40_000)},5000`]],
    ['large_workbook', withSheet(' '.repeat(65 * 1024 * 1024))],
    ['large_workbook', endingWith(farCorner)],
  ];

  for (const [reason, file] of refusals)
    assert.equal((await send(file).expect(413)).body.reason, reason);
  await send(Buffer.alloc(10 * 1024 * 1024 + 1, 'a')).expect(413);
});

test('every template imports as it is', async (t) => {
  const resort = await resortFor(t);
  for (const kind of ['menu', 'reservations', 'spots']) {
    const { admin, apply } = await importer(resort, kind);
    const template = await admin
      .get(`/staff/imports/${kind}/template`)
      .expect('Content-Type', /csv/);
    const { counts, columns } = await apply([template.text]);
    assert.ok(counts.added > 0 && columns.every(({ field }) => field), kind);
  }
});

test('the command imports while the server runs, after a dry run that saves nothing', async (t) => {
  const resort = await resortFor(t);
  const anna = await resort.as('anna');
  const socket = await anna.socket();
  const hasPapaya = async () =>
    (await anna.get('/menu')).body.items.some(({ name }) => name === 'Papaya juice');
  const path = join(resort.dataDir, 'menu.csv');

  await writeFile(path, text([...table, ['Kitchen', 'Tart', 'ask', 'milk']]));
  const refused = await concierge(resort, ['import', 'menu', path]);
  assert.equal(refused.code, 1);
  assert.match(refused.output, /Row 4, column “Price”: “ask” is not a price/);

  await writeFile(path, text([...table, ['Kitchen', 'Tart', 50_000, 'none?']]));
  assert.match(
    (await concierge(resort, ['import', 'menu', path, '--dry-run'])).output,
    /Unreviewed: “none\?” under “Allergens” was not understood\.\n {2}Tart · Kitchen \(row 4\)/,
  );

  await writeFile(path, text(table));
  assert.match(
    (await concierge(resort, ['import', 'menu', path, '--dry-run'])).output,
    /Add Papaya juice · Juice Bar: price 40000; allergens reviewed yes/,
  );
  assert.equal(await hasPapaya(), false);

  assert.match((await concierge(resort, ['import', 'menu', path])).output, /Imported: 2 added/);
  assert.equal(await hasPapaya(), true);
  await socket.next('menu.update');
});

test('nothing that the command prints from the resort’s records can act on a terminal', async (t) => {
  const resort = await resortFor(t);
  const admin = await resort.as('admin');
  const description = '\x1b]0;Gotcha\x07Chilled\x9b2J\r\nImported';
  await admin.patch(`/staff/menu-items/${ids.coconut}`, { description }).expect(200);
  const path = join(resort.dataDir, 'menu.csv');
  await writeFile(path, 'Outlet,Name,Price,Description\nJuice Bar,Young coconut,40000,Fresh');

  const { output } = await concierge(resort, ['import', 'menu', path, '--dry-run']);
  assert.match(output, /^Change Young coconut.*Chilled.*Imported → Fresh$/m);
  assert.doesNotMatch(output, /(?!\n)\p{Cc}/u);
});

/** A workbook in which a cell `{type, result}` is a formula, with `result` as the XML after it. */
async function withFormulas(rows) {
  const formulas = rows.flat().filter((cell) => typeof cell === 'object');
  const marked = rows.map((cells) =>
    cells.map((cell) => (formulas.includes(cell) ? 424242 : cell)),
  );
  const parts = unzipSync(await workbook(['Sheet', marked]));
  const name = 'xl/worksheets/sheet1.xml';
  const xml = strFromU8(parts[name]).replace(/<c (r="\w+")[^>]*><v>424242<\/v>/g, (_, address) => {
    const { type, result = '' } = formulas.shift();
    return `<c ${address}${type ? ` t="${type}"` : ''}><f>VLOOKUP(A2,B:C,2)</f>${result}`;
  });
  return Buffer.from(zipSync({ ...parts, [name]: strToU8(xml) }));
}

const failed = (error) => ({ type: 'e', result: `<v>${error}</v>` });

test('a workbook’s failed or uncalculated formula is never read as no allergy', async (t) => {
  const resort = await resortFor(t);
  const stay = (name, ...needs) => [name, '9', '2030-01-14', '2030-01-19', ...needs];
  const arrivals = await withFormulas([
    ['Name', 'Villa', 'Check-in', 'Check-out', 'Allergies', 'Diet'],
    stay('Zoë Lind', failed('#N/A'), ''),
    stay('Erik Lind', failed('#SPILL!'), 'vegan'),
    stay('Bo Lind', {}),
    stay('Cai Lind', { result: '<v />' }),
    stay('Eva Lind', { type: 'str' }),
    stay('Ida Lind', { type: 'str', result: '<v></v>' }),
    stay('Ida Lind', { type: 'str', result: '<v>egg</v>' }),
  ]);
  assert.deepEqual(
    await (await importer(resort, 'reservations')).problems(arrivals),
    [2, 3, 4, 5, 6].map((row) => [row, 'Allergies', 'spreadsheet_error']),
  );

  const chart = await withFormulas([
    ['Outlet', 'Name', 'Price', 'Allergens', 'Peanuts'],
    ['Kitchen', 'Crème brûlée', 85_000, 'milk', failed('#REF!')],
  ]);
  const { unreviewed } = await (await importer(resort, 'menu')).preview(chart);
  assert.match(JSON.stringify(unreviewed), /Crème brûlée.*#REF!/);
});
