import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';

import { arrivalsDesk, list } from '../support/arrivals.js';
import { concierge } from '../support/commands.js';
import { day } from '../support/sampleResort.js';

const [yes, no] = [() => true, () => false];
const party = (...people) =>
  list(...people.map(([name, needs]) => ({ ref: 'R1', name, needs, from: 0 })));

test('a corrected last name renames the whole party, and a child whom a parent added is not doubled', async (t) => {
  const { resort, apply, stays, parties } = await arrivalsDesk(t);
  await apply(party(['SMYTH,JOHN'], ['SMYTH,SARA', 'peanuts']));
  const john = await resort.as((await stays())[0].guests[0].id);
  await john.post('/party', { clientId: randomUUID(), name: 'Mia', isChild: true }).expect(201);

  await apply(party(['SMITH,JOHN'], ['SMITH,SARA', 'peanuts, egg'], ['SMITH,MIA', 'kiwi']));
  assert.deepEqual(await parties(), [
    '9: John Smith, Sara Smith allergy_eggs allergy_peanuts, Mia Smith other:kiwi',
  ]);
  const [{ lastName, guests }] = await stays();
  assert.deepEqual([lastName, guests[2].isChild], ['Smith', true]);
  await john.get('/me').expect(200);
});

test('a name that may be someone known is asked about, and one that cannot be is not', async (t) => {
  const { apply, preview } = await arrivalsDesk(t);
  await apply(party(['ROSSI,MARIO'], ['KIM,MIN-JUN'], ['HALL,ROBERT']));
  const askedAbout = async (name) =>
    (await preview(party([name]))).questions.map(({ known }) => known);

  for (const name of [
    'ROSSI,MARIA',
    'Rossi Maria',
    'ROSSI,MARIO LUIGI',
    'BIANCHI,MARIO',
    'ROSSI,M',
  ])
    assert.deepEqual(await askedAbout(name), ['Mario Rossi'], name);
  for (const name of ['HALL,BOB', 'Robert Hall, Jr.'])
    assert.deepEqual(await askedAbout(name), ['Robert Hall'], name);
  assert.deepEqual(await askedAbout('LIM,MIN-JUN'), ['Min-Jun Kim']);
  for (const name of ['Mario Rossi', 'Rossi Mário', 'SAID,YUSUF'])
    assert.deepEqual(await askedAbout(name), [], name);
});

test('the answer decides whether a record is handed over, and is asked only once', async (t) => {
  for (const [answer, expected] of [
    [yes, '9: Maria Rossi allergy_sesame'],
    [no, '9: Mario Rossi allergy_sesame, Maria Rossi'],
  ]) {
    const { apply, asked, answering, parties } = await arrivalsDesk(t);
    await apply(party(['ROSSI,MARIO', 'sesame']));
    assert.deepEqual(await asked(party(['ROSSI,MARIA'])), [[2, 'same_guest']]);
    assert.deepEqual(await parties(), ['9: Mario Rossi allergy_sesame']);

    await answering(party(['ROSSI,MARIA']), answer);
    assert.equal((await apply(party(['ROSSI,MARIA']))).counts.unchanged, 1);
    assert.deepEqual(await parties(), [expected]);
  }
});

test('the command stops at a doubt, names the row, and takes an answer to that question only', async (t) => {
  const { resort, apply, parties } = await arrivalsDesk(t);
  await apply(party(['ROSSI,MARIO']));
  const path = join(resort.dataDir, 'arrivals.csv');
  async function run(name, ...options) {
    await writeFile(path, party([name]).join('\n'));
    return concierge(resort, ['import', 'reservations', path, ...options]);
  }

  const { code, output } = await run('ROSSI,MARIA');
  assert.equal(code, 1);
  const [, id] = output.match(/Row 2: Is Maria Rossi the same person as Mario Rossi.*--yes (\w+)/);
  assert.equal((await run('ROSSI,MARTA', '--yes', id)).code, 1);
  assert.equal((await run('ROSSI,MARIA', '--no', id)).code, 0);
  assert.deepEqual(await parties(), ['9: Mario Rossi, Maria Rossi']);
});

test('with no references, a stay is followed to another villa or day', async (t) => {
  const { apply, asked, answering, stays } = await arrivalsDesk(t);
  const paul = (terms) => list({ name: 'Paul Weber', ...terms });
  await apply(paul({ villa: 9 }));
  const [{ id }] = await stays();

  await apply(paul({ villa: 3 }));
  await apply(paul({ villa: 3, from: 21 }));
  for (const terms of [
    { villa: 9, from: 22 },
    { villa: 3, from: 30, until: 33 },
    { name: 'Paul Webber', villa: 3, from: 21 },
  ])
    assert.deepEqual(await asked(paul(terms)), [[2, terms.name ? 'same_guest' : 'same_stay']]);
  await answering(paul({ villa: 9, from: 22 }), yes);
  assert.deepEqual(
    (await stays()).map((stay) => [stay.id, stay.villa, stay.checkIn]),
    [[id, '9', day(22)]],
  );

  const both = list({ name: 'Paul Weber', villa: 3, from: 22 }, { name: 'Paul Weber', from: 22 });
  assert.deepEqual((await apply(both)).counts, { added: 1, changed: 0, unchanged: 1 });
});

test('two references in one villa are one party once the manager says so', async (t) => {
  const { apply, asked, answering, stays, parties } = await arrivalsDesk(t);
  const eva = { ref: 'R1', name: 'Eva Lind' };
  const omar = { ref: 'R2', name: 'Omar Said', needs: 'egg' };
  assert.deepEqual(await asked(list(eva, omar)), [[3, 'same_party']]);

  const { leftOut } = await answering(list(eva, omar), no);
  assert.deepEqual([leftOut[0].row, await parties()], [3, ['9: Eva Lind']]);
  await answering(list(omar), yes);
  assert.equal((await apply(list(omar, eva))).counts.unchanged, 1);
  assert.deepEqual(await parties(), ['9: Eva Lind, Omar Said allergy_eggs']);

  const parted = await apply(list(eva, { ...omar, villa: 3 }));
  assert.equal(parted.leftOut[0].code, 'no_longer_shares');
  const { notes } = await apply(list({ ...eva, status: 'cancelled' }, { ...omar, until: 25 }));
  const [{ status, checkOut }] = await stays();
  assert.deepEqual([status, checkOut, notes[0].names], ['booked', day(25), 'Eva Lind']);
});

test('one reference on two villas is two stays, each followed by its own people', async (t) => {
  const { apply, stays, parties } = await arrivalsDesk(t);
  const inVillas = (eva, erik) =>
    list(
      { ref: 'R1', name: 'Lind, Eva', villa: eva },
      { ref: 'R1', name: 'Lind, Erik', villa: erik },
    );
  await apply(inVillas(3, 9));
  await apply(inVillas(9, 3));
  assert.deepEqual(await parties(), ['3: Erik Lind', '9: Eva Lind']);
  assert.deepEqual(
    (await stays()).map(({ reference }) => reference),
    ['R1 (2)', 'R1'],
  );
});

test('someone who changes stay, or is rebooked, takes their needs along', async (t) => {
  const { apply, asked, answering, stays, parties } = await arrivalsDesk(t);
  const eva = { ref: 'R1', name: 'Lind, Eva' };
  await apply(list(eva, { ref: 'R1', name: 'Holm, Bo', needs: 'sesame' }));
  const apart = list(eva, { ref: 'R2', name: 'Holm, Bo', villa: 3 });
  assert.deepEqual(await asked(apart), [[3, 'moved_guest']]);
  await answering([apart[0], apart[2]], ({ code }) => code === 'moved_guest');
  await apply(apart);
  assert.deepEqual(await parties(), ['3: Bo Holm allergy_sesame', '9: Eva Lind']);

  const rebooked = list({ ...eva, status: 'cancelled' }, { ...eva, ref: 'R3', until: 26 });
  assert.deepEqual(await asked(rebooked), [[3, 'same_stay']]);
  await answering(rebooked, yes);
  assert.equal((await apply(rebooked)).counts.unchanged, 1);
  assert.deepEqual(
    (await stays()).map(({ reference, status, checkOut }) => [reference, status, checkOut]),
    [
      ['R2', 'booked', day(24)],
      ['R3', 'booked', day(26)],
    ],
  );
});

test('a cell may name several guests, and a doubt about it is asked once', async (t) => {
  const { apply, asked, answering, parties } = await arrivalsDesk(t);
  const file = list(
    { ref: 'R1', name: 'Ana Reyes, Bo Holm, Cai Tan', villa: 3 },
    { ref: 'R2', name: 'Dee Moss, Eli Park' },
  );
  assert.deepEqual(await asked(file), [[3, 'several_people']]);
  await answering(file, yes);
  await apply(file);
  assert.deepEqual(await parties(), ['3: Ana Reyes, Bo Holm, Cai Tan', '9: Dee Moss, Eli Park']);
});
