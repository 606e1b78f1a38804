import { isTitle } from '@concierge/rules/guests/person';

// These may be part of a name, as "I" and "Ni" begin a Balinese one, but nobody is called by them.
const NOT_CALLED_BY = /^(i|ni|pak)\.?$/i;

/** What to call someone, from their full name. */
export function givenName(name) {
  const words = name.trim().split(/\s+/);
  return words.find((word) => !isTitle(word) && !NOT_CALLED_BY.test(word)) ?? words.at(-1);
}
