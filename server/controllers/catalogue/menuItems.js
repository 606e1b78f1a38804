import { isDeepStrictEqual } from 'node:util';

import {
  applyDishEdit,
  isReviewOvertaken,
  outdatesReview,
} from '@concierge/rules/catalogue/dishEdits';
import { menuItemSchema } from '@concierge/rules/catalogue/records';
import { groupBy } from '@concierge/rules/groupBy';
import { optionsOf } from '@concierge/rules/menu/pricing';

import { allRows, findRow } from '../../models/rows.js';
import { conflict, forbidden, found, invalid } from '../../refusal.js';
import { announceMenuChange } from '../menu.js';
import { transaction } from '../transaction.js';
import { withTranslations } from '../translations/texts.js';
import { checkPhoto, recordSaver, uniqueField, withId } from './saveRecords.js';

export const withModifierIds = (dish) => ({
  ...dish,
  modifiers: dish.modifiers.map((group) => ({
    ...withId(group),
    options: group.options.map(withId),
  })),
});

/** Gives `spell(dish)`: its section as the outlet's other dishes write it, so that "mains" is "Mains". */
async function sectionSpellings(db) {
  const keyOf = ({ outletId, section }) => `${outletId} ${section.toLowerCase()}`;
  const sections = groupBy(
    (await allRows(db, 'menuItems')).filter((dish) => dish.section && !dish.archived),
    keyOf,
  );
  return (dish) => {
    if (!sections.has(keyOf(dish))) sections.set(keyOf(dish), [dish]);
    return (sections.get(keyOf(dish)).find(({ id }) => id !== dish.id) ?? dish).section;
  };
}

export const saveMenuItems = recordSaver({
  table: 'menuItems',
  schema: menuItemSchema,
  isOrdered: true,
  async prepare({ db }, { newOutletIds = [] } = {}) {
    const outlets = await allRows(db, 'outlets');
    const outletIds = new Set([...outlets.map((outlet) => outlet.id), ...newOutletIds]);
    const claimName = uniqueField(db, 'menuItems', {
      field: 'name',
      within: ['outletId', 'section'],
      code: 'dish_name_taken',
    });
    let spell;
    return async (row, before, { sameRecipe }) => {
      if (!outletIds.has(row.outletId)) throw invalid('outletId', 'unknown_outlet');
      await claimName(row, before);
      await checkPhoto(db, row, before);
      const dish = withModifierIds(row);
      if (dish.section && (dish.section !== before?.section || dish.outletId !== before.outletId)) {
        spell ??= await sectionSpellings(db);
        dish.section = spell(dish);
      }
      const needsReview = before && outdatesReview(dish, before, { sameRecipe });
      return needsReview ? { ...dish, allergensReviewed: false } : dish;
    };
  },
  afterwards: announceMenuChange,
});

function withoutKitchenMarks({
  available,
  tags,
  otherIngredients,
  allergensReviewed,
  modifiers,
  ...rest
}) {
  const unmarked = ({ available, tags, ...option }) => option;
  return {
    ...rest,
    modifiers: modifiers.map((group) => ({ ...group, options: group.options?.map(unmarked) })),
  };
}

/** The outlet's department may change what is sold out and what is in it; an admin, anything. */
export const editMenuItem = transaction(async (tx, { sameRecipe, ...edit }) => {
  const row = found(await findRow(tx.db, 'menuItems', edit.id));
  const [dish] = await withTranslations(tx.db, 'menuItems', [row]);
  const edited = applyDishEdit(dish, edit);

  if (!tx.actor.isAdmin) {
    const outlet = await findRow(tx.db, 'outlets', dish.outletId);
    if (outlet.department !== tx.actor.department) throw forbidden();
    if (!isDeepStrictEqual(withoutKitchenMarks(edited), withoutKitchenMarks(dish)))
      throw forbidden();
  }

  const optionIds = new Set(optionsOf(edited).map((option) => option.id));
  const marksLostOption = edit.options?.some((option) => !optionIds.has(option.id));
  if (marksLostOption || isReviewOvertaken(dish, edit)) throw conflict('record_changed');

  const [saved] = await saveMenuItems(tx, [{ ...edited, sameRecipe }]);
  return saved;
});
