export const MOST_GROUPS = 12;
export const MOST_IN_GROUP = 30;
export const MOST_OPTIONS = MOST_GROUPS * MOST_IN_GROUP;

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

/** Of a dish, or of an edit that may name only some of its fields. */
export const optionsOf = (item) => (item.modifiers ?? []).flatMap((group) => group.options ?? []);

/** The dish's options that `optionIds` names, in the menu's order. */
export const chosenOptions = (item, optionIds) =>
  optionsOf(item).filter((option) => optionIds.includes(option.id));

export const unitPriceOf = (item, optionIds) =>
  item.priceIdr + sum(chosenOptions(item, optionIds).map((option) => option.priceIdr));

export const totalOf = (lines) => sum(lines.map((line) => line.qty * line.unitPriceIdr));

/** The groups in which too few or too many options are chosen. */
export const groupsOutOfLimits = (item, optionIds) =>
  item.modifiers.filter(({ min, max, options }) => {
    const chosen = options.filter((option) => optionIds.includes(option.id)).length;
    return chosen < min || chosen > max;
  });

/** What the app chooses before the guest does. The server never fills these in. */
export const defaultOptionIds = (item) =>
  item.modifiers.flatMap(({ max, options }) =>
    options
      .filter((option) => option.isDefault && option.available)
      .slice(0, max)
      .map((option) => option.id),
  );
