import { menuItems, outlets } from './menu';
import { spots, villaRange, villas } from './places';
import { guideSections, resort, staff } from './resort';
import { experiences, slots, treatments, weeklySlots } from './services';

/**
 * The descriptions that drive the one list and the one form; docs/set-up.md explains their keys.
 * Each has its words under `catalogue.kinds.<name>`.
 */
export const KINDS = {
  menuItems,
  outlets,
  spots,
  experiences,
  treatments,
  slots,
  weeklySlots,
  villas,
  villaRange,
  staff,
  resort,
  guideSections,
};
