import { chooseLanguage } from '@concierge/rules/languages';
import { useTranslation } from 'react-i18next';
import { i18n, loadLanguage } from '../locales';
import { phoneLanguages } from '../locales/phoneLanguages';
import { backoffMs } from '../services/backoff';
import { useDevice } from './device';
import { onSessionChange } from './session';

const RETRY = { firstMs: 500, longestMs: 5_000 };

let role;

const wanted = () => chooseLanguage([useDevice.getState().language, ...phoneLanguages], role);

async function applyLanguage() {
  const language = wanted();
  await loadLanguage(language);
  if (language === wanted() && language !== i18n.language) await i18n.changeLanguage(language);
}

/** Nothing can be drawn without words, so this waits for as long as they take to arrive. */
export async function startLanguage(failures = 0) {
  try {
    await applyLanguage();
  } catch {
    await new Promise((resolve) => setTimeout(resolve, backoffMs(failures + 1, RETRY)));
    await startLanguage(failures + 1);
  }
}

function applyFor(person) {
  role = person?.role;
  return applyLanguage();
}

onSessionChange({ open: applyFor, close: () => applyFor(null) });

useDevice.subscribe(({ language }, before) => {
  if (language !== before.language) applyLanguage().catch(() => {});
});

export const useLanguage = () => useTranslation().i18n.language;

/** Rejects, and changes nothing, if the language can't be fetched. */
export async function setLanguage(language) {
  await loadLanguage(language);
  useDevice.setState({ language });
}
