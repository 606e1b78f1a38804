import { groupBy } from '@concierge/rules/groupBy';

import { nameKey } from '../cells/text.js';

const keyOf = (...names) => names.map((name) => nameKey(name ?? '')).join('\n');

/** Rows with the same key are about one dish. */
export const placeKey = ({ outlet, section, name }) => keyOf(outlet, section, name);

const joined = (...names) => names.filter(Boolean).join(' · ');

/**
 * Gives `find(record)`: the `{dish, outletId, title}` that a row is about, with no `dish` if it is
 * new. A row that could mean several, or can't make the dish that it names, is a problem.
 */
export function dishFinder(dishes, outlets, records, findings) {
  const outletsById = new Map([...outlets.values()].map((outlet) => [outlet.id, outlet]));
  const outletOf = (dish) => outletsById.get(dish.outletId);
  const ownKey = ({ outlet, name }) => keyOf(outlet, name);
  const listed = groupBy(records, ownKey);
  const stored = groupBy(dishes.filter(outletOf), (dish) =>
    keyOf(findings.columnOf('outlet') && outletOf(dish).name, dish.name),
  );

  function preferringOnSale(list) {
    const onSale = list.filter((dish) => !dish.archived && !outletOf(dish).archived);
    return onSale.length > 0 ? onSale : list;
  }

  return (record) => {
    const { row, name, section, priceIdr } = record;
    const namesakes = stored.get(ownKey(record)) ?? [];
    const isListedOnce = listed.get(ownKey(record)).length === 1;
    const inSection = namesakes.filter((dish) => keyOf(dish.section) === keyOf(section));
    const anywhere = preferringOnSale(namesakes);
    const canBeAdded = record.outlet && priceIdr !== undefined;
    // The only dish of a name is that dish, whichever section the file puts it in.
    const ignoresSection =
      isListedOnce &&
      (!section || (inSection.length === 0 && (anywhere.length === 1 || !canBeAdded)));
    const matches = ignoresSection ? anywhere : preferringOnSale(inSection);

    const cell = { row, field: 'name', value: name };
    if (matches.length > 1) {
      const places = matches.map((each) => joined(outletOf(each).name, each.section)).join(', ');
      return findings.problem('ambiguous_dish', { ...cell, places });
    }
    const [dish] = matches;
    if (!dish && !canBeAdded) return findings.problem('unknown_dish', cell);

    const outlet = dish ? outletOf(dish) : outlets.get(nameKey(record.outlet));
    const sharesName = !isListedOnce || namesakes.some((each) => each !== dish);
    const title = joined(dish?.name ?? name, sharesName && section, outlet.name);
    return { dish, outletId: outlet.id, title };
  };
}
