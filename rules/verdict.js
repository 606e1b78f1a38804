import { CLAIMS, isAllergy, MEAT, RULED_OUT } from './dietary.js';
import { chosenOptions } from './pricing.js';

/** The claims by which the kitchen vouches for a diet. */
const VOUCHED_BY = {
  vegan: ['vegan'],
  vegetarian: ['vegan', 'vegetarian'],
  halal: ['halal'],
  pescatarian: ['vegan', 'vegetarian'],
  no_pork: ['vegan', 'vegetarian', 'halal'],
  no_beef: ['vegan', 'vegetarian'],
  no_alcohol: ['halal'],
};

/** A review shows what is absent, but not how a dish was sourced or cooked. */
const NEVER_INFERRED = ['vegan', 'vegetarian', 'halal'];

const ALLERGEN_CLAIMS = ['gluten_free', 'dairy_free'];

/** What is left of a dish's claim beside an option with these tags. */
function claimBeside(optionTags, claim) {
  const has = (tag) => optionTags.includes(tag);
  // Whether meat is halal depends on its source, and the dish's claim speaks only of its own.
  if (claim === 'halal' && MEAT.some(has) && !has('halal')) return [];
  // Honey has no tag, so this is how the kitchen says that an option is not vegan.
  if (claim === 'vegan' && has('vegetarian') && !has('vegan')) return ['vegetarian'];
  return [claim];
}

const withOption = (dishTags, { tags = [] }) => [
  ...dishTags.flatMap((tag) => (CLAIMS.includes(tag) ? claimBeside(tags, tag) : [tag])),
  ...tags.filter((tag) => !CLAIMS.includes(tag)),
];

/**
 * A menu item as it reaches the table: `{tags, reviewed, options}`. An option adds what it
 * contains, but its own claims say nothing of the rest of the plate.
 */
export function serving(item, optionIds = []) {
  const options = chosenOptions(item, optionIds);
  const reviewed = Boolean(item.allergensReviewed) && options.length === new Set(optionIds).size;
  // An option that nobody has reviewed may be bacon.
  const claimsHold = reviewed || optionIds.length === 0;
  const own = (item.tags ?? []).filter((tag) => claimsHold || !CLAIMS.includes(tag));
  return { tags: [...new Set(options.reduce(withOption, own))], reviewed, options };
}

function judge(need, { tags, reviewed, options = [] }) {
  const tag = RULED_OUT[need].find((each) => tags.includes(each));
  if (tag) {
    const option = options.find((each) => each.tags?.includes(tag));
    return { need, status: 'conflict', tag, ...(option && { optionName: option.name }) };
  }
  const vouched = VOUCHED_BY[need]?.some((claim) => tags.includes(claim));
  const fine = vouched || (reviewed && !NEVER_INFERRED.includes(need));
  return { need, status: fine ? 'fine' : 'unknown' };
}

/** The most serious status among findings or flags. */
export const worstOf = (findings) =>
  ['conflict', 'unknown'].find((status) => findings.some((each) => each.status === status)) ??
  'fine';

/**
 * Whether a serving suits a person: `conflict`, `unknown` or `fine`. `findings` has a
 * `{need, status, tag?, optionName?}` for each need that is not fine.
 */
export function verdict(person, dish) {
  const findings = person.dietary
    .map((need) => judge(need, dish))
    .filter(({ status }) => status !== 'fine');
  return { status: worstOf(findings), findings };
}

/** The claims that a serving may show as badges. */
export const claimsOf = (dish) =>
  CLAIMS.filter(
    (claim) =>
      dish.tags.includes(claim) &&
      (dish.reviewed || !ALLERGEN_CLAIMS.includes(claim)) &&
      judge(claim, dish).status === 'fine',
  );

const urgency = ({ status, need }) => (status === 'conflict' ? 0 : 2) + (isAllergy(need) ? 0 : 1);

/**
 * The findings, each with `guestId` and `name`, for the person a serving is for, or else for the
 * whole party; the most urgent first. An allergy that is only reported is flagged `unconfirmed`.
 */
export function flagsFor(party, dish, forGuestId) {
  const diner = party.find(({ id }) => id === forGuestId);
  return (diner ? [diner] : party)
    .flatMap(({ id, name, dietary, unconfirmed }) => {
      const reported = (unconfirmed?.allergies ?? []).filter((need) => !dietary.includes(need));
      return verdict({ dietary: [...dietary, ...reported] }, dish).findings.map((finding) => ({
        ...finding,
        guestId: id,
        name,
        ...(reported.includes(finding.need) && { unconfirmed: true }),
      }));
    })
    .sort((a, b) => urgency(a) - urgency(b));
}

/** The further conflicts among the options of required groups in which nothing is chosen yet. */
export function conflictsAhead(party, item, optionIds = [], forGuestId) {
  const offered = item.modifiers
    .filter(({ min, options }) => min > 0 && !options.some(({ id }) => optionIds.includes(id)))
    .flatMap(({ options }) => options.map(({ id }) => id));
  const { tags } = serving(item, optionIds);
  return flagsFor(party, serving(item, [...optionIds, ...offered]), forGuestId).filter(
    ({ status, tag }) => status === 'conflict' && !tags.includes(tag),
  );
}

/** Only a conflict with an allergy on the record stops an order. */
export const needsConfirming = (flag) =>
  flag.status === 'conflict' && isAllergy(flag.need) && !flag.unconfirmed;

export const isSameConflict = (a, b) =>
  a.itemId === b.itemId && a.guestId === b.guestId && a.need === b.need;

/** What the guest must accept to order `lines` (`{item, optionIds, forGuestId}`), each once. */
export const allergyConflicts = (party, lines) =>
  lines
    .flatMap(({ item, optionIds, forGuestId }) =>
      flagsFor(party, serving(item, optionIds), forGuestId)
        .filter(needsConfirming)
        .map(({ guestId, need }) => ({ itemId: item.id, guestId, need })),
    )
    .filter((conflict, at, all) => all.findIndex((each) => isSameConflict(each, conflict)) === at);
