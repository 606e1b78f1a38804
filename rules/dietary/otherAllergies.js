// Allergies outside the fourteen. No dish is tagged for them, so they are looked for in its words.

import { fold } from '../menu/search.js';
import { ALLERGEN_WORDS, LOOKALIKES, OTHER_FOOD_NAMES, OTHER_FOOD_PRODUCTS } from './foodWords.js';

export const COMMON_OTHER_ALLERGIES = Object.keys(OTHER_FOOD_NAMES.en);

/** What people type around the name of a food. */
const FILLER_WORDS = {
  en: 'and, or, to, of, no, all, any, also, very, severe, severely, mild, raw, fresh, allergy, allergic, intolerance, intolerant',
  id: 'dan, atau, semua, terhadap, pada, berat, parah, ringan, mentah, buah, alergi',
  ru: 'и, или, на, все, очень, сильная, сырой, сырые, сырая, аллергия, непереносимость',
  de: 'und, oder, gegen, auf, alle, sehr, schwere, starke, roh, rohe, allergisch',
  fr: 'et, ou, à, au, aux, de, la, le, les, tous, très, sévère, cru, crue, allergique',
};

/** The same, where they are joined to the name: "そばアレルギー", "Kiwiallergie". */
const JOINED_FILLERS =
  /アレルギー(?:があります|です|あり)?|(?:重度|重い|軽度)の?|生の|我?对|(?:严重)?过敏|(?:알레르기|알러지)가?(?: ?있어요| ?있습니다)?|심한|allergie\b|unverträglichkeit|intoleranz/gi;
const JOINED_AND = /(?<=[ァ-ー\u4e00-\u9fff])[とや和](?=[ァ-ー\u4e00-\u9fff])/g;

const withoutJoinedFillers = (entry) =>
  entry.normalize('NFC').replace(JOINED_FILLERS, ',').replace(JOINED_AND, ',');

/** Words that name no food by themselves, such as "fruit" in "passion fruit". */
const VAGUE_WORDS = {
  en: 'fruit, juice, sauce, oil, seed, skin, leaf, powder, paste, food, product, red, green, black, white, yellow, sweet, hot, dried, cooked, fried, the, with, for, from, but, not, our, has, are, only',
  id: 'jus, saus, minyak, biji, kulit, daun, bubuk, makanan, merah, hijau, hitam, putih, kuning, manis, goreng, dengan, yang',
  ru: 'фрукт, сок, соус, масло, семена, продукт, красный, зелёный, для, только',
  de: 'frucht, früchte, saft, soße, samen, mit, für, aber, nicht, nur, der, die, das',
  fr: 'huile, graine, produit, rouge, vert, avec, pour, pas, des, une',
};

// Thai, Lao, Burmese, Khmer, Japanese, Chinese and Korean, where spaces don't mark off each word.
const UNSPACED_LETTER = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u9fff\uac00-\ud7af]/g;
// `fold` would make one word of "l’ail".
const FRENCH_ARTICLE = /(?<!\p{L})[ld]['’]/giu;
const PUNCTUATION = /[,;:.!?/&+()\n、，；。・]/;

// As `fold` leaves them, with й as и. Raw (сырой) keeps its ending, or it would be cheese (сыр).
const RUSSIAN_ENDING =
  /^(?!сыр(?:ои|ая|ое|ую|ы[ехм]))([а-я]{3,}?)(?:ов|ев)?(?:[аяы]ми|[оеы][имех]|ая|ую|[аяуюыиеоь])?$/;

/** The same for "berry" and "berries", "mango" and "manggo", but not for "Mais" and a "mai tai". */
const stem = (word) =>
  word
    .replace(RUSSIAN_ENDING, '$1')
    .replace(/(..[^s])(?<!mai)s$/, '$1')
    .replace(/(ch|sh|ss|[iox])e$/, '$1')
    .replace(/y$/, 'i')
    .replace(/([a-z])\1+/g, '$1');

const stemsOf = (text) =>
  fold(text.replace(FRENCH_ARTICLE, ' '))
    .normalize('NFC')
    .replace(UNSPACED_LETTER, ' $& ')
    .split(/[^\p{L}\p{M}]+/u)
    .filter(Boolean)
    .map(stem);

const clausesOf = (text) => text.split(PUNCTUATION).map(stemsOf);

// Joined without spaces, so that "kiwi fruit" and "kiwifruit" are one.
const spellingOf = (text) => stemsOf(text).join('');

const phrasesOf = (wordsByLanguage) =>
  Object.values(wordsByLanguage)
    .flatMap(Object.entries)
    .flatMap(([food, words]) => words.split(', ').map((phrase) => ({ food, phrase })));

function foodsBySpelling(phrases) {
  const foods = new Map();
  for (const { food, phrase } of phrases) {
    const spelling = spellingOf(phrase);
    foods.set(spelling, [...(foods.get(spelling) ?? []), food]);
  }
  return foods;
}

const PHRASES = [ALLERGEN_WORDS, OTHER_FOOD_NAMES, OTHER_FOOD_PRODUCTS].flatMap(phrasesOf);
const LONGEST_PHRASE = Math.max(...PHRASES.map(({ phrase }) => stemsOf(phrase).length));
const NO_FOODS = Object.values(LOOKALIKES).flatMap((words) => words.split(', '));
const KNOWN_FOODS = new Map([
  ...foodsBySpelling(PHRASES),
  ...NO_FOODS.map((phrase) => [spellingOf(phrase), []]),
]);
const COMMON_FOODS = foodsBySpelling(phrasesOf(OTHER_FOOD_NAMES));
const FILLERS = new Set(Object.values(FILLER_WORDS).flatMap(stemsOf));
const VAGUE = new Set([...FILLERS, ...Object.values(VAGUE_WORDS).flatMap(stemsOf)]);
const SHORTEST_FOOD = 3;

/** Each word's spelling, or the whole phrase's where words together name a known food. */
function spellingsIn(stems) {
  const spellings = [];
  let at = 0;
  while (at < stems.length) {
    const phrase = stems.slice(at, at + LONGEST_PHRASE);
    while (phrase.length > 1 && !KNOWN_FOODS.has(phrase.join(''))) phrase.pop();
    spellings.push(phrase.join(''));
    at += phrase.length;
  }
  return spellings;
}

const knownFoodsIn = (stems) => spellingsIn(stems).flatMap((each) => KNOWN_FOODS.get(each) ?? []);

/** Of "lychee anaphylaxis", either word may be the food. */
const possibleFoodsIn = (stems) =>
  spellingsIn(stems).filter((each) => each.length >= SHORTEST_FOOD && !VAGUE.has(each));

/** "severe lychee and passion fruit allergy" gives the spellings of the two fruits. */
const spellingsBetweenFillers = (stems) =>
  stems
    .map((each) => (FILLERS.has(each) ? ' ' : each))
    .join('')
    .split(' ')
    .filter(Boolean);

const hasSpelling = (stems, spelling) =>
  stems.some((first, at) => {
    let run = first;
    while (run.length < spelling.length && ++at < stems.length) run += stems[at];
    return run === spelling;
  });

/** The key of a common allergy, in whichever language it was typed; or else the text, tidied. */
export const toOtherAllergy = (typed) =>
  COMMON_FOODS.get(spellingOf(withoutJoinedFillers(typed)))?.[0] ??
  typed.normalize('NFC').trim().replace(/\s+/g, ' ');

/** The keys of the foods that a text names, among the fourteen or not. */
export const foodsNamedIn = (text) => [
  ...new Set(clausesOf(withoutJoinedFillers(text)).flatMap(knownFoodsIn)),
];

/** Whether a text names an entry of someone's `otherAllergies`, as typed or by another word. */
export function mentions(text, entry) {
  const foods = foodsNamedIn(entry);
  const spellings = clausesOf(withoutJoinedFillers(entry)).flatMap((stems) => [
    ...spellingsBetweenFillers(stems),
    ...possibleFoodsIn(stems),
  ]);
  return clausesOf(text).some(
    (stems) =>
      spellings.some((spelling) => hasSpelling(stems, spelling)) ||
      knownFoodsIn(stems).some((food) => foods.includes(food)),
  );
}
