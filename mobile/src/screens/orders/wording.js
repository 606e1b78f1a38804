import { hoursAt } from '@concierge/rules/menu/hours';
import { resortText } from '../../stores/glossary';
import { givenName } from '../../utils/givenName';

/** "Open until 22:00", "Opens at 18:00", and the like. */
export function hoursLabel(t, outlet, time) {
  const { isOpen, changesAt } = hoursAt(outlet, time);
  if (!changesAt) return t(isOpen ? 'menu.hours.always' : 'menu.hours.closed');
  return t(isOpen ? 'menu.hours.until' : 'menu.hours.opensAt', { time: changesAt });
}

export const problemLabel = (t, { reason, optionName, said }) =>
  t(`menu.problem.${reason}`, { option: resortText(optionName), said });

/** One line for each dish: "Mango lassi · Sold out". */
export const problemList = (t, problems) =>
  [
    ...new Set(
      problems.map((each) => `${resortText(each.name) ?? '?'} · ${problemLabel(t, each)}`),
    ),
  ].join('\n');

/** One line for each dish, with the price that the guest saw and today's. */
export function priceChangeList(lines, { t, format }) {
  const changes = lines.map(({ name, seenPriceIdr, unitPriceIdr }) =>
    t('orders.prices.line', {
      name: resortText(name),
      was: format.money(seenPriceIdr),
      now: format.money(unitPriceIdr),
    }),
  );
  return [...new Set(changes)].join('\n');
}

/** What sets a line apart from the plain dish: its options, who it is for and its note. */
export function lineDetails(t, { modifiers, forGuestId, note }, party) {
  const diner = party.find(({ id }) => id === forGuestId);
  return [
    modifiers.map(({ name }) => name).join(', '),
    diner && t('orders.forGuest', { name: givenName(diner.name) }),
    note && `“${note}”`,
  ].filter(Boolean);
}

export { dishList } from '../../utils/dishList';

export const countOf = (lines) => lines.reduce((count, { qty }) => count + qty, 0);

/** A tag scanned with no signal is known only by its code. */
export const spotLabel = (t, { label, tagCode }) =>
  resortText(label) ?? t('orders.scan.tag', { tagCode });

/** One of the usual reasons in the reader's language, and any other as the cook typed it. */
export const voidReasonLabel = (t, { voidCode, voidReason }) =>
  voidCode ? t(`orders.voidReasons.${voidCode}`) : voidReason;

export const placeLabel = (t, { villaNumber, label }) =>
  villaNumber ? t('common.villa', { number: villaNumber }) : resortText(label);

export const takenByLabel = (t, { takenBy }) =>
  takenBy && t('orders.takenBy', { name: givenName(takenBy) });
