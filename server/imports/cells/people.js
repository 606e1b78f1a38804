import { isTitle } from '@concierge/rules/guests/person';

import { nameKey } from './text.js';

const PARTICLE = /(?<= )(Van|Von|Der|Den|De|Del|Della|Di|Da|Dos|La|Le|Bin|Binti)(?= )/g;

/** Hotel systems shout. A name in mixed case was typed with care, and is left alone. */
function recase(name) {
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name;
  return name
    .replace(
      /(\p{L})([\p{L}\p{M}]*)/gu,
      (_, first, rest) => first.toUpperCase() + rest.replaceAll('İ', 'i').toLowerCase(),
    )
    .replace(PARTICLE, (particle) => particle.toLowerCase());
}

function withoutTitle(name = '') {
  const parts = name.trim().split(' ');
  while (parts.length > 0 && (isTitle(parts[0]) || (parts[0] === '&' && isTitle(parts[1]))))
    parts.shift();
  return recase(parts.join(' '));
}

/**
 * `{name, lastName}` from whichever name columns a row has. A full name with no comma doesn't say
 * which part is the family's (Li Na, José Núñez García), so all of it serves as the last name.
 */
export function toPerson({ fullName = '', firstName, lastName }) {
  const [beforeComma, afterComma] = fullName.split(',');
  if (afterComma === undefined && !lastName) {
    const name = withoutTitle(fullName || firstName);
    return { name, lastName: name };
  }

  const family = recase(lastName ?? beforeComma.trim());
  const given = withoutTitle(firstName ?? afterComma ?? fullName);
  // Beside a column of last names, "Name" may hold the whole name or just the first.
  const isWhole =
    given === family ||
    (!firstName && ` ${given} `.toLowerCase().includes(` ${family} `.toLowerCase()));
  const name = isWhole ? given : `${given} ${family}`.trim();
  return { name, lastName: family || name };
}

/** The same for one person, whichever way round their name is written. */
export const personKey = (name) => name.split(/[\s-]/).map(nameKey).sort().join(' ');

const MOST_LETTERS_MISTYPED = 2;

/** What is left of `items` once each of `others` has taken its like. */
function leftOver(items, others) {
  const left = [...items];
  for (const other of others) if (left.includes(other)) left.splice(left.indexOf(other), 1);
  return left;
}

/** Whether two `personKey`s differ by no more than a slip of the keys, or by added names. */
export function isRespelling(one, other) {
  const [words, otherWords] = [one.split(' '), other.split(' ')];
  const [own, others] = [
    leftOver(words, otherWords).join(''),
    leftOver(otherWords, words).join(''),
  ];
  if (!own || !others) return true;
  const mistyped = leftOver(own, others).length + leftOver(others, own).length;
  return mistyped <= MOST_LETTERS_MISTYPED && mistyped < Math.min(own.length, others.length);
}
