import assert from 'node:assert/strict';
import { test } from 'node:test';

import writeXlsxFile from 'write-excel-file/node';

import { importer } from '../support/importFiles.js';
import { ids } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const HEADINGS = 'Reference;Name;Villa;Arrival;Departure;Status;Email;Allergies';

async function stayImporter(t) {
  const resort = await resortFor(t);
  const imports = await importer(resort, 'reservations');
  async function stay(reference) {
    const row = await resort.db
      .selectFrom('reservations')
      .selectAll()
      .where('reference', '=', reference)
      .executeTakeFirst();
    const guests = await resort.db
      .selectFrom('guests')
      .selectAll()
      .where('reservationId', '=', row.id)
      .orderBy('position')
      .execute();
    return { ...row, guests };
  }
  const signIn = (code, lastName) => resort.nobody.post('/auth/session', { code, lastName });
  return { ...imports, resort, stay, signIn };
}

test('a hotel system’s export makes stays whose guests sign in with a code of ours', async (t) => {
  const { apply, stay, signIn } = await stayImporter(t);
  const { counts } = await apply([
    'CONFIRMATION_NO\tFULL_NAME\tDISP_ROOM_NO\tTRUNC_BEGIN\tTRUNC_END\tSHORT_RESV_STATUS\tMEMBERSHIP',
    '55102398\tADEYEMI,NGOZI,Mrs.\t0009\t09/03/27\t14/03/27\tCKIN\tAIR',
    '55102398\tADEYEMI,NGOZI,Mrs.\t0009\t09/03/27\t14/03/27\tCKIN\tHOTEL',
    '55102398\tBELLO,TUNDE,Mr.\t0009\t09/03/27\t14/03/27\tCKIN\t',
    '55102399\tWang Fang\tVilla 3\t10/03/27\t12/03/27\t\t',
    '55102400\tGONE,AWAY\t\t10/03/27\t12/03/27\tCXL\t',
  ]);

  const [shared, single] = [await stay('55102398'), await stay('55102399')];
  assert.equal(counts.added, 2);
  assert.deepEqual(
    [
      shared.lastName,
      shared.villaId,
      shared.checkIn,
      shared.checkOut,
      shared.status,
      single.status,
    ],
    ['Adeyemi', ids.villa9, '2027-03-09', '2027-03-14', 'in_house', 'booked'],
  );
  assert.deepEqual(
    shared.guests.map(({ name }) => name),
    ['Ngozi Adeyemi', 'Tunde Bello'],
  );
  await signIn('55102398', 'Adeyemi').expect(401);
  await signIn(shared.code, 'Bello').expect(200);
  await signIn(single.code, 'Wang').expect(200);
  await signIn(single.code, 'Fang').expect(200);
});

test('dates that could be read either way are asked about', async (t) => {
  const { problems, apply, stay } = await stayImporter(t);
  const file = [HEADINGS, 'A1;Eva Lind;9;04/05/2027;06/05/2027'];

  assert.deepEqual(await problems(file), [[2, 'Arrival', 'ambiguous_dates']]);
  await apply(file, { dates: 'mdy' });
  assert.equal((await stay('A1')).checkIn, '2027-04-05');
  await apply(file, { dates: 'dmy' });
  assert.equal((await stay('A1')).checkIn, '2027-05-04');

  const mixed = [HEADINGS, 'A1;Eva Lind;9;14/05/2027;05/16/2027'];
  assert.deepEqual(await problems(mixed), [[2, 'Departure', 'mixed_dates']]);
});

test('a workbook’s own dates and numbers are read', async (t) => {
  const { apply, stay } = await stayImporter(t);
  const date = (value) => ({ value: new Date(value), type: Date, format: 'mm/dd/yyyy' });
  const row = [5510023987123, 'Eva Lind', 9, date('2027-04-05'), date('2027-04-08')];
  await apply(await writeXlsxFile([HEADINGS.split(';'), row]).toBuffer());

  const { checkIn, checkOut, villaId } = await stay('5510023987123');
  assert.deepEqual([checkIn, checkOut, villaId], ['2027-04-05', '2027-04-08', ids.villa9]);
});

test('importing again keeps the code, sessions, party and needs, and never moves a status back', async (t) => {
  const { resort, apply, stay } = await stayImporter(t);
  const anna = await resort.as('anna');
  const file = [
    HEADINGS,
    'M1;Müller, Anna;12;2027-03-09;2027-03-15;Confirmed;;sesame',
    'M1;Müller, Mia;12;2027-03-09;2027-03-15;Confirmed;;none',
  ];

  const { counts, notes } = await apply(file);
  assert.deepEqual(
    [counts, notes[0].code],
    [{ added: 0, changed: 1, unchanged: 0 }, 'status_kept'],
  );
  const { id, code, status, checkOut, guests } = await stay('M1');
  assert.deepEqual(
    [id, code, status, checkOut],
    [ids.mullerStay, 'K7MP4XQ2', 'in_house', '2027-03-15'],
  );
  assert.deepEqual(
    guests.map((guest) => [guest.id, guest.removed, guest.signInEmail, guest.dietary]),
    [
      [ids.anna, false, 'anna@example.com', ['allergy_sesame']],
      [ids.jonas, false, null, []],
      [ids.mia, false, null, ['allergy_peanuts']],
    ],
  );
  await anna.get('/me').expect(200);
  assert.equal((await apply(file)).counts.unchanged, 1);
});

test('a corrected name or address changes the guest, and a cancellation is final', async (t) => {
  const { apply, stay } = await stayImporter(t);
  const importRow = (cells) => apply([HEADINGS, `A1;${cells}`]);
  await importRow('Lnid, Eva;9;2027-04-05;2027-04-08');
  const [{ id }] = (await stay('A1')).guests;

  await importRow('Lind, Eva;9;2027-04-05;2027-04-08;;EVA@example.com');
  const { lastName, guests } = await stay('A1');
  assert.deepEqual(
    [lastName, ...guests.map((guest) => [guest.id, guest.name, guest.signInEmail])],
    ['Lind', [id, 'Eva Lind', 'eva@example.com']],
  );

  await importRow('Lind, Eva;;2027-04-05;2027-04-08;Cancelled');
  await importRow('Lind, Eva;9;2027-04-05;2027-04-09;Confirmed');
  const { status, checkOut } = await stay('A1');
  assert.deepEqual([status, checkOut], ['cancelled', '2027-04-08']);
});

test('a dietary note is added unless the guest’s record has that very line', async (t) => {
  const { apply, stay } = await stayImporter(t);
  for (const note of ['likes doughnuts', 'nuts', 'nuts'])
    await apply([`${HEADINGS};Dietary note`, `A1;Eva Lind;9;2027-04-05;2027-04-08;;;;${note}`]);
  assert.equal((await stay('A1')).guests[0].dietaryNote, 'likes doughnuts\nnuts');
});

test('a stay that is in house past its check-out is pointed out', async (t) => {
  const { preview } = await stayImporter(t);
  const { notes } = await preview([HEADINGS, 'A1;Eva Lind;9;2027-02-05;2027-02-08;In house']);
  assert.deepEqual([notes[0].code, notes[0].count], ['overdue', 1]);
});

test('a file with no references can be imported twice', async (t) => {
  const { apply } = await stayImporter(t);
  const file = [
    'Nama Tamu,Vila,Tanggal Masuk,Tanggal Keluar',
    'Suparman,9,5 April 2027,8 April 2027',
  ];
  assert.equal((await apply(file)).counts.added, 1);
  assert.deepEqual((await apply(file)).counts, { added: 0, changed: 0, unchanged: 1 });
});

test('two stays may swap villas, but not share one', async (t) => {
  const { apply, stay } = await stayImporter(t);
  const inVillas = (first, second) => [
    HEADINGS,
    `A1;Eva Lind;${first};2027-04-05;2027-04-08`,
    `A2;Omar Said;${second};2027-04-06;2027-04-09`,
  ];
  await apply(inVillas(3, 9));
  await apply(inVillas(9, 3));

  const [{ row, message }] = (await apply(inVillas(9, 9))).leftOut;
  assert.deepEqual([row, message], [3, 'Villa 9 is taken by Eva Lind, 2027-04-05 to 2027-04-08.']);
  assert.equal((await stay('A2')).villaId, ids.villa3);
});

test('a value past its limit is worded with the limit', async (t) => {
  const { preview } = await stayImporter(t);
  const problemWith = async (...names) => {
    const rows = names.map((name) => `A1;${name};9;2027-04-05;2027-04-08`);
    const [{ column, message }] = (await preview([HEADINGS, ...rows])).problems;
    return [column, message];
  };

  assert.deepEqual(await problemWith('x'.repeat(121)), [
    'Name',
    'This can have at most 120 characters.',
  ]);
  assert.deepEqual(await problemWith(...Array.from({ length: 31 }, (_, n) => `Guest ${n}`)), [
    undefined,
    'A stay can have at most 30 guests.',
  ]);
});

test('every row at fault is named', async (t) => {
  const { problems } = await stayImporter(t);
  const file = [
    HEADINGS,
    'A1;Eva Lind;44;2027-04-05;2027-04-08',
    'A2;Eva Lind;9;2027-04-08;2027-04-05',
    'A3;;9;2027-04-05;2027-04-08',
    '5.51E+12;Eva Lind;9;2027-04-05;2027-04-08;Maybe;eva at home;kiwi',
  ];
  assert.deepEqual(await problems(file), [
    [2, 'Villa', 'unknown_villa'],
    [3, 'Departure', 'dates_reversed'],
    [4, 'Name', 'empty'],
    [5, 'Reference', 'lost_digits'],
    [5, 'Status', 'unknown_status'],
    [5, 'Email', 'bad_email'],
  ]);
});

test('a guest whose name reads like a total is imported, though the other cells are numbers', async (t) => {
  const { preview } = await stayImporter(t);
  const { added, notes } = await preview([
    'Reference;Name;Villa;Arrival;Departure',
    '1001;Jumlah Siregar;9;20.04.2027;22.04.2027',
    '1002;Total Energies;3;20270420;20270422',
    'Total;2;;;',
  ]);
  assert.deepEqual(
    [added.map(({ title }) => title), notes.map(({ message }) => message)],
    [['Jumlah Siregar · 1001', 'Total Energies · 1002'], ['Rows of totals, left out: 4.']],
  );
});
