import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { ENGLISH } from '@concierge/rules/english/index';

import { importFile } from '../../controllers/imports.js';
import { importer } from '../support/importFiles.js';
import { day } from '../support/sampleResort.js';
import { resortFor } from '../support/startResort.js';

const FILES = {
  menu: ['Outlet,Name,Price', 'Pool Bar,Soup,50000', 'Juice Bar,Young coconut,45000'],
  reservations: ['Name,Villa,Arrival,Departure', `Eva Lind,9,${day(20)},${day(22)}`],
  spots: ['Label,Area', 'Cabana 2,Pool'],
};

test('a preview needs no write lock, and foretells the import', async (t) => {
  const resort = await resortFor(t);
  const readOnly = { db: resort.db, now: resort.clock.now, resort: { utcOffset: '+08:00' } };

  for (const [kind, lines] of Object.entries(FILES)) {
    const bytes = Buffer.from(lines.join('\n'));
    const { counts, problems } = await importFile(readOnly, { kind, bytes, dryRun: true });
    assert.deepEqual(problems, []);
    assert.equal(counts.added, 1);
    assert.deepEqual((await (await importer(resort, kind)).apply(lines)).counts, counts);
  }
});

test('a preview answers while a write is under way', async (t) => {
  const resort = await resortFor(t);
  const { preview } = await importer(resort, 'reservations');
  const { counts } = await resort.ctx.database.write(() => preview(FILES.reservations));
  assert.equal(counts.added, 1);
});

test('a preview finds what saving would refuse', async (t) => {
  const resort = await resortFor(t);
  const refused = {
    menu: ['Outlet,Name,Price', 'Pool Bar,Lobster,2.000.000.000'],
    reservations: ['Name,Villa,Arrival,Departure', `Eva ${'x'.repeat(200)},9,${day(1)},${day(22)}`],
    spots: ['Label,Area', `${'x'.repeat(200)},Pool`],
  };
  for (const [kind, lines] of Object.entries(refused)) {
    const { preview, send } = await importer(resort, kind);
    const { problems } = await preview(lines);
    assert.equal(problems.length, 1, kind);
    assert.deepEqual((await send(lines).expect(400)).body.report.problems, problems);
  }
});

test('every finding has its English, and none is worded in vain', () => {
  const folder = new URL('../../imports/', import.meta.url);
  const sources = readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(new URL(file, folder), 'utf8'))
    .join('\n');
  const named = [...sources.matchAll(/(?:BadCell|findings\.(?!columnOf)\w+)\(\s*'(\w+)'/g)];
  const worded = Object.keys(ENGLISH).flatMap((code) => code.match(/^import_(.+)/)?.[1] ?? []);

  // A refusal brings its own sentence.
  const lacksWords = (code) => code !== 'refused' && !worded.includes(code);
  assert.deepEqual(named.map(([, code]) => code).filter(lacksWords), []);
  assert.deepEqual(
    worded.filter((code) => !sources.includes(`'${code}'`)),
    [],
  );
});
