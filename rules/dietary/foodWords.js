// What people call foods, by language. A word under several foods means all of them, and of two
// that overlap the longer is meant: "coconut milk" is not milk.

/** The fourteen allergens, and `nuts`, which may be either kind. */
export const ALLERGEN_WORDS = {
  en: {
    gluten:
      'gluten, wheat, barley, rye, oat, spelt, wheat flour, cereal, cereals containing gluten, cereals with gluten, kamut, semolina, malt, oat milk, soy sauce',
    crustaceans:
      'crustacean, crustacea, shrimp, prawn, crab, lobster, shrimp paste, shellfish, seafood',
    eggs: 'egg, egg white, egg yolk, mayonnaise, mayo',
    fish: 'fish, fish sauce, anchovy, anchovies, tuna, salmon, seafood',
    peanuts: 'peanut, groundnut, peanut butter, peanut oil, peanut sauce',
    soy: 'soy, soya, soybean, soya bean, tofu, tempeh, soy sauce, soy milk',
    milk: 'milk, cow’s milk, dairy, dairy product, lactose, cheese, butter, cream, yoghurt, yogurt, ghee, whey, milk product',
    tree_nuts:
      'tree nut, almond, cashew, cashew nut, walnut, hazelnut, pistachio, pecan, macadamia, candlenut, brazil nut, pine nut, almond milk, macadamia nut, pecan nut, pistachio nut',
    nuts: 'nut',
    celery: 'celery, celeriac',
    mustard: 'mustard',
    sesame: 'sesame, sesame seed, sesame oil, tahini',
    sulphites: 'sulphite, sulfite, sulphur, sulfur, sulphur dioxide, sulfur dioxide',
    lupin: 'lupin, lupine',
    molluscs:
      'mollusc, mollusk, squid, octopus, clam, mussel, oyster, oyster sauce, scallop, shellfish, seafood',
  },
  id: {
    gluten: 'gandum, serealia, terigu, tepung terigu, kecap, kecap manis, kecap asin',
    crustaceans:
      'udang, kepiting, rajungan, terasi, ebi, krustasea, kerang-kerangan, makanan laut, hasil laut',
    eggs: 'telur, telor',
    fish: 'ikan, teri, ikan teri, kecap ikan, makanan laut, hasil laut',
    peanuts: 'kacang tanah',
    soy: 'tempe, tahu, kedelai, kedele, kacang kedelai, susu kedelai, kecap, kecap manis, kecap asin',
    milk: 'susu, susu sapi, produk susu, keju, mentega, laktosa',
    tree_nuts: 'kacang pohon, kacang mete, kacang mede, kacang almond, mete, mede, kenari, kemiri',
    nuts: 'kacang, kacang-kacangan, saus kacang, bumbu kacang',
    celery: 'seledri',
    mustard: 'moster, mostar, mustar',
    sesame: 'wijen, biji wijen, minyak wijen',
    sulphites: 'sulfit, sulfur dioksida, belerang dioksida',
    molluscs:
      'moluska, kerang, cumi, cumi-cumi, sotong, gurita, tiram, saus tiram, kerang-kerangan, makanan laut, hasil laut',
  },
};

/** The names of common allergens outside the fourteen. */
export const OTHER_FOOD_NAMES = {
  en: {
    buckwheat: 'buckwheat',
    coconut: 'coconut',
    mango: 'mango',
    kiwi: 'kiwi, kiwi fruit',
    strawberry: 'strawberry',
    garlic: 'garlic',
    onion: 'onion',
    mushroom: 'mushroom',
    corn: 'corn, maize, sweetcorn',
    pineapple: 'pineapple',
    papaya: 'papaya, pawpaw',
    banana: 'banana',
    avocado: 'avocado',
    tomato: 'tomato',
    chilli: 'chilli, chili, chilli pepper, chili pepper',
  },
  id: {
    buckwheat: 'gandum kuda',
    coconut: 'kelapa',
    mango: 'mangga',
    kiwi: 'buah kiwi',
    strawberry: 'stroberi, strawberi',
    garlic: 'bawang putih',
    onion: 'bawang bombai, bawang bombay, bawang merah',
    mushroom: 'jamur',
    corn: 'jagung',
    pineapple: 'nanas, nenas',
    papaya: 'pepaya',
    banana: 'pisang',
    avocado: 'alpukat, alpokat, avokad',
    tomato: 'tomat',
    chilli: 'cabai, cabe',
  },
};

/** Kinds of those foods, and what is made of them. */
export const OTHER_FOOD_PRODUCTS = {
  en: {
    buckwheat: 'soba, kasha',
    coconut: 'coconut milk, coconut cream, coco, colada',
    strawberry: 'berry',
    garlic: 'garlicky, aioli, aglio',
    onion: 'shallot, scallion',
    mushroom:
      'oyster mushroom, shiitake, shitake, porcini, portobello, enoki, shimeji, champignon, chanterelle, funghi',
    corn: 'popcorn, cornflake, cornbread, cornflour, cornstarch, cornmeal, polenta, nacho',
    pineapple: 'piña, ananas',
    banana: 'plantain, banoffee',
    avocado: 'guacamole, avo',
    tomato: 'ketchup, marinara, pomodoro, passata',
    chilli: 'chile, jalapeño, habanero, chipotle, cayenne, sriracha, tabasco, harissa',
  },
  id: {
    coconut: 'santan, serundeng, kopyor, degan, urap',
    mango: 'pencit',
    garlic: 'bawang',
    onion: 'bawang, daun bawang',
    mushroom: 'jamur tiram',
    corn: 'maizena',
    chilli: 'sambal, sambel, rawit, balado, rica',
  },
};
