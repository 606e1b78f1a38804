import { isOpenAt } from './hours.js';
import { isPausedAt } from './pace.js';
import { optionsOf } from './pricing.js';

/** A dish is also sold out once a choice that it needs can no longer be made. */
export const isSoldOut = (item) =>
  !item.available ||
  item.modifiers.some(({ min, options }) => options.filter((each) => each.available).length < min);

/** Whether another time would cure what `whyUnavailable` found. */
export const isMatterOfTime = (problem) =>
  ['outlet_closed', 'outlet_paused'].includes(problem?.reason);

function optionFault(item, optionIds) {
  const options = optionsOf(item);
  for (const optionId of optionIds) {
    const option = options.find(({ id }) => id === optionId);
    if (!option) return { reason: 'option_removed', optionId };
    if (!option.available) return { reason: 'option_sold_out', optionId, optionName: option.name };
  }
  return null;
}

/**
 * Why a dish can't be ordered with these options at this time of day, or null if it can. `item` and
 * `outlet` may be undefined. The `reason` is `removed`, `outlet_closed` or `sold_out`; or
 * `option_removed` or `option_sold_out`, with the first such `optionId`. Given the moment `at`, it may
 * be `outlet_paused`, with `until`.
 */
export function whyUnavailable({ item, outlet, optionIds = [] }, time, at) {
  if (!item || !outlet || item.archived || outlet.archived) return { reason: 'removed' };
  if (!isOpenAt(outlet, time)) return { reason: 'outlet_closed' };
  if (isPausedAt(outlet, at)) return { reason: 'outlet_paused', until: outlet.pausedUntil };
  if (isSoldOut(item)) return { reason: 'sold_out' };
  return optionFault(item, optionIds);
}
