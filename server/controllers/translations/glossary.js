import { glossaryRows } from '../../models/translations.js';

/**
 * Translations as `[original, text]` pairs, for names that were copied into an order, a booking or
 * a message. An original with two translations, such as "Hot", is listed as `<id> <original>`.
 */
export async function showGlossary({ db }, { language }) {
  const rows = await glossaryRows(db, language);
  const anyText = new Map(rows.map(({ original, text }) => [original, text]));
  const ambiguous = new Set(
    rows.filter(({ original, text }) => anyText.get(original) !== text).map((row) => row.original),
  );
  const keyOf = ({ partId, original }) =>
    ambiguous.has(original) ? `${partId} ${original}` : original;
  return { texts: [...new Map(rows.map((row) => [keyOf(row), row.text]))] };
}
