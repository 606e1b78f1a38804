import assert from 'node:assert/strict';
import { test } from 'node:test';

import Papa from 'papaparse';

import { ids } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const ROUTE = '/staff/imports/translations';
const JAPANESE = 'Japanese (ja)';

async function translator(t) {
  const admin = await (await resortFor(t)).as('admin');
  const download = async () =>
    Papa.parse((await admin.get(`${ROUTE}/template`)).text, { header: true, skipEmptyLines: true })
      .data;
  return {
    admin,
    download,
    upload: (rows) =>
      admin.post(ROUTE).attach('file', Buffer.from(Papa.unparse(rows)), 'sheet.csv'),
    coconut: async () => (await admin.get('/menu')).body.items.find(({ id }) => id === ids.coconut),
  };
}

const inJapanese = (rows) => rows.map((row) => ({ ...row, [JAPANESE]: `日本 ${row.Original}` }));

test('the sheet comes back translated, and then has nothing to do or to change', async (t) => {
  const { admin, download, upload, coconut } = await translator(t);
  const rows = await download();
  assert.equal((await upload(inJapanese(rows)).expect(200)).body.counts.added, rows.length);
  assert.equal((await coconut()).translations.ja.name, '日本 Young coconut');

  const again = await download();
  assert.deepEqual(
    again.filter((row) => row['To do']),
    [],
  );
  assert.equal((await upload(again).expect(200)).body.counts.unchanged, rows.length);
  const { languages } = (await admin.get('/staff/translations')).body;
  assert.deepEqual(
    languages.find(({ language }) => language === 'ja'),
    { language: 'ja', translated: rows.length, outdated: 0, missing: 0 },
  );
});

test('neither an old sheet nor an untouched cell translates a text that was reworded', async (t) => {
  const { admin, download, upload, coconut } = await translator(t);
  const old = inJapanese(await download());
  await upload(old).expect(200);
  await admin.patch(`/staff/menu-items/${ids.coconut}`, { name: '=Coconut shake' }).expect(200);

  assert.equal((await upload(old).expect(200)).body.notes[0].code, 'texts_changed');
  const row = (await download()).find(({ Original }) => Original === "'=Coconut shake");
  assert.deepEqual(
    [row['To do'], row[JAPANESE]],
    ['Out of date: ja', '[out of date] 日本 Young coconut'],
  );
  await upload([row]).expect(200);
  assert.equal((await coconut()).translations?.ja.name, undefined);

  await upload([{ ...row, [JAPANESE]: 'シェイク' }]).expect(200);
  assert.equal((await coconut()).translations.ja.name, 'シェイク');
});

test('a sheet that has lost its letters, or its languages, is refused whole', async (t) => {
  const { download, upload } = await translator(t);
  const rows = inJapanese(await download());
  const problemOf = async (sheet) => (await upload(sheet).expect(400)).body.report.problems[0].code;

  for (const mangled of ['????', '?????300 g', 'ƒRƒRƒiƒbƒc', 'ã‚³ã‚³ãƒŠ', 'Êîêîñ'])
    assert.equal(await problemOf([{ ...rows[0], [JAPANESE]: mangled }, rows[1]]), 'lost_letters');
  assert.equal(await problemOf([{ ...rows[0], [JAPANESE]: 'あ'.repeat(241) }]), 'too_long');
  assert.equal(
    await problemOf([{ 'Text ID': rows[0]['Text ID'], Klingon: 'Qapla' }]),
    'no_language',
  );
  assert.equal(await problemOf([{ ...rows[0], 'Text ID': 'テキスト' }]), 'bad_text_id');
  assert.ok((await download()).every((row) => row[JAPANESE] === ''));
});
