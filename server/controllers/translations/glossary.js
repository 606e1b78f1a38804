import { glossaryRows } from '../../models/translations.js';

/**
 * Translations as `[original, text]` pairs, for names that were copied into an order, a booking or
 * a message. An original that is translated in two ways is left out, since either could be wrong.
 */
export async function showGlossary({ db }, { language }) {
  const texts = new Map();
  for (const { original, text } of await glossaryRows(db, language))
    texts.set(original, texts.has(original) ? null : text);
  return { texts: [...texts].filter(([, text]) => text) };
}
