import { i18n, loadLanguage } from '../../locales';
import { colors } from '../../theme';
import { escapeHtml } from '../../utils/escapeHtml';
import { createFormat } from '../../utils/format';
import { guestLabel } from '../../utils/guestLabel';
import { PAPER_STYLE } from '../../utils/paperStyle';
import { guestLineTitle } from './lineTitles';

const STYLE = `${PAPER_STYLE}
  main { max-width: 180mm; margin: 0 auto; padding: 6mm }
  h1 { margin: 1mm 0 3mm; color: ${colors.navy}; font-size: 20pt }
  table { width: 100%; margin: 8mm 0 4mm; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { padding: 2mm; border-bottom: 0.2mm solid ${colors.line}; text-align: left; vertical-align: top; overflow-wrap: break-word }
  tr > :last-child { text-align: right; font-variant-numeric: tabular-nums }
  .total th { border-top: 0.4mm solid ${colors.navy}; border-bottom: 0; color: ${colors.navy}; font-size: 12pt }`;

/** A stay's bill on paper. It is for the guest, so its language doesn't follow the desk's. */
export async function statementHtml({ stay, charges, totalIdr }, { resort, language, now }) {
  await loadLanguage(language);
  const t = i18n.getFixedT(language);
  const format = createFormat({ utcOffset: resort.utcOffset, language, t });
  const say = (key, values) => escapeHtml(t(key, values));
  const toRow = (charge) => `<tr>
    <td>${escapeHtml(format.dateTime(charge.createdAt))}</td>
    <td>${escapeHtml(guestLineTitle(t, charge))}<p class="small">${escapeHtml(charge.description)}</p></td>
    <td>${format.money(charge.amountIdr)}</td></tr>`;

  return `<!doctype html><html lang="${language}"><meta charset="utf-8"><title>${say('charges.guest.print.title')}</title>
    <style>${STYLE}</style>
    <main>
      <p class="resort">${escapeHtml(resort.name)}</p>
      <h1>${say('charges.guest.print.title')}</h1>
      <p><b>${escapeHtml(guestLabel(t, stay))}</b> · ${say('common.villa', { number: stay.villaNumber })}</p>
      <p>${escapeHtml(`${format.date(stay.checkIn)} – ${format.date(stay.checkOut)}`)}</p>
      <table>
        <thead><tr><th>${say('charges.guest.print.date')}</th><th>${say('charges.guest.print.item')}</th><th>${say('charges.guest.print.amount')}</th></tr></thead>
        ${charges.map(toRow).join('')}
        <tr class="total"><th colspan="2">${say('charges.guest.print.total')}</th><th>${format.money(totalIdr)}</th></tr>
      </table>
      <p class="small">${say('charges.guest.covers')}</p>
      <p class="small">${say('charges.guest.print.asOf', { when: format.dateTime(now) })}</p>
    </main>`;
}
