import { spaceCode } from '@concierge/rules/codes';
import { i18n, loadLanguage } from '../../locales';
import { colors } from '../../theme';
import { escapeHtml } from '../../utils/escapeHtml';
import { createFormat } from '../../utils/format';
import { logoHtml } from '../../utils/logoHtml';
import { PAPER_STYLE } from '../../utils/paperStyle';

const STYLE = `${PAPER_STYLE}
  main { display: grid; align-content: center; box-sizing: border-box; width: 105mm; min-height: 148mm; margin: 0 auto; padding: 10mm; text-align: center;
    border: 0.3mm solid ${colors.navy}; border-radius: 6mm; overflow-wrap: anywhere }
  h1 { margin: 2mm 0 1mm; color: ${colors.navy}; font-size: 19pt; line-height: 1.2 }
  p { text-wrap: balance }
  svg { display: block; width: 40mm; height: 40mm; margin: 5mm auto 4mm }
  .code { margin: 5mm 0 2mm; padding-top: 4mm; border-top: 0.2mm solid ${colors.line}; color: ${colors.navy};
    font-size: 22pt; font-weight: 700; letter-spacing: 0.12em }
  .small { margin-top: 1mm }`;

/**
 * An A6 card. `card` is the server’s reply, with its QR code as SVG. It names nobody: the last name
 * is the other half of the sign-in, so a card left on a sun bed is not enough to get in. It is for
 * the guest, so its language doesn't follow the desk's.
 */
export async function welcomeCardHtml({ card, stay, resort, language }) {
  await loadLanguage(language);
  const t = i18n.getFixedT(language);
  const format = createFormat({ utcOffset: resort.utcOffset, language, t });
  const say = (key, values) => escapeHtml(t(key, values));
  return `<!doctype html><html lang="${language}"><meta charset="utf-8"><title>${say('stays.card.welcome')}</title>
    <style>${STYLE}</style>
    <main>
      ${logoHtml(resort, 14)}
      <p class="resort">${escapeHtml(resort.name)}</p>
      <h1>${say('stays.card.welcome')}</h1>
      <p>${say('common.home.stay', { villa: stay.villaNumber, day: format.day(stay.checkOut) })}</p>
      ${card.qrSvg}
      <p>${say('stays.card.scan')}</p>
      <p class="code">${escapeHtml(spaceCode(card.code))}</p>
      <p class="small">${say('stays.card.orType', { address: card.address })}</p>
      <p class="small">${say('stays.card.keepSafe')}</p>
    </main>`;
}
