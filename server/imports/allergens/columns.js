import { readParagraphs, wordKey, words } from '../cells/text.js';
import { ABOUT_CHECKING, speaksOfAllergens, UNSURE } from './remarks.js';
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
  'no, nomor, id, qty, spicy, hot, pedas, new, baru, signature, popular, best seller, recommended, active, aktif',
);

const LETTER = /\p{L}/u;

const UNSEEN = {
  isFilled: false,
  speaks: false,
  isUnsure: false,
  hasOnlyFigures: true,
  hasOnlyMarks: true,
  hasTick: false,
};

/**
 * Judges the columns whose headings meant nothing by their cells: `see` each row, then `settle`.
 * One that speaks of allergens is read as remarks. In a file that can review a dish, so is one that
 * may cast doubt on it, and one of marks is read as part of a matrix.
 */
export function judgeColumns(columns) {
  const unknown = columns.flatMap((column, index) =>
    column.field ? [] : { column, index, ...UNSEEN },
  );
  const hasMatrix = columns.some(({ field }) => field === 'ticks');
  const canReview = hasMatrix || columns.some(({ field }) => field === 'allergens');

  function see(cells) {
    for (const each of unknown) {
      const cell = readParagraphs(cells[each.index] ?? '');
      if (!cell) continue;
      const mark = markOf(cell);
      each.isFilled = true;
      each.speaks ||= LETTER.test(cell) && speaksOfAllergens(cell);
      each.isUnsure ||= UNSURE.test(cell);
      each.hasOnlyFigures &&= /\d/.test(cell);
      each.hasOnlyMarks &&= cell === '?' || Boolean(mark);
      each.hasTick ||= mark === 'tick' || mark === 'cross';
    }
  }

  function fieldOf({ column: { heading }, ...cells }) {
    if (!cells.isFilled) return null;
    const key = wordKey(heading);
    if (PERHAPS.includes(key) && (cells.speaks || (canReview && !cells.hasOnlyFigures)))
      return 'mayContain';
    if (cells.speaks || speaksOfAllergens(heading)) return 'remarks';
    if (!canReview || NOT_ALLERGENS.includes(key)) return null;
    if (cells.isUnsure || ABOUT_CHECKING.test(heading)) return 'remarks';
    return cells.hasOnlyMarks && (hasMatrix || cells.hasTick) ? 'ticks' : null;
  }

  function settle() {
    for (const each of unknown) each.column.field = fieldOf(each);
  }

  return { see, settle };
}
