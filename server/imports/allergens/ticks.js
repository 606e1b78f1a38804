// A matrix: a column for each allergen or diet, and a mark in it for each dish.

import { ALLERGENS, CLAIMS, isTrace } from '@concierge/rules/dietary/needs';

import { clausesOf } from '../cells/foods.js';
import { eachKindOfNut, foodsCalled, namesWholeAllergen } from '../cells/foodWords.js';
import { wordKey, words } from '../cells/text.js';
import { allergensIn, isAllergenTag, readList, statement } from './lists.js';

const MARKS = Object.entries({
  blank: /^$/,
  // "√" and "v" are how a tick is typed in Indonesia, and "ü" is the tick of the Wingdings font.
  tick: /^[✓✔☑✅√vü]$/iu,
  cross: /^[x×✗✘✕✖❌☒]$/iu,
  yes: /^([●•■⬤]|y|yes|ya|iya|ada|1([.,]0+)?|true|benar|contains?|mengandung)$/iu,
  no: /^([-–—]+|☐|n|no|none|nil|tidak( ada)?|tdk|0([.,]0+)?|false|salah)$/iu,
  trace: /^(m|mc|may(be)?|may contains?( traces?)?|traces?|tr|mungkin( mengandung)?|jejak)$/iu,
});

export function markOf(cell) {
  const bare = cell.normalize('NFKC').replace(/[\ufe0e\ufe0f]|(?<=\p{L})\.$/gu, '');
  return MARKS.find(([, pattern]) => pattern.test(bare))?.[0];
}

const DECORATION = /^\d+[.)]?\s|^all?erg\w+\s?[:-]|\((y\/n|yes\/no|ya\/tidak|so2)\)|[?*]+$/gi;
const ASIDE = /\(.*\)/s;
const NO_ALLERGENS = words(
  'none, no allergens, allergen free, tidak ada, tanpa alergen, bebas alergen',
);

/** The `statement` that a tick under this heading makes, if the heading is of that kind. */
export function readTickHeading(heading) {
  if (NO_ALLERGENS.includes(wordKey(heading)))
    return statement({ absent: ALLERGENS, settles: ALLERGENS });

  const plain = heading.replaceAll('\n', ' ').replace(DECORATION, '');
  const said = readList(plain);
  if (said.isDoubtful) return undefined;
  // What is in brackets gives examples: "Nuts (almonds, cashews)".
  const main = plain.replace(ASIDE, '');
  const { tags, otherIngredients, absent } = readList(main);
  if (tags.length + otherIngredients.length + absent.length === 0) return undefined;

  const whole = eachKindOfNut(
    clausesOf(plain).flat(2).filter(namesWholeAllergen).flatMap(foodsCalled),
  );
  const settles = allergensIn(tags.filter((tag) => !isTrace(tag))).filter((food) =>
    whole.includes(food),
  );
  return statement({ tags, otherIngredients, absent, settles: [...new Set(settles)] });
}

/** Beside "Peanuts", "Nuts" means the other nuts; so does "Shellfish" beside "Molluscs". */
function narrowed(meaning, meanings) {
  const hasOwnColumn = (food) =>
    meanings.some((other) => other?.settles.length === 1 && other.settles[0] === food);
  const rest = meaning?.tags.length ? meaning.settles.filter((food) => !hasOwnColumn(food)) : [];
  if (rest.length === 0 || rest.length === meaning.settles.length) return meaning;
  return { ...meaning, tags: rest.map((food) => `contains_${food}`), settles: rest };
}

const DOUBT = statement({ isDoubtful: true });
const SILENCE = statement();

const reassures = ({ tags, absent }) =>
  absent.length > 0 || tags.some((tag) => CLAIMS.includes(tag));

/** A cell under a heading such as "Peanuts". It may say which kind, as "wheat" does under "Gluten". */
function readWarning(meaning, mark, cell) {
  const { tags, settles } = meaning;
  if (mark === 'no' || mark === 'blank') return statement({ absent: settles, settles });
  if (mark === 'trace') {
    const traces = allergensIn(tags).map((food) => `may_contain_${food}`);
    return { ...meaning, tags: [...traces, ...tags.filter((tag) => !isAllergenTag(tag))] };
  }
  if (mark) return meaning;

  const named = readList(cell);
  const fitsColumn = allergensIn(named.tags).some((food) => allergensIn(tags).includes(food));
  return { ...named, settles, isDoubtful: named.isDoubtful || !fitsColumn };
}

/** A cell under a heading such as "Vegan" or "Nut free". Not to be nut free `hints` at nuts. */
function readReassurance(meaning, mark) {
  if (!mark || mark === 'trace') return DOUBT;
  if (mark === 'blank') return SILENCE;
  if (mark !== 'no') return meaning;
  if (meaning.settles.length > 0) return SILENCE;
  const isEitherNut = meaning.absent.join() === eachKindOfNut(['nuts']).join();
  return statement({ hints: isEitherNut ? ['nuts'] : meaning.absent });
}

// With this many columns, a row of nothing but ticks and crosses is surely using both as answers.
const MANY_COLUMNS = 5;

/** Gives `read(cells)`, a `statement` for each of a row's cells. `rows` are all the file's. */
export function tickReader(headings, rows) {
  const meanings = headings.map(readTickHeading).map((each, _, all) => narrowed(each, all));
  const usesTicks = rows.some((cells) => cells.some((cell) => markOf(cell) === 'tick'));

  return (cells) => {
    const marks = cells.map(markOf);
    const answers = marks.filter((_, index) => meanings[index]?.settles.length > 0);
    // A row with no mark under any allergen may only be one that nobody has filled in yet.
    const isUnfilled = answers.every((mark) => mark === 'blank');
    const isFull =
      answers.length >= MANY_COLUMNS && answers.every((mark) => mark !== 'blank' && mark !== 'no');

    return meanings.map((meaning, index) => {
      const mark = marks[index];
      if (isUnfilled && mark === 'blank') return SILENCE;
      if (!meaning) return mark === 'blank' || mark === 'no' ? SILENCE : DOUBT;
      // Where ticks say yes, a cross may well say no.
      if (mark === 'cross' && (isFull || (usesTicks && reassures(meaning)))) return DOUBT;
      return reassures(meaning)
        ? readReassurance(meaning, mark)
        : readWarning(meaning, mark, cells[index]);
    });
  };
}
