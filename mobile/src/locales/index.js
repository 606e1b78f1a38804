import './plurals';
import { chooseLanguage } from '@concierge/rules/languages';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { fetchStrings, stringsAtStart } from './files';
import { phoneLanguages } from './phoneLanguages';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {},
  lng: chooseLanguage(phoneLanguages),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

const loads = new Map();

/** Any area may add words to the shared `errors`. */
function addStrings(language, areas) {
  const errors = Object.assign({}, ...Object.values(areas).map((area) => area.errors));
  i18n.addResourceBundle(language, 'translation', { ...areas, errors }, true, true);
}

for (const [language, areas] of Object.entries(stringsAtStart))
  loads.set(language, Promise.resolve(addStrings(language, areas)));

/** Resolves once `t` can answer in this language. After a failure, the next call tries afresh. */
export function loadLanguage(language) {
  if (!loads.has(language)) {
    const load = fetchStrings(language).then((areas) => addStrings(language, areas));
    load.catch(() => loads.delete(language));
    loads.set(language, load);
  }
  return loads.get(language);
}

/** A name for the middle of a sentence, where German alone keeps a noun's capital. */
export const midSentence = (name) => (i18n.language === 'de' ? name : name.toLowerCase());
