import { createHash } from 'node:crypto';

import { inEnglish } from '@concierge/rules/faults';

const MOST_PROBLEMS_LISTED = 100;
const MOST_LEFT_OUT_LISTED = 500;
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
  const { code, field, claim, tag, foods, most } = finding;
  const message = inEnglish(`import_${code}`, {
    ...finding,
    field: field && inWords(field),
    ...(claim && { claim: inWords(claim), tag: inWords(tag) }),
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

const digest = (value) =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 8);

/** What an import has to say: `problems` and unanswered `questions` stop it, and the rest doesn't. */
export class Findings {
  problems = [];
  problemCount = 0;
  notes = [];
  questions = [];
  leftOut = [];
  leftOutCount = 0;
  consequences = [];
  #asked = new Set();

  /** `yes` and `no` are the ids of answered questions. `accepted` is a preview's `consequencesId`. */
  constructor(columns, { yes = [], no = [], accepted } = {}) {
    this.columns = columns;
    this.answers = new Map([...yes.map((id) => [id, true]), ...no.map((id) => [id, false])]);
    this.accepted = accepted;
  }

  /**
   * The answer, or undefined until there is one. The id stands for the question's words and the
   * record that it is `about`, so an answer holds only for what was read, in whichever row.
   */
  ask(code, { row, about, ...details }) {
    const id = digest([code, about, details]);
    const answer = this.answers.get(id);
    if (this.#asked.has(id)) return answer;
    this.#asked.add(id);
    if (answer === undefined) this.problem(code, { row, questionId: id, ...details });
    if (answer !== undefined || this.problemCount <= MOST_PROBLEMS_LISTED)
      this.questions.push(withMessage({ id, row, code, ...details, answer }));
    return answer;
  }

  get awaitsAnswer() {
    return this.questions.some(({ answer }) => answer === undefined);
  }

  /** A row that can't be used yet. */
  leaveOut(code, row, title, details) {
    if (++this.leftOutCount <= MOST_LEFT_OUT_LISTED)
      this.leftOut.push(withMessage({ row, title, code, ...details }));
  }

  /** What the import cancels or closes, which must be what the preview showed. */
  lose(consequences) {
    this.consequences = consequences;
    if (this.accepted && consequences.length > 0 && this.accepted !== this.consequencesId)
      this.problem('more_consequences');
  }

  get consequencesId() {
    return digest(this.consequences.map(({ id }) => id).sort());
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
