// No 0, O, 1, I or L, and no letter that passes for 2, 5 or 8 on a sun-bleached card.
const CODE_ALPHABET = '23456789ACDEFGHJKMNPQRTUVWXY';
const CODE_LENGTH = 8;

export const EMAIL_CODE = { digits: 6, validMinutes: 10, tries: 5, sends: 3 };

/** A sign-in or tag code. `randomBelow(n)` gives a secure random integer under n. */
export const randomCode = (randomBelow) =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomBelow(CODE_ALPHABET.length)]).join(
    '',
  );

/** A code as it is stored: case, spaces and dashes in what was typed don't matter. */
export const tidyCode = (typed) =>
  typed
    .normalize('NFKC')
    .replace(/[\s\-\u2010-\u2015]/g, '')
    .toUpperCase();

/** A code in two halves, as the welcome card prints it. */
export const spaceCode = (code) =>
  `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
