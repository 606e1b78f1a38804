import { colors } from '../theme';

/** What a guest's printed pages share. Korean would otherwise break in the middle of a word. */
export const PAPER_STYLE = `
  @page { margin: 10mm }
  body { margin: 0; color: ${colors.ink}; font: 10pt/1.45 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif }
  :lang(ko) { word-break: keep-all }
  p { margin: 0 }
  .resort { color: ${colors.orangeText}; font-size: 8pt; font-weight: 700; letter-spacing: 0.16em; text-transform: uppercase }
  .small { color: ${colors.muted}; font-size: 8.5pt }`;
