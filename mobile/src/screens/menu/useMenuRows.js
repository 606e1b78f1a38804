import { isOpenAt } from '@concierge/rules/hours';
import { matcherFor, searchTextOf } from '@concierge/rules/menuSearch';
import { defaultOptionIds } from '@concierge/rules/pricing';
import { flagsFor, serving, worstOf } from '@concierge/rules/verdict';
import { useMemo } from 'react';

const conflictsWith = (party, item) =>
  worstOf(flagsFor(party, serving(item, defaultOptionIds(item)))) === 'conflict';

/** Each outlet with its dishes, gathered under their sections. */
function arrange(menu, party) {
  const sectionsByOutlet = new Map(menu.outlets.map(({ id }) => [id, new Map([['', []]])]));
  for (const item of menu.items) {
    const sections = sectionsByOutlet.get(item.outletId);
    const section = item.section ?? '';
    if (!sections.has(section)) sections.set(section, []);
    sections.get(section).push({
      type: 'dish',
      key: item.id,
      item,
      searchText: searchTextOf(item),
      conflicts: conflictsWith(party, item),
    });
  }
  return menu.outlets.map((outlet) => ({ outlet, sections: [...sectionsByOutlet.get(outlet.id)] }));
}

function rowsOf({ outlet, sections }, isShown) {
  const rows = sections.flatMap(([title, dishes]) => {
    const shown = dishes.filter(isShown);
    const needsTitle = title && shown.length > 0;
    return needsTitle ? [{ type: 'section', key: outlet.id + title, title }, ...shown] : shown;
  });
  return rows.length > 0 ? [{ type: 'outlet', key: outlet.id, outlet }, ...rows] : [];
}

/** The flat list of outlet headings, section headings and dishes, with open outlets first. */
export function useMenuRows({ menu, party, time, outletId, search, hideConflicts }) {
  const arranged = useMemo(() => arrange(menu, party), [menu, party]);

  return useMemo(() => {
    const matches = matcherFor(search);
    const isShown = (dish) => matches(dish.searchText) && !(hideConflicts && dish.conflicts);
    return arranged
      .filter(({ outlet }) => !outletId || outlet.id === outletId)
      .sort((a, b) => isOpenAt(b.outlet, time) - isOpenAt(a.outlet, time))
      .flatMap((each) => rowsOf(each, isShown));
  }, [arranged, time, outletId, search, hideConflicts]);
}
