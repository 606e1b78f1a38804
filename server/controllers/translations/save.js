import { LANGUAGE_CODES } from '@concierge/rules/languages';

import { deleteRows } from '../../models/rows.js';
import { putTranslations } from '../../models/translations.js';
import { to } from '../audiences.js';
import { placeOf, textsOf, translationFinder } from './texts.js';

export const announceTranslations = (tx) => tx.announce('translations.update', {}, [to.everyone]);

/**
 * Stores the `translations` that came on these records and their parts, each in place of the
 * part's present ones. `before` are the records as they were. Resolves with whether any changed.
 */
export async function saveGivenTranslations(db, table, records, before = []) {
  const textsIn = (list) => list.flatMap((record) => textsOf(table, record));
  const texts = textsIn(records).filter(({ given }) => given !== undefined);
  if (texts.length === 0) return false;

  const find = await translationFinder(db, table);
  const earlier = new Map(textsIn(before).map(({ text }) => [placeOf(text), text]));
  const [fresh, dropped] = [[], []];
  for (const { text, given } of texts) {
    for (const language of LANGUAGE_CODES) {
      const wanted = given?.[language]?.[text.field];
      // A form that renames a dish sends back the old name's translation, which is not a new one.
      const { own, current } = find(earlier.get(placeOf(text)) ?? text, language);
      if (wanted && wanted !== current) fresh.push({ ...text, language, text: wanted });
      else if (!wanted && own?.original === text.original) dropped.push(own);
    }
  }
  await putTranslations(db, fresh);
  for (const row of dropped) await deleteRows(db, 'translations', row);
  return fresh.length + dropped.length > 0;
}
