import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { i18n } from '../locales';
import { fonts, type } from '.';

// The typeface has only Latin letters, and what a phone puts in its place is never bold.
const inSystemFont = StyleSheet.create(
  Object.fromEntries(
    Object.entries(type).map(([variant, { fontFamily, ...face }]) => [
      variant,
      { ...face, fontWeight: fontFamily === fonts.bold ? '700' : '400' },
    ]),
  ),
);
const HYPHENATED = { android_hyphenationFrequency: 'normal' };

const SCRIPTS = {
  de: { lineBreaks: HYPHENATED },
  ru: { faces: inSystemFont, lineBreaks: HYPHENATED },
  zh: { faces: inSystemFont, lineBreaks: { lineBreakStrategyIOS: 'standard' } },
  ja: { faces: inSystemFont, lineBreaks: { lineBreakStrategyIOS: 'standard' } },
  ko: { faces: inSystemFont, lineBreaks: { lineBreakStrategyIOS: 'hangul-word' } },
};

function subscribe(listener) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** The `faces` and `lineBreaks` that the reader's language needs, if they are not the usual. */
export const useScript = () => useSyncExternalStore(subscribe, () => SCRIPTS[i18n.language]);
