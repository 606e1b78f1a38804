import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { i18n } from '../src/locales';

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const stringsOf = (language) => flatten(i18n.getResourceBundle(language, 'translation'));

test('English and Indonesian have the same keys, with the same blanks to fill', () => {
  const blanksOf = (text) => [...new Set(text.match(/{{(?!count}})\w+/g))].sort();
  const outline = (language) =>
    Object.fromEntries(stringsOf(language).map(([key, text]) => [key, blanksOf(text)]));
  expect(outline('id')).toEqual(outline('en'));
});

test('every key that the code spells out has a string', () => {
  const source = path.join(__dirname, '../src');
  const keys = readdirSync(source, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .flatMap((file) => readFileSync(path.join(source, file), 'utf8').match(/(?<=\bt\(')[^']+/g))
    .filter(Boolean);

  expect(keys).toContain('common.retry');
  expect(keys.filter((key) => !i18n.exists(key) && !i18n.exists(`${key}_other`))).toEqual([]);
});
