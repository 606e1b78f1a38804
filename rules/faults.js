// A fault is `{ code, ...details }`. The code names a sentence, and the details fill its blanks.

import { z } from 'zod';

import { ENGLISH } from './english/index.js';

/** `{{name}}` is a detail as it is, and `{{name, tag}}` a dietary tag in words. */
export const inEnglish = (code, details) =>
  (ENGLISH[code] ?? code).replace(/{{(\w+)(, tag)?}}/g, (blank, name, isTag) =>
    isTag ? details[name].replaceAll('_', ' ') : details[name],
  );

/** How a zod refinement fails. A rule that spans fields names the `field` to show it beside. */
export const fault = (code, { field, ...details } = {}) => ({
  path: field ? [field] : [],
  params: { code, ...details },
});

/** A zod check that text fits `pattern`. */
export const matching = (pattern, code) => z.stringFormat(code, pattern);

/** The fault of an issue that came from `fault` or `matching`. */
export const ownFault = ({ params, format }) => (format in ENGLISH ? { code: format } : params);

/** The fault of any zod issue. */
export function faultOf(issue) {
  const { code, origin, format, expected, input, minimum, maximum } = issue;
  const isText = origin === 'string';
  if (ownFault(issue)) return ownFault(issue);
  if (input === undefined || input === null || input === '') return { code: 'required' };
  if (code === 'too_small' && origin === 'array') return { code: 'choose_one' };
  if (code === 'too_small') return { code: isText ? 'too_short' : 'too_small', limit: minimum };
  if (code === 'too_big') return { code: isText ? 'too_long' : 'too_big', limit: maximum };
  if (code === 'invalid_value') return { code: 'choose_one' };
  if (['number', 'int'].includes(expected)) return { code: 'whole_number' };
  return {
    code: ['email', 'date', 'time'].includes(format) ? `${format}_format` : 'invalid_value',
  };
}
