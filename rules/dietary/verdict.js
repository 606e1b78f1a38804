import { chosenOptions } from '../menu/pricing.js';
import { wordingsOf } from '../translations.js';
import {
  CLAIMS,
  INGREDIENTS,
  isAllergy,
  isOtherAllergy,
  isTrace,
  MEAT,
  needsOf,
  otherEntryOf,
  RULED_OUT,
} from './needs.js';
import { foodsNamedIn, mentions } from './otherAllergies.js';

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

/** A dish's or an option's words in every language. In French "mais" is but, and "maïs" corn. */
export const wordsOf = (record) =>
  wordingsOf(record, ['name', 'description']).map(({ language, text }) =>
    language === 'fr' ? text.replace(/\bmais\b/gi, '') : text,
  );

/**
 * A menu item as it reaches the table: `{tags, reviewed, options, words}`. An option adds what it
 * contains, but its own claims say nothing of the rest of the plate.
 */
export function serving(item, optionIds = []) {
  const options = chosenOptions(item, optionIds);
  const reviewed = Boolean(item.allergensReviewed) && options.length === new Set(optionIds).size;
  // An option that nobody has reviewed may be bacon.
  const claimsHold = reviewed || optionIds.length === 0;
  const own = (item.tags ?? []).filter((tag) => claimsHold || !CLAIMS.includes(tag));
  return {
    tags: [...new Set(options.reduce(withOption, own))],
    reviewed,
    options,
    words: [...wordsOf(item), ...(item.otherIngredients ?? []), ...options.flatMap(wordsOf)],
  };
}

const conflictFrom = (option, finding) => ({
  ...finding,
  status: 'conflict',
  ...(option && { optionName: option.name }),
});

function findTagConflict(need, ruledOut, { tags, options = [] }) {
  const tag = ruledOut.find((each) => tags.includes(each));
  if (!tag) return undefined;
  const option = options.find((each) => each.tags?.includes(tag));
  return conflictFrom(option, { need, tag });
}

/** Whether any of a dish's words names this allergy outside the fourteen. */
export const isMentioned = (need, words) => mentions(words.join('\n'), otherEntryOf(need));

function findMention(need, { words = [], options = [] }) {
  if (!isMentioned(need, words)) return undefined;
  const option = options.find((each) => isMentioned(need, wordsOf(each)));
  return conflictFrom(option, { need });
}

/** Someone may type one of the fourteen instead of ticking it, and is owed the same care. */
const allergenTagsOf = (entry) =>
  foodsNamedIn(entry)
    .flatMap((food) => (food === 'nuts' ? ['peanuts', 'tree_nuts'] : food))
    .flatMap((food) => RULED_OUT[`allergy_${food}`] ?? []);

/** A dish that is marked with pork need not be named after it. */
const ingredientTagsOf = (entry) =>
  INGREDIENTS.filter((food) => mentions(entry, food)).flatMap((food) =>
    food === 'meat' ? MEAT : `contains_${food}`,
  );

/** Never fine. `beyondReview` marks a doubt that the kitchen's review does not settle. */
function judgeOtherAllergy(need, dish) {
  const entry = otherEntryOf(need);
  const ruledOut = allergenTagsOf(entry);
  const ingredients = [...ruledOut.filter((tag) => !isTrace(tag)), ...ingredientTagsOf(entry)];
  const conflict =
    findTagConflict(need, ingredients, dish) ??
    findMention(need, dish) ??
    findTagConflict(need, ruledOut, dish);
  return (
    conflict ?? { need, status: 'unknown', beyondReview: dish.reviewed || ruledOut.length === 0 }
  );
}

function judge(need, dish) {
  const conflict = findTagConflict(need, RULED_OUT[need], dish);
  if (conflict) return conflict;
  const { tags, reviewed } = dish;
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
 * `{need, status, tag?, optionName?, beyondReview?}` for each need that is not fine. A conflict
 * with no `tag` was found in the dish's words.
 */
export function verdict(person, dish) {
  const findings = needsOf(person)
    .map((need) => (isOtherAllergy(need) ? judgeOtherAllergy(need, dish) : judge(need, dish)))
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

/** A person's needs, and the allergies that are only reported. */
export const possibleNeedsOf = (person) => [
  ...new Set([...needsOf(person), ...(person.unconfirmed?.allergies ?? [])]),
];

/** The allergies outside the fourteen that anyone in a party has, or is reported to have. */
export const otherAllergiesIn = (party) => [
  ...new Set(party.flatMap(possibleNeedsOf).filter(isOtherAllergy)),
];

const urgency = ({ status, need }) => (status === 'conflict' ? 0 : 2) + (isAllergy(need) ? 0 : 1);

/**
 * The findings, each with `guestId` and `name`, for the person a serving is for, or else for the
 * whole party; the most urgent first. An allergy that is only reported is flagged `unconfirmed`.
 */
export function flagsFor(party, dish, forGuestId) {
  const diner = party.find(({ id }) => id === forGuestId);
  return (diner ? [diner] : party)
    .flatMap((person) => {
      const recorded = needsOf(person);
      return verdict({ dietary: possibleNeedsOf(person) }, dish).findings.map((finding) => ({
        ...finding,
        guestId: person.id,
        name: person.name,
        ...(!recorded.includes(finding.need) && { unconfirmed: true }),
      }));
    })
    .sort((a, b) => urgency(a) - urgency(b));
}

/** The further conflicts among the options of required groups in which nothing is chosen yet. */
export function conflictsAhead(party, item, optionIds = [], forGuestId) {
  const offered = item.modifiers
    .filter(({ min, options }) => min > 0 && !options.some(({ id }) => optionIds.includes(id)))
    .flatMap(({ options }) => options.map(({ id }) => id));
  if (offered.length === 0) return [];
  const { tags, words } = serving(item, optionIds);
  const isThereAlready = ({ tag, need }) => (tag ? tags.includes(tag) : isMentioned(need, words));
  return flagsFor(party, serving(item, [...optionIds, ...offered]), forGuestId).filter(
    (flag) => flag.status === 'conflict' && !isThereAlready(flag),
  );
}

/** Only a conflict with an allergy, recorded or reported, stops an order. */
export const needsConfirming = (flag) => flag.status === 'conflict' && isAllergy(flag.need);

export const isTraceFlag = ({ tag }) => Boolean(tag) && isTrace(tag);

/** A flag on a dish, as the guest is asked to accept it. */
export const toConflict = (item, flag) => ({
  itemId: item.id,
  guestId: flag.guestId,
  need: flag.need,
  ...(isTraceFlag(flag) && { traceOnly: true }),
});

const isSameConflict = (a, b) =>
  a.itemId === b.itemId && a.guestId === b.guestId && a.need === b.need;

/** To accept "may contain" is not to accept "contains". */
const covers = (accepted, conflict) =>
  isSameConflict(accepted, conflict) && (!accepted.traceOnly || Boolean(conflict.traceOnly));

export const isAccepted = (conflict, acceptedConflicts) =>
  acceptedConflicts.some((accepted) => covers(accepted, conflict));

/** Adds `wasTrace` to a conflict that was accepted as a trace, and has become an ingredient. */
export function markIfWasTrace(conflict, acceptedConflicts) {
  const earlier = acceptedConflicts.filter((accepted) => isSameConflict(accepted, conflict));
  const wasTrace = earlier.length > 0 && !isAccepted(conflict, earlier);
  return wasTrace ? { ...conflict, wasTrace } : conflict;
}

/** Each conflict once. Where a dish is ordered in two ways, the graver stands for both. */
export const distinctConflicts = (conflicts) =>
  conflicts.reduce(
    (kept, conflict) =>
      kept.some((each) => covers(each, conflict))
        ? kept
        : [...kept.filter((each) => !covers(conflict, each)), conflict],
    [],
  );

/** What the guest must accept to order `lines` (`{item, optionIds, forGuestId}`). */
export const allergyConflicts = (party, lines) =>
  distinctConflicts(
    lines.flatMap(({ item, optionIds, forGuestId }) =>
      flagsFor(party, serving(item, optionIds), forGuestId)
        .filter(needsConfirming)
        .map((flag) => toConflict(item, flag)),
    ),
  );
