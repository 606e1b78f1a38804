import { glossary } from './text.js';

/** Everyday English and Indonesian names. A word that covers several foods means all of them. */
export const FOODS = glossary([
  [
    ['gluten'],
    'gluten, wheat, barley, rye, oat, spelt, wheat flour, cereals containing gluten, gandum, terigu, tepung terigu',
  ],
  [
    ['crustaceans'],
    'crustacean, crustacea, shrimp, prawn, crab, lobster, shrimp paste, udang, kepiting, rajungan, terasi, ebi, krustasea',
  ],
  [['eggs'], 'egg, telur, telor'],
  [
    ['fish'],
    'fish, fish sauce, anchovy, anchovies, tuna, salmon, ikan, teri, ikan teri, kecap ikan',
  ],
  [['peanuts'], 'peanut, groundnut, kacang tanah'],
  [
    ['soy'],
    'soy, soya, soybean, soya bean, tofu, tempeh, tempe, tahu, kedelai, kedele, kacang kedelai',
  ],
  [['soy', 'gluten'], 'soy sauce, kecap, kecap manis, kecap asin'],
  [
    ['milk'],
    'milk, cow’s milk, dairy, dairy product, lactose, cheese, butter, cream, yoghurt, yogurt, susu, susu sapi, produk susu, keju, mentega, laktosa',
  ],
  [
    ['tree_nuts'],
    'tree nut, almond, cashew, cashew nut, walnut, hazelnut, pistachio, pecan, macadamia, candlenut, kacang pohon, kacang mete, kacang mede, kacang almond, mete, mede, kenari, kemiri',
  ],
  [['nuts'], 'nut, kacang, kacang-kacangan'],
  [['celery'], 'celery, celeriac, seledri'],
  [['mustard'], 'mustard, moster, mostar, mustar'],
  [['sesame'], 'sesame, sesame seed, sesame oil, tahini, wijen, biji wijen, minyak wijen'],
  [['sulphites'], 'sulphite, sulfite, sulphur dioxide, sulfur dioxide, sulfit'],
  [['lupin'], 'lupin, lupine'],
  [
    ['molluscs'],
    'mollusc, mollusk, squid, octopus, clam, mussel, oyster, oyster sauce, scallop, moluska, kerang, cumi, cumi-cumi, sotong, gurita, tiram, saus tiram',
  ],
  [['crustaceans', 'molluscs'], 'shellfish, kerang-kerangan'],
  [['fish', 'crustaceans', 'molluscs'], 'seafood, makanan laut, hasil laut'],
  [['pork'], 'pork, bacon, ham, babi, daging babi'],
  [['beef'], 'beef, sapi, daging sapi'],
  [['meat'], 'meat, chicken, duck, lamb, daging, ayam, bebek, kambing'],
  [['alcohol'], 'alcohol, alkohol'],
]);

export const DIET_WORDS = glossary([
  ['vegan', 'vegan'],
  ['vegetarian', 'vegetarian, veggie'],
  ['pescatarian', 'pescatarian, pescetarian'],
  ['halal', 'halal'],
  ['no_pork', 'no pork, tanpa babi'],
  ['no_beef', 'no beef, tanpa sapi'],
  ['no_alcohol', 'no alcohol, tanpa alkohol'],
  ['gluten_free', 'gluten free, gf, bebas gluten'],
  ['dairy_free', 'dairy free, df, bebas susu'],
]);

export const NONE = glossary([
  [
    true,
    'none, no, nil, no allergens, allergen free, no allergies, tidak ada, tidak, nihil, tanpa alergen, bebas alergen',
  ],
]);
