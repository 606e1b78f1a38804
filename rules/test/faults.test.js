import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { ENGLISH } from '../english/index.js';
import { inEnglish } from '../faults.js';

const sources = ['../', '../../server/']
  .map((folder) => new URL(folder, import.meta.url))
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => file.endsWith('.js') && !/^(test|node_modules|english)\b/.test(file))
      .map((file) => readFileSync(new URL(file, folder), 'utf8')),
  )
  .join('\n');

const BEFORE_A_CODE = [
  /\b(?:conflict|wrongStatus|tooLarge|inTheWay|fault|inEnglish)\(/,
  /\b(?:invalid|notBookable)\([^,()]+,/,
  /\bRefusal\(\s*\w+,\s*'\w+',/,
  /\bRefusal\(\s*\w+,(?=\s*'\w+'\))/,
];
const named = BEFORE_A_CODE.flatMap(({ source }) =>
  [...sources.matchAll(new RegExp(`${source}\\s*'([^']+)'`, 'g'))].map(([, code]) => code),
);

test('every code that a refusal or a schema names has its English', () => {
  for (const code of ['slot_taken', 'unknown_outlet', 'last_admin', 'nothing_said'])
    assert.ok(named.includes(code), code);
  assert.deepEqual(
    named.filter((code) => !(code in ENGLISH)),
    [],
  );
});

test('no two areas word the same code', async () => {
  const files = readdirSync(new URL('../english', import.meta.url));
  const areas = await Promise.all(
    files.filter((file) => file !== 'index.js').map((file) => import(`../english/${file}`)),
  );
  const codes = areas.flatMap((area) => Object.values(area).flatMap(Object.keys));
  assert.deepEqual(codes.sort(), Object.keys(ENGLISH).sort());
});

test('a detail is put in as it was typed', () => {
  assert.equal(
    inEnglish('already_on_stay', { name: '$& {{name}}' }),
    '$& {{name}} is already on your stay',
  );
});

// This also catches a misspelt code that is chosen by a condition, which the first test can't see.
test('every sentence is used', () => {
  const templates = [...sources.matchAll(/`([a-z]+_)?\${[\w.]+}(_[a-z]+)?`/g)]
    .filter(([, before, after]) => before || after)
    .map(([, before = '', after = '']) => new RegExp(`^${before}.+${after}$`));
  const isUsed = (code) =>
    sources.includes(`'${code}'`) || templates.some((each) => each.test(code));
  assert.deepEqual(
    Object.keys(ENGLISH).filter((code) => !isUsed(code)),
    [],
  );
});
