import { randomUUID } from 'node:crypto';

import { whyUnavailable } from '@concierge/rules/menu/availability';
import { distinctName } from '@concierge/rules/menu/dishNames';
import { chosenOptions, groupsOutOfLimits, unitPriceOf } from '@concierge/rules/menu/pricing';

import { invalid, Refusal } from '../../refusal.js';

const EXPLANATIONS = {
  removed: ({ name }) => `${name ?? 'One dish'} is no longer on the menu`,
  outlet_closed: ({ name }) => `${name} can’t be ordered while its outlet is closed`,
  outlet_paused: ({ name }) => `${name} can’t be ordered while its outlet has paused orders`,
  sold_out: ({ name }) => `${name} is sold out`,
  option_removed: ({ name }) => `${name} no longer comes with one of your choices`,
  option_sold_out: ({ name, optionName }) => `${optionName} for ${name} is sold out`,
};

function requireAvailable(menu, lines, timeOfDay, at) {
  const faults = new Map();
  for (const { itemId, modifiers } of lines) {
    const item = menu.items.get(itemId);
    const outlet = menu.outlets.get(item?.outletId);
    const fault = whyUnavailable({ item, outlet, optionIds: modifiers }, timeOfDay, at);
    if (!fault) continue;
    const name = item ? distinctName(item, menu.published.items) : null;
    faults.set(`${itemId} ${fault.optionId}`, { itemId, name, ...fault });
  }
  if (faults.size === 0) return;

  const items = [...faults.values()];
  const message = items.map((fault) => EXPLANATIONS[fault.reason](fault)).join('. ');
  throw new Refusal(422, 'item_unavailable', 'item_unavailable', { items, message });
}

function requireWithinLimits(item, optionIds, field) {
  const [group] = groupsOutOfLimits(item, optionIds);
  if (!group) return;
  const { min, max } = group;
  const details = { name: item.name, group: group.name, min, max };
  throw invalid(field, min === max ? 'choose_exactly' : 'choose_between', details);
}

/** An order's lines, with the names and prices of this moment, or a refusal of the whole order. */
export function priceLines(menu, { orderId, lines, timeOfDay, at }) {
  requireAvailable(menu, lines, timeOfDay, at);

  return lines.map(({ itemId, qty, modifiers, note, forGuestId }, index) => {
    const item = menu.items.get(itemId);
    requireWithinLimits(item, modifiers, `lines.${index}.modifiers`);
    return {
      id: randomUUID(),
      orderId,
      itemId,
      outletId: item.outletId,
      name: distinctName(item, menu.published.items),
      qty,
      unitPriceIdr: unitPriceOf(item, modifiers),
      modifiers: chosenOptions(item, modifiers).map(({ id, name, priceIdr }) => ({
        id,
        name,
        priceIdr,
      })),
      note: note ?? null,
      forGuestId: forGuestId ?? null,
      voidReason: null,
    };
  });
}

/** Lines as the dietary checks read them: each with its dish as the menu has it now. */
export const withDishes = (menu, lines) =>
  lines.map(({ id, name, itemId, modifiers, forGuestId }) => ({
    id,
    name,
    item: menu.items.get(itemId),
    optionIds: modifiers.map((option) => option.id),
    forGuestId,
  }));
