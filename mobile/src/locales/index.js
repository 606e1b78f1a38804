import { ENGLISH } from '@concierge/rules/english/index';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en, id } from './atStart';
import { deviceLanguage } from './deviceLanguage';

// Older Android phones report Indonesian by its former code.
const deviceIsIndonesian = ['id', 'in'].includes(deviceLanguage);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: { errors: { ...ENGLISH } } } },
  lng: deviceIsIndonesian ? 'id' : 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Takes each language's strings by area. Any area may add words to the shared `errors`. */
export function addStrings(languages) {
  for (const [language, areas] of Object.entries(languages)) {
    const errors = Object.assign({}, ...Object.values(areas).map((area) => area.errors));
    i18n.addResourceBundle(language, 'translation', { ...areas, errors }, true);
  }
}

addStrings({ en, id });
