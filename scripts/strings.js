// Lists each missing string, blank and plural form, and fails if there is any. With no argument it
// checks the languages on offer; `npm run strings -- ja` checks one, even a draft.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import readStrings from '../mobile/readStrings.js';
import { LANGUAGES, languagesFor } from '../rules/languages.js';
import { entriesOf, faultsIn } from './strings/faults.js';
import { guestKeyTest } from './strings/guestKeys.js';

async function withRefusals(areas) {
  const folder = new URL('../rules/english/', import.meta.url);
  const all = { ...areas };
  for (const file of readdirSync(folder).filter((name) => name !== 'index.js')) {
    const area = path.parse(file).name;
    const [refusals] = Object.values(await import(new URL(file, folder)));
    all[area] = { ...all[area], errors: { ...all[area]?.errors, ...refusals } };
  }
  return all;
}

const asked = process.argv.slice(2);
const languages = asked.length
  ? asked.map((code) => LANGUAGES.find((each) => each.code === code) ?? { code })
  : languagesFor('guest');

const strings = readStrings();
strings.en = await withRefusals(strings.en);
const english = entriesOf(strings.en);
const isForGuests = guestKeyTest();

for (const { code, forStaff } of languages) {
  const entries = entriesOf(strings[code] ?? {});
  const faults = faultsIn(code, entries, english, (entry) => forStaff || isForGuests(entry));
  for (const { area, key, fault, english: text } of faults)
    console.log(
      [`${code}/${area}.json`, key.replace(`${area}.`, ''), fault, JSON.stringify(text)].join('\t'),
    );
  if (faults.length > 0) process.exitCode = 1;
}
