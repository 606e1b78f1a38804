import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { id } from './id';

/** Any area may add words for its own error codes to the shared `errors`. */
const withErrors = (areas) => ({
  translation: {
    ...areas,
    errors: Object.assign({}, ...Object.values(areas).map((area) => area.errors)),
  },
});

// Older Android phones report Indonesian by its former code.
const deviceIsIndonesian = ['id', 'in'].includes(getLocales()[0]?.languageCode);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: withErrors(en), id: withErrors(id) },
  lng: deviceIsIndonesian ? 'id' : 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
