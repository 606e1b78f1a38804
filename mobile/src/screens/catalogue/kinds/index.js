import { menuItems, outlets } from './menu';
import { spots, villaRange, villas } from './places';
import { guideSections, resort, staff } from './resort';
import { experiences, slots, treatments, weeklySlots } from './services';

/**
 * The descriptions that drive the one list and the one form.
 * Each has its words under `catalogue.kinds.<name>`, and its fields' under `catalogue.fields`.
 * `needs` names the other lists that it refers to, and `requires` what must exist first.
 * `keepForNext` is what "Save and add another" keeps, and `submit` serves a form with no list.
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
