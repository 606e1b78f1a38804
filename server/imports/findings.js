import { inEnglish } from '@concierge/rules/faults';

const MOST_PROBLEMS_LISTED = 100;
const MOST_NAMES_NOTED = 20;
const LONGEST_QUOTE = 80;

export const shortened = (value) => String(value).slice(0, LONGEST_QUOTE);

/** `priceIdr` is "price", `fullName` "full name" and `contains_milk` "contains milk". */
export const inWords = (key) =>
  key
    .replace(/Idr$/, '')
    .replace(/_|(?=[A-Z])/g, ' ')
    .toLowerCase();

/** A finding with its English, which is in `rules/english/imports.js`. */
export function withMessage(finding) {
  const { code, field, foods, most } = finding;
  const message = inEnglish(`import_${code}`, {
    ...finding,
    field: field && inWords(field),
    foods: foods?.map(inWords).join(', '),
    most: most?.toLocaleString('en'),
  });
  return { ...finding, message };
}

/** Thrown by whatever reads a cell, with the `code` of its problem. */
export class BadCell {
  constructor(code, details) {
    this.code = code;
    this.details = details;
  }
}

/** What an import has to say: `problems` stop it, and `notes` don't. */
export class Findings {
  problems = [];
  problemCount = 0;
  notes = [];

  constructor(columns) {
    this.columns = columns;
  }

  columnOf(field) {
    return this.columns.find((column) => column.field === field);
  }

  problem(code, { field, value = '', ...details } = {}) {
    if (++this.problemCount > MOST_PROBLEMS_LISTED && details.row) return;
    const column = field && this.columnOf(field);
    const problem = {
      code,
      field,
      column: column && (column.heading || column.letter),
      value: shortened(value),
      ...details,
    };
    this.problems.push(problem.message ? problem : withMessage(problem));
  }

  note(code, details) {
    this.notes.push(withMessage({ code, ...details }));
  }

  /** One note for all of `list`, which names the first few. */
  noteList(code, list, details) {
    if (list.length === 0) return;
    const more = list.length > MOST_NAMES_NOTED ? '…' : '';
    const names = list.slice(0, MOST_NAMES_NOTED).join(', ') + more;
    this.note(code, { count: list.length, names, ...details });
  }

  noteCount(code, count) {
    if (count > 0) this.note(code, { count });
  }
}
