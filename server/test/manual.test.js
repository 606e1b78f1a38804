// Holds the manual to the product: its routes, events, labels and links.

import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { languagesFor } from '@concierge/rules/languages';

import { routes } from '../routes/index.js';

const root = fileURLToPath(new URL('../..', import.meta.url));
const read = (file) => readFileSync(join(root, file), 'utf8');
const filesIn = (folder, ending) =>
  readdirSync(join(root, folder), { recursive: true })
    .filter((file) => file.endsWith(ending))
    .map((file) => join(folder, file));

const found = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const distinct = (values) => [...new Set(values)].sort();

const api = read('docs/develop/api.md');

test('the API reference lists every route, and no other', () => {
  const listed = found(api, /`((?:GET|POST|PUT|PATCH|DELETE|WS) [^`?]+)/g);
  assert.deepEqual(distinct(listed), distinct(routes.map(({ route }) => route)));
});

test('the API reference lists every event, and no other', () => {
  const [section] = found(api, /^### Events\n([^#]+)/gm);
  const listed = found(section, /^- ([^:]+):/gm).flatMap((names) => found(names, /`(.+?)`/g));
  const sent = filesIn('server/controllers', '.js').flatMap((file) =>
    found(read(file), /\b(?:announce\(|whisper\(\s*\w+,)\s*'(.+?)'/g),
  );
  assert.deepEqual(distinct(listed), distinct(sent));
});

const stringsIn = (value) =>
  typeof value === 'string' ? [value] : Object.values(value).flatMap(stringsIn);

/** "Moved {{time}}" reads as "Moved 13:06". */
function readsAs(string, label) {
  const [, words] = string.match(/^([^{]+)\{\{\w+\}\}$/) ?? [];
  return words ? label.startsWith(words) : label === string;
}

for (const { code, inEnglish } of languagesFor('staff')) {
  test(`each role has a page in ${inEnglish}, whose bold words are the app's own`, () => {
    const pages = filesIn(`docs/staff/${code}`, '.md');
    const names = (files) => distinct(files.map((file) => basename(file)));
    assert.deepEqual(names(pages), names(filesIn('docs/staff', '.md')));

    const strings = filesIn(`mobile/src/locales/${code}`, '.json').flatMap((file) =>
      stringsIn(JSON.parse(read(file))),
    );
    const unknown = pages
      .flatMap((page) => found(read(page), /\*\*(.+?)\*\*/g))
      .filter((label) => !strings.some((string) => readsAs(string, label)));
    assert.deepEqual(unknown, []);
  });
}

const anchorsOf = (page) =>
  found(read(page), /^#+ (.+)/gm).map((heading) =>
    heading
      .toLowerCase()
      .replace(/[^\w -]/g, '')
      .replaceAll(' ', '-'),
  );

function leadsSomewhere(page, link) {
  const [path, anchor] = link.split('#');
  const target = path ? join(dirname(page), path) : page;
  return existsSync(join(root, target)) && (!anchor || anchorsOf(target).includes(anchor));
}

test('every link leads to a file and its heading', () => {
  const broken = ['README.md', 'CHANGELOG.md', ...filesIn('docs', '.md')].flatMap((page) =>
    found(read(page), /\]\((?!https:)(.+?)\)/g)
      .filter((link) => !leadsSomewhere(page, link))
      .map((link) => `${page}: ${link}`),
  );
  assert.deepEqual(broken, []);
});
