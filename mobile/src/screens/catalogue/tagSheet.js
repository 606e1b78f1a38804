import { colors } from '../../theme';
import { escapeHtml } from '../../utils/escapeHtml';
import { logoHtml } from '../../utils/logoHtml';

// Nine tags to a page, on A4 or US Letter.
const STYLE = `
  @page { margin: 10mm }
  body { margin: 0; font-family: system-ui, sans-serif; color: ${colors.navy}; font-size: 0 }
  section { display: inline-grid; align-content: center; vertical-align: top; box-sizing: border-box; width: 62mm;
    min-height: 84mm; padding: 3mm 4mm; border: 0.2mm dashed ${colors.outline}; text-align: center;
    break-inside: avoid; overflow-wrap: anywhere }
  h1, p { margin: 0 }
  h1 { margin-top: 1mm; font-size: 15pt }
  p { font-size: 9pt }
  svg { display: block; width: 44mm; height: 44mm; margin: 0 auto }
  img ~ svg { width: 38mm; height: 38mm }
  .resort { font-size: 7pt; font-weight: 700; letter-spacing: 0.15em; text-transform: uppercase;
    color: ${colors.orangeText} }
  .code { margin-top: 1mm; font: 700 14pt ui-monospace, monospace; letter-spacing: 0.12em }`;

export function tagSheetHtml(tags, { resort, caption }) {
  const toSection = (tag) => `
    <section>
      ${logoHtml(resort, 7)}
      <p class="resort">${escapeHtml(resort.name)}</p>
      <h1>${escapeHtml(tag.label)}</h1>
      <p>${escapeHtml(tag.area)}</p>
      ${tag.qrSvg}
      <p>${escapeHtml(caption)}</p>
      <p class="code">${escapeHtml(tag.tagCode)}</p>
    </section>`;
  return `<!doctype html><meta charset="utf-8"><title>${escapeHtml(resort.name)}</title>
    <style>${STYLE}</style>${tags.map(toSection).join('')}`;
}
