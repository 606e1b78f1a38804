import { flagsFor, serving, worstOf } from '@concierge/rules/dietary/verdict';
import { groupBy } from '@concierge/rules/groupBy';
import { isOpenAt } from '@concierge/rules/menu/hours';
import { defaultOptionIds } from '@concierge/rules/menu/pricing';
import { matcherFor, searchTextOf } from '@concierge/rules/menu/search';
import { onceEach } from '@concierge/rules/onceEach';
import { useMemo } from 'react';

const searchTextFor = onceEach(searchTextOf);

const conflictsWith = (party, item) =>
  worstOf(flagsFor(party, serving(item, defaultOptionIds(item)))) === 'conflict';

/** Every row that an outlet can show, made once, so that one that outlasts a filter is not redrawn. */
function arrange(outlet, items) {
  const dishes = items.filter(({ outletId }) => outletId === outlet.id);
  const bySection = groupBy(dishes, (item) => item.section?.toLowerCase() ?? '');
  const counts = { outlet: 0, section: 0, dish: 0 };
  const row = (type, fields) => ({ type, place: `${type} ${counts[type]++}`, outlet, ...fields });
  return {
    outlet,
    heading: row('outlet'),
    sections: [...new Map([['', []], ...bySection])].map(([section, items]) => ({
      heading: section && row('section', { title: items[0].section }),
      dishes: items.map((item) => row('dish', { item })),
    })),
  };
}

// concat is several times quicker than flatMap over thousands of rows.
const under = (heading, lists) => {
  const rows = [].concat(...lists);
  return heading && rows.length > 0 ? [heading].concat(rows) : rows;
};

const shownRows = ({ heading, sections }, isShown) =>
  under(
    heading,
    sections.map((section) => under(section.heading, [section.dishes.filter(isShown)])),
  );

/** The flat list of outlet headings, section headings and dishes, with open outlets first. */
export function useMenuRows({ menu, party, time, filters }) {
  const arranged = useMemo(() => menu.outlets.map((outlet) => arrange(outlet, menu.items)), [menu]);
  const conflicts = useMemo(() => onceEach((item) => conflictsWith(party, item)), [party]);

  return useMemo(() => {
    const { outletId, search, hideConflicts } = filters;
    const matches = matcherFor(search);
    const isShown = ({ item }) =>
      (!search || matches(searchTextFor(item))) && !(hideConflicts && conflicts(item));
    const outlets = arranged
      .filter(({ outlet }) => !outletId || outlet.id === outletId)
      .sort((a, b) => isOpenAt(b.outlet, time) - isOpenAt(a.outlet, time));
    return [].concat(...outlets.map((each) => shownRows(each, isShown)));
  }, [arranged, conflicts, time, filters]);
}
