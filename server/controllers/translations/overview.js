import { createHash } from 'node:crypto';

import { LANGUAGE_CODES } from '@concierge/rules/languages';
import { TRANSLATABLE } from '@concierge/rules/translations';

import { allRows } from '../../models/rows.js';
import { textsOf, translationFinder, wordingOf } from './texts.js';

// The letter keeps a spreadsheet from reading it as a number.
const idOf = (text) =>
  `T${createHash('sha256').update(wordingOf(text)).digest('hex').slice(0, 12).toUpperCase()}`;

/**
 * Everything that the resort has written, once for each wording: `{id, places, in: {ja: {current,
 * outdated}}}`. The `id` changes with the wording, so an old sheet can't translate a newer text.
 */
export async function allWordings(db) {
  const wordings = new Map();
  for (const table of Object.keys(TRANSLATABLE)) {
    const find = await translationFinder(db, table);
    const texts = (await allRows(db, table))
      .filter((record) => !record.archived && record.active !== false)
      .sort((a, b) => a.position - b.position)
      .flatMap((record) => textsOf(table, record));
    for (const { text } of texts) {
      const id = idOf(text);
      if (!wordings.has(id)) {
        const found = LANGUAGE_CODES.map((language) => [language, find(text, language)]);
        wordings.set(id, { id, places: [], in: Object.fromEntries(found) });
      }
      wordings.get(id).places.push(text);
    }
  }
  return [...wordings.values()];
}

export function progressOf(wordings) {
  return LANGUAGE_CODES.map((language) => {
    const count = (state) => wordings.filter((wording) => wording.in[language][state]).length;
    const [translated, outdated] = [count('current'), count('outdated')];
    return { language, translated, outdated, missing: wordings.length - translated - outdated };
  });
}

export const showProgress = async ({ db }) => ({ languages: progressOf(await allWordings(db)) });
