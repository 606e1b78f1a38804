import { readParagraphs } from './text.js';

const BETWEEN_CLAUSES = /[;\n.|()]/;
const BETWEEN_PHRASES = /[,•、，]|\s-\s/;
const BETWEEN_ITEMS = /[/&+]|(?:^|\s)(?:and|or|dan|atau)\s/i;

const partsOf = (text, separator) =>
  text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);

/** Clauses of phrases of items: "egg, soy and milk; nuts" is `[[[egg], [soy, milk]], [[nuts]]]`. */
export const clausesOf = (cell) =>
  partsOf(readParagraphs(cell).replaceAll('_', ' '), BETWEEN_CLAUSES).map((clause) =>
    partsOf(clause, BETWEEN_PHRASES).map((phrase) => partsOf(phrase, BETWEEN_ITEMS)),
  );
