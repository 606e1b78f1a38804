import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { i18n } from '../src/locales';

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

// An area's errors are read from the shared `errors`, and `mail` by the server.
const stringsOf = (language) =>
  flatten(i18n.getResourceBundle(language, 'translation')).filter(
    ([key]) => !/^(mail|\w+\.errors)\./.test(key),
  );

test('no language on offer lacks a key, a blank or a plural form', () => {
  const check = spawnSync('node', [path.join(__dirname, '../../scripts/strings.js')]);
  expect(`${check.stdout}${check.stderr}`).toBe('');
  expect(check.status).toBe(0);
});

test('plurals are right on an engine without Intl.PluralRules, as Hermes is', () => {
  const own = Object.getOwnPropertyDescriptor(Intl, 'PluralRules');
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.isolateModules(() => {
    const onHermes = require('../src/locales').i18n;
    onHermes.addResources('ru', 'translation', { n_one: 'one', n_few: 'few', n_many: 'many' });
    const forms = [21, 3, 11].map((count) => onHermes.t('n', { lng: 'ru', count }));
    expect(forms).toEqual(['one', 'few', 'many']);
  });
  Object.defineProperty(Intl, 'PluralRules', own);
});

const code = ['../src', '../../rules']
  .map((folder) => path.join(__dirname, folder))
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)),
  )
  .filter((file) => /\.jsx?$/.test(file) && !/node_modules|\.test\./.test(file))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');

const keys = stringsOf('en').map(([key]) => key.replace(/_(zero|one|other)$/, ''));
const area = `(?:${Object.keys(i18n.getResourceBundle('en', 'translation')).join('|')})\\.`;

// A quoted name straight before a colon or a bracket is an event's, such as 'menu.update'.
const spelledOut = code.match(new RegExp(`(?<=['"])${area}[\\w.]+(?=['"][^:(])`, 'g'));
// A template stands for any key that fits around its blanks.
const toPattern = (text) =>
  text
    .replace(/\${[^}]*}/g, '*')
    .replaceAll('.', '\\.')
    .replaceAll('*', '.+');
const templates = code
  .match(new RegExp(`(?<=\`)${area}[^\`]+`, 'g'))
  .filter((text) => text.includes('${'))
  .map((text) => new RegExp(`^${toPattern(text)}$`));

test('every key that the code names has a string', () => {
  expect(spelledOut).toContain('common.retry');
  expect(spelledOut.filter((key) => !keys.includes(key))).toEqual([]);
  expect(templates.filter((template) => !keys.some((key) => template.test(key)))).toEqual([]);
});

test('every string is used', () => {
  const isUsed = (key) =>
    spelledOut.includes(key) || templates.some((template) => template.test(key));
  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});
