import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/describeError';
import { foodName, needList, otherFoodName, tagName } from '../../components/dietary/words';
import { describeConsequence } from '../../components/staff/consequences';
import { useFormat } from '../../hooks/useFormat';
import { languageName } from '../../utils/languageName';

export const namesCounted = (counts) => Object.keys(counts).filter((name) => counts[name] > 0);

/** Puts the entries of an import's report into words, as a `Row`'s title and subtitle. */
export function useImportWords() {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const fieldName = (field) => languageName(t, field) ?? t(`imports.fields.${field}`);
  const tagList = (tags) => tags.map((tag) => tagName(t, tag)).join(', ');
  const otherFoods = (entries) => entries.map((entry) => otherFoodName(t, entry)).join(', ');
  const formats = {
    priceIdr: format.money,
    checkIn: format.date,
    checkOut: format.date,
    tags: tagList,
    otherIngredients: otherFoods,
    otherAllergies: otherFoods,
    dietary: (needs) => needList(t, needs),
    status: (status) => t(`imports.statuses.${status}`),
  };

  function show(field, value) {
    if (typeof value === 'boolean') return t(value ? 'imports.yes' : 'imports.no');
    if (value == null || value.length === 0) return t('imports.none');
    return formats[field]?.(value) ?? value;
  }

  // A dish's tags come from its columns of allergens as well as diets.
  const changeName = (field) => (field === 'tags' ? t('imports.dishTags') : fieldName(field));
  const stated = ({ field, to }) => `${changeName(field)}: ${show(field, to)}`;

  function gainsAndLosses({ field, from, to }) {
    const gained = to.filter((each) => !from.includes(each));
    const lost = from.filter((each) => !to.includes(each));
    return Object.entries({ gained, lost })
      .filter(([, list]) => list.length > 0)
      .map(([name, list]) => t(`imports.${name}`, { list: show(field, list) }));
  }

  function changed({ field, from, to }) {
    if (from == null) return stated({ field, to });
    if (Array.isArray(from)) return gainsAndLosses({ field, from, to });
    return `${changeName(field)}: ${show(field, from)} → ${show(field, to)}`;
  }

  const changeLines = (changes) =>
    changes.flatMap((change) => {
      const whose = change.guest && change.field !== 'name' ? `${change.guest} · ` : '';
      return [changed(change)].flat().map((line) => whose + line);
    });

  const datesIn = ({ checkIn, checkOut }) =>
    checkIn && checkOut && { checkIn: format.date(checkIn), checkOut: format.date(checkOut) };

  function sentence({ code, field, claim, tag, foods, most, fault, ...details }) {
    if (fault) return describeError({ ...fault, ...datesIn(fault) });
    return describeError({
      ...details,
      ...datesIn(details),
      code: `import_${code}`,
      field: field && fieldName(field),
      ...(claim && { claim: tagName(t, claim), tag: tagName(t, tag) }),
      foods: foods?.map((food) => foodName(t, food).toLowerCase()).join(', '),
      most: most?.toLocaleString(i18n.language),
    });
  }

  return {
    result: (counts) =>
      namesCounted(counts)
        .map((name) => t(`imports.results.${name}`, counts))
        .join(', '),
    sentence,
    addition({ title, changes }) {
      const [named] = title.split(' · ');
      const others = changes.filter(({ to }) => to !== named);
      return { title, subtitle: others.map(stated).join('\n') };
    },
    change: ({ title, changes }) => ({ title, subtitle: changeLines(changes).join('\n') }),
    changeLines,
    consequence: (each) => describeConsequence(each, { t, format }),
    leftOut: (entry) => ({
      title: `${t('imports.row', { row: entry.row })} · ${entry.title}`,
      subtitle: sentence(entry),
    }),
    removal: ({ title, tags }) => `${title}: ${tagList(tags)}`,
    unreviewed: (dish) => ({ title: dish.title, subtitle: sentence(dish) }),
    problem: (problem) => ({
      title: [
        problem.row ? t('imports.row', { row: problem.row }) : t('imports.wholeFile'),
        problem.column,
      ]
        .filter(Boolean)
        .join(' · '),
      subtitle: sentence(problem),
    }),
  };
}
