import { existsSync, readFileSync } from 'node:fs';

import { LANGUAGE_CODES } from '@concierge/rules/languages';

function readWords(language) {
  const file = new URL(`../mobile/src/locales/${language}/mail.json`, import.meta.url);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : undefined;
}

const WORDS = new Map(LANGUAGE_CODES.map((language) => [language, readWords(language)]));

const lookUp = (language, key) =>
  key.split('.').reduce((words, part) => words?.[part], { mail: WORDS.get(language) });

/** Gives `say(key, values)` for the strings of `mail.json`, in English if the language is unknown. */
export const mailWords = (language) => (key, values) =>
  (lookUp(language, key) ?? lookUp('en', key)).replace(/{{(\w+)}}/g, (blank, name) => values[name]);
