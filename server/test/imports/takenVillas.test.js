import assert from 'node:assert/strict';
import { test } from 'node:test';

import { arrivalsDesk, list } from '../support/arrivals.js';

const eva = { ref: 'A1', name: 'Eva Lind', villa: 9 };
const omar = { ref: 'A2', name: 'Omar Said', villa: 3, from: 21 };
const pia = { ref: 'A3', name: 'Pia Holm', villa: 7, from: 22 };

const rowsLeftOut = ({ leftOut }) => leftOut.map(({ row, lastName }) => [row, lastName]);

test('a row whose villa is taken is named, and goes in once the villa is free', async (t) => {
  const { apply, preview, parties } = await arrivalsDesk(t);
  await apply(list(eva));
  const wanting = { ...omar, villa: 9, needs: 'eggs' };

  for (const run of [preview, apply]) {
    const report = await run(list(wanting, pia));
    assert.deepEqual([rowsLeftOut(report), report.counts.added], [[[2, 'Eva Lind']], 1]);
  }
  assert.deepEqual(await parties(), ['9: Eva Lind', '7: Pia Holm']);

  await apply(list({ ...eva, villa: 3 }, wanting, pia));
  assert.deepEqual(await parties(), ['3: Eva Lind', '9: Omar Said allergy_eggs', '7: Pia Holm']);
});

test('a stay that cannot move keeps its villa from the next, and is tried again', async (t) => {
  const { apply, parties } = await arrivalsDesk(t);
  await apply(list(eva, omar));
  const moves = [
    { ...omar, villa: 9 },
    { ...pia, villa: 3 },
  ];
  assert.deepEqual(rowsLeftOut(await apply(list(...moves))), [
    [2, 'Eva Lind'],
    [3, 'Omar Said'],
  ]);
  assert.deepEqual(await parties(), ['9: Eva Lind', '3: Omar Said']);

  await apply(list(...moves, { ...eva, status: 'cancelled' }));
  assert.deepEqual((await parties()).slice(1), ['9: Omar Said', '3: Pia Holm']);
});

test('neither of two new claims wins, unless the other is left out anyway', async (t) => {
  const { apply, parties } = await arrivalsDesk(t);
  const later = { ...pia, villa: 9, from: 24, until: 27 };
  const across = { ...omar, villa: 9, from: 23, until: 26 };
  assert.equal((await apply(list(across, later))).leftOutCount, 2);

  await apply(list(eva));
  assert.deepEqual(rowsLeftOut(await apply(list(across, later))), [[2, 'Eva Lind']]);
  assert.deepEqual(await parties(), ['9: Eva Lind', '9: Pia Holm']);
});

test('a guest who moves to a booking whose villa is taken is not lost', async (t) => {
  const { apply, preview, send, parties } = await arrivalsDesk(t);
  const erik = { name: 'Erik Lind', needs: 'eggs' };
  await apply(list(eva, { ...eva, ...erik }, pia));
  const file = list(eva, { ...omar, villa: 7 }, { ...omar, villa: 7, ...erik });
  const no = (await preview(file)).questions.filter(({ code }) => code === 'same_stay');
  const answers = { no: no.map(({ id }) => id).join() };
  const { id } = (await preview(file, answers)).questions.find(
    ({ code }) => code === 'moved_guest',
  );

  await send(file, { ...answers, yes: id }).expect(400);
  assert.deepEqual(await parties(), ['9: Eva Lind, Erik Lind allergy_eggs', '7: Pia Holm']);
});
