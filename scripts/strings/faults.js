const PLURAL = /_(zero|one|two|few|many|other)$/;
const COUNTS = Array.from({ length: 200 }, (_, count) => count);

const flatten = (strings, prefix) =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[`${prefix}.${key}`, value]] : flatten(value, `${prefix}.${key}`),
  );

/** A language's `{key, area, forms}` by key. A string with no plural has the one form `''`. */
export function entriesOf(areas) {
  const entries = new Map();
  for (const [area, { errors = {}, ...strings }] of Object.entries(areas)) {
    const texts = new Map([...flatten(strings, area), ...flatten(errors, 'errors')]);
    for (const [name, text] of texts) {
      // Without its `_other`, a code such as `choose_one` only looks like a plural.
      const key = texts.has(name.replace(PLURAL, '_other')) ? name.replace(PLURAL, '') : name;
      if (!entries.has(key)) entries.set(key, { key, area, forms: {} });
      entries.get(key).forms[name.slice(key.length)] = text;
    }
  }
  return entries;
}

const blanksOf = (text) => [...new Set(text.match(/{{[^}]*}}/g))].sort();

/** For each plural form of a language, how many whole numbers take it. */
function pluralFormsOf(language) {
  const rules = new Intl.PluralRules(language);
  const forms = { _other: 0 };
  for (const form of COUNTS.map((count) => `_${rules.select(count)}`))
    forms[form] = (forms[form] ?? 0) + 1;
  return forms;
}

function faultsInEntry(english, given = {}, plurals) {
  const isPlural = [english.forms, given].some((forms) => Object.keys(forms).some(Boolean));
  const needed = isPlural ? Object.keys(plurals) : [''];
  if (english.forms._zero) needed.push('_zero');

  return needed.flatMap((form) => {
    const source = english.forms[form === '_zero' ? form : '_other'] ?? english.forms[''];
    const place = { area: english.area, key: english.key + form, english: source };
    if (!given[form]?.trim()) return { ...place, fault: 'missing' };

    // "One guest" may leave out the number, but not where the same form also serves 21.
    const counts = (blank) => blank !== '{{count}}' || !isPlural || plurals[form] > 1;
    const sameForm = plurals[form] === 1 ? english.forms[form] : undefined;
    const [wanted, found] = [sameForm ?? source, given[form]].map((text) =>
      blanksOf(text).filter(counts).join(' '),
    );
    return wanted === found ? [] : { ...place, fault: `needs the blanks: ${wanted || 'none'}` };
  });
}

/** What a language lacks of the `english` entries that are `isNeeded`, and what it has to spare. */
export function faultsIn(language, entries, english, isNeeded) {
  const plurals = pluralFormsOf(language);
  return [
    ...[...english.values()]
      .filter(isNeeded)
      .flatMap((entry) => faultsInEntry(entry, entries.get(entry.key)?.forms, plurals)),
    ...[...entries.values()]
      .filter(({ key }) => !english.has(key))
      .map(({ area, key }) => ({ area, key, english: '', fault: 'not in English' })),
  ];
}
