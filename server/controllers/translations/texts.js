// A translation is kept with the original that it was made from. Once that changes it is out of
// date, and nobody is shown it: an old description may leave out a new ingredient.

import { LANGUAGE_CODES } from '@concierge/rules/languages';
import { mapParts, TRANSLATABLE } from '@concierge/rules/translations';

import { translationsIn } from '../../models/translations.js';

const textsOfPart = (table, record, part, { kind, fields, context }) =>
  fields
    .filter((field) => part[field])
    .map((field) => ({
      recordTable: table,
      recordId: String(record.id),
      partId: String(part.id),
      kind,
      field,
      context,
      original: part[field],
    }));

/** Each text of a record and its parts, with the `translations` that its part came with, if any. */
export function textsOf(table, record) {
  const texts = [];
  mapParts(table, record, (part, shape) => {
    for (const text of textsOfPart(table, record, part, shape))
      texts.push({ text, given: part.translations });
    return part;
  });
  return texts;
}

export const placeOf = ({ recordId, partId, field }) => `${recordId} ${partId} ${field}`;

/** The same for texts that read alike, such as the section of twenty dishes. */
export const wordingOf = ({ kind, field, context, original }) =>
  JSON.stringify([kind, field, context, original]);

/** Gives `find(text, language)`: `{current}`, `{outdated}` or neither, and the text's `own` row. */
export async function translationFinder(db, table) {
  const rows = await translationsIn(db, table);
  const by = (keyOf) => new Map(rows.map((row) => [`${row.language} ${keyOf(row)}`, row]));
  const [byPlace, byWording] = [by(placeOf), by(wordingOf)];
  if (rows.length === 0) return () => ({});

  return (text, language) => {
    const own = byPlace.get(`${language} ${placeOf(text)}`);
    const current =
      own?.original === text.original ? own : byWording.get(`${language} ${wordingOf(text)}`);
    return current ? { own, current: current.text } : { own, outdated: own?.text };
  };
}

/** The records, with `translations` on each record and part that has any. */
export async function withTranslations(db, table, records) {
  if (!TRANSLATABLE[table]) return records;
  const find = await translationFinder(db, table);

  return records.map((record) =>
    mapParts(table, record, (part, shape) => {
      const translations = {};
      for (const text of textsOfPart(table, record, part, shape)) {
        for (const language of LANGUAGE_CODES) {
          const { current } = find(text, language);
          if (current) (translations[language] ??= {})[text.field] = current;
        }
      }
      return Object.keys(translations).length > 0 ? { ...part, translations } : part;
    }),
  );
}
