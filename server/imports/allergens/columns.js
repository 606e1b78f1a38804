import { readParagraphs, wordKey, words } from '../cells/text.js';
import { speaksOfAllergens } from './remarks.js';
import { markOf } from './ticks.js';

const LIST_HEADINGS = Object.entries({
  freeFrom: /^(all?erg\w+\W+)?free[\s_-](from|of)(\W+all?erg\w+)?\W*$/i,
  mayContain:
    /may[\s_-](also )?contain|\btraces?\b|cross[\s_-]?conta|kontaminasi|(mungkin|dapat|bisa) mengandung/i,
  allergens:
    /^((other|more|main|major|food|known|contains|14|daftar|info|informasi|kandungan|mengandung)[\s_])?all?erg\w+([\s_](list|present|contained|lain|lainnya|utama)|\s\((contains|14|eu)\))?\W*$/i,
});

/** The field of a heading that is worded freely, such as "May contain traces of". */
export const listKindOf = (heading) =>
  LIST_HEADINGS.find(([, pattern]) => pattern.test(heading))?.[0];

// Traces, if they head foods. "May" could be a month.
const PERHAPS = words('may, maybe, mc, possible, possibly, mungkin');

const NOT_ALLERGENS = words(
  'no, nomor, id, qty, spicy, hot, pedas, new, baru, signature, popular, best seller, recommended, active, aktif, checked, reviewed, verified',
);

const LETTER = /\p{L}/u;

/**
 * Judges the columns whose headings meant nothing by their cells: `see` each row, then `settle`.
 * One that speaks of allergens is read as remarks, and one of marks in a matrix as part of it.
 */
export function judgeColumns(columns) {
  const unknown = columns.flatMap((column, index) =>
    column.field ? [] : { column, index, isFilled: false, speaks: false, hasOnlyMarks: true },
  );
  const hasMatrix = columns.some(({ field }) => field === 'ticks');

  function see(cells) {
    for (const each of unknown) {
      const cell = readParagraphs(cells[each.index] ?? '');
      if (!cell) continue;
      each.isFilled = true;
      each.speaks ||= LETTER.test(cell) && speaksOfAllergens(cell);
      each.hasOnlyMarks &&= cell === '?' || Boolean(markOf(cell));
    }
  }

  function fieldOf({ column: { heading }, isFilled, speaks, hasOnlyMarks }) {
    if (!isFilled) return null;
    if (speaks && PERHAPS.includes(wordKey(heading))) return 'mayContain';
    if (speaks || speaksOfAllergens(heading)) return 'remarks';
    return hasMatrix && hasOnlyMarks && !NOT_ALLERGENS.includes(wordKey(heading)) ? 'ticks' : null;
  }

  function settle() {
    for (const each of unknown) each.column.field = fieldOf(each);
  }

  return { see, settle };
}
