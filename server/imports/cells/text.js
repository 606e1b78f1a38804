import { stripVTControlCharacters } from 'node:util';

import { email } from '@concierge/rules/fields';

import { BadCell } from '../findings.js';

const NEEDS_MORE_THAN_TRIMMING = /[^ -~]| {2}/;

/** A cell as text, without stray spaces and unseen characters. A workbook's date stays a `Date`. */
export function tidyCell(cell) {
  if (cell instanceof Date) return cell;
  const text = String(cell ?? '');
  if (!NEEDS_MORE_THAN_TRIMMING.test(text)) return text.trim();
  return stripVTControlCharacters(text)
    .normalize('NFC')
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .replace(/(?!\n)[\p{Cc}\u200b\u200e\u200f\u202a-\u202e]/gu, '')
    .trim();
}

const SAYS_NOTHING = /^([-–—?]+|n\/a)$/i;

export const withoutFiller = (cell = '') => (SAYS_NOTHING.test(cell) ? '' : cell);

const plainLetters = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** A keyword, whatever its case, accents, spaces and punctuation. */
export const wordKey = (text) => plainLetters(text).replace(/[^\p{L}\p{N}]/gu, '');

/** A name, as `wordKey` but keeping the signs that can tell two apart: "Sambal" and "Sambal +". */
export const nameKey = (text) => plainLetters(text).replace(/[\s'’"“”\-–]|\.(?!\d)/g, '');

/** The keys of a comma-separated list of words. */
export const words = (list) => list.split(',').map(wordKey);

/** A map from each listed word's key to its meaning, given `[meaning, list]` pairs. */
export const glossary = (entries) =>
  new Map(entries.flatMap(([meaning, list]) => words(list).map((word) => [word, meaning])));

export const readParagraphs = (cell) =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : cell;

export const readText = (cell) => readParagraphs(cell).replace(/\s{2,}|\n/g, ' ');

export function readWord(cell, known, problem) {
  const meaning = known.get(wordKey(readText(cell)));
  if (meaning === undefined) throw new BadCell(problem);
  return meaning;
}

const YES_OR_NO = glossary([
  [true, 'yes, y, true, 1, available, active, ya, ada, tersedia, aktif'],
  [false, 'no, n, false, 0, sold out, unavailable, inactive, tidak, habis, tidak aktif, nonaktif'],
]);

export const readYesOrNo = (cell) => readWord(cell, YES_OR_NO, 'not_yes_or_no');

/** Undoes what a spreadsheet does to an identifier that it takes for a quantity, where it can. */
export const asTyped = (cell) =>
  readText(cell)
    .normalize('NFKC')
    .replace(/^'|^="(.*)"$/, '$1')
    .replace(/^(\d+)[.,]00?$/, '$1')
    .replace(/^(\d)[.,]?(\d*)e\+(\d+)$/i, (written, first, rest, exponent) =>
      rest.length === Number(exponent) ? first + rest : written,
    );

/** What systems write where an identifier is yet to be given. */
export const isPlaceholder = (cell) =>
  /^(nan|null|inf|infinity|tb[acd]|unassigned|not assigned|belum ada|)$/i.test(asTyped(cell));

export function readCode(cell) {
  const code = asTyped(cell);
  if (/^\d[.,]?\d*e\+\d+$|^\d[.,]\d+e\d+$/i.test(code)) throw new BadCell('lost_digits');
  if (isPlaceholder(cell)) throw new BadCell('empty');
  return /^[1-9]\d{0,2}([., ]\d{3})+$/.test(code) ? code.replace(/\D/g, '') : code;
}

/** Each address in a cell, once. */
export function readEmails(cell) {
  const written = readText(cell)
    .split(/[;,\s]+/)
    .filter(Boolean);
  const addresses = written.map((each) => email.safeParse(each.replace(/^mailto:/i, '')).data);
  if (!addresses.every(Boolean)) throw new BadCell('bad_email');
  return [...new Set(addresses)];
}
