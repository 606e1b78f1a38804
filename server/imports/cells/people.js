import { isTitle } from '@concierge/rules/guests/person';

const PARTICLES = 'Van|Von|Der|Den|De|Del|Della|Di|Da|Dos|La|Le|Bin|Binti';
const PARTICLE = new RegExp(`(?<= )(${PARTICLES})(?= )`, 'g');
const OPENS_WITH_PARTICLE = new RegExp(`^(${PARTICLES}) `, 'i');
// "Jr.", "PhD", and dotted degrees such as "S.E." and "M.Kom".
const SUFFIX =
  /^((jr|sr|ii|iii|iv|esq|phd|md|mba)\.?|(\p{L}{1,3}\. ?)+\p{L}{1,4}\.|\p{L}{1,2}\.\p{L}{1,4})$/iu;
const AND = /\s(?:&|and|dan)\s/i;
const FAMILY_NAME = new RegExp(` (((${PARTICLES}) )*\\S+)$`, 'i');
const UNNAMED =
  /^(family|guests?|partner|spouse|wife|husband|friends?|kids|children|sons?|co\.?|keluarga|istri|suami|teman|anak)$/i;

// Georgian has capitals, but never to begin a word.
const capital = (letter) =>
  /\p{Script=Georgian}/u.test(letter) ? letter.toLowerCase() : letter.toUpperCase();

/** Hotel systems shout. A name in mixed case was typed with care, and is left alone. */
function recase(name) {
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name;
  return name
    .replace(
      /(\p{L})([\p{L}\p{M}]*)/gu,
      (_, first, rest) => capital(first) + rest.replaceAll('İ', 'i').toLowerCase(),
    )
    .replace(PARTICLE, (particle) => particle.toLowerCase());
}

function withoutTitle(name = '') {
  const parts = name.trim().split(' ');
  while (parts.length > 0 && (isTitle(parts[0]) || (parts[0] === '&' && isTitle(parts[1]))))
    parts.shift();
  return recase(parts.join(' '));
}

const isSuffix = (part) => SUFFIX.test(part) && !isTitle(part.split(/[ .]/)[0]);

/** The parts between commas, each as `[name, ...suffixes]`. */
function partsOf(fullName) {
  const parts = [];
  for (const part of fullName.split(',').map((each) => each.trim())) {
    if (parts.length > 0 && isSuffix(part)) parts.at(-1).push(part);
    else parts.push([part]);
  }
  return parts;
}

/**
 * `{name, lastName}` from whichever name columns a row has. A full name with no comma doesn't say
 * which part is the family's (Li Na, José Núñez García), so all of it serves as the last name.
 */
export function toPerson({ fullName = '', firstName, lastName }) {
  const parts = partsOf(fullName);
  const [beforeComma, afterComma] = parts.map(([name]) => name);
  const withSuffixes = (name) => [name, ...parts.flatMap((part) => part.slice(1))].join(', ');
  if (afterComma === undefined && !lastName) {
    const name = withoutTitle(beforeComma || firstName);
    return { name: withSuffixes(name), lastName: name };
  }

  const family = recase(lastName ?? beforeComma);
  const given = withoutTitle(firstName ?? afterComma ?? beforeComma);
  // Beside a column of last names, "Name" may hold the whole name or just the first.
  const isWhole =
    given === family ||
    (!firstName && ` ${given} `.toLowerCase().includes(` ${family} `.toLowerCase()));
  const name = isWhole ? given : `${given} ${family}`.trim();
  return { name: withSuffixes(name), lastName: family || name };
}

const hasSeveralWords = (name) => withoutTitle(name.split(',')[0]).includes(' ');

function isLastNameFirst(name) {
  const [[family], [given] = []] = partsOf(name);
  return !family.includes(' ') && !isTitle(family) && Boolean(withoutTitle(given));
}

/**
 * "John and Jane Doe", or "John & Jane" beside a last name. It is `isLikely` two people unless no
 * family name is shared, or the word is "dan", which is a given name too.
 */
function coupleIn({ fullName = '', firstName, lastName }) {
  const parts = partsOf(fullName).map(([name]) => name);
  if (parts.filter((part) => !isTitle(part)).length > 2) return undefined;
  const written = firstName ?? parts[1] ?? parts[0];
  const names = written.split(AND).map((name) => withoutTitle(name));
  if (names.length < 2 || names.some((name) => !name || UNNAMED.test(name))) return undefined;

  const stated = lastName ?? (parts.length > 1 ? parts[0] : undefined);
  const family = stated ?? names.at(-1).match(FAMILY_NAME)?.[1];
  const isWhole = (name) => !stated && name.includes(' ');
  return {
    several: names.map((name) =>
      toPerson({ fullName: name, lastName: isWhole(name) ? undefined : family }),
    ),
    isCouple: true,
    isLikely: Boolean(family) && !/\sdan\s/i.test(written),
  };
}

/**
 * The ways to read a row's name: as `one` person, as `several`, or as either. "Ana Reyes, Bo Holm"
 * is written just as "Núñez García, José Luis" is.
 */
export function readingsOf(record) {
  const { fullName = '', firstName, lastName } = record;
  const one = [toPerson(record)];
  if (firstName || lastName) return { one, ...coupleIn(record) };
  const people = (names) => names.map((name) => toPerson({ fullName: name.trim() }));

  const listed = fullName.split(';').filter((name) => name.trim());
  if (listed.length > 1) return { several: people(listed) };

  const joined = fullName.split(AND);
  if (joined.length > 1 && joined.every(isLastNameFirst)) return { several: people(joined) };

  const names = joined
    .flatMap(partsOf)
    .map((part) => part.join(', '))
    .filter(Boolean);
  if (names.length < 2 || names.some(isTitle)) return { one };
  const areFull = names.every(hasSeveralWords);
  if (areFull && (names.length > 2 || AND.test(fullName))) return { several: people(names) };
  if (AND.test(fullName)) return { one, ...coupleIn(record) };

  const isListLike = fullName.includes(', ');
  const mayBeSeveral = names.length > 2 || (areFull && !OPENS_WITH_PARTICLE.test(fullName));
  return isListLike && mayBeSeveral ? { one, several: people(names) } : { one };
}
