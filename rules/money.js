import { LANGUAGES } from './languages.js';

/** Whole rupiah, written by the app's language and never by the device's locale, on one line. */
export function formatIdr(amount, language) {
  const { thousand } = LANGUAGES.find(({ code }) => code === language) ?? LANGUAGES[0];
  const digits = (sample, separator) =>
    String(Math.abs(amount)).replace(/\B(?=(\d{3})+$)/g, separator);
  return (amount < 0 ? '−' : '') + thousand.replace(/1(.)000/, digits).replaceAll(' ', '\u00A0');
}
