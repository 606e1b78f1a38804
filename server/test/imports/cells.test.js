import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { readList } from '../../imports/allergens/lists.js';
import { readDate } from '../../imports/cells/dates.js';
import { readNeeds } from '../../imports/cells/needs.js';
import { readingsOf, toPerson } from '../../imports/cells/people.js';
import { readPrice } from '../../imports/cells/prices.js';
import { readStatus, villaKey } from '../../imports/cells/stayWords.js';
import { readCode } from '../../imports/cells/text.js';
import { BadCell } from '../../imports/findings.js';

/** What a reader makes of a cell, or the code of its problem. */
function outcome(read, cell) {
  try {
    return read(cell, { dates: 'dmy', utcOffset: '+08:00' });
  } catch (error) {
    if (error instanceof BadCell) return error.code;
    throw error;
  }
}

/** Each case is the right result, then the cells that give it. */
const reads = (name, read, cases) =>
  test(name, () => {
    for (const [expected, ...cells] of cases)
      for (const cell of cells)
        assert.deepEqual(outcome(read, cell), expected, JSON.stringify(cell));
  });

reads('prices', readPrice, [
  [85_000, '85000', '85.000', '85,000', '85 000', 'Rp 85.000,00', 'Rp. 85.000,-', 'IDR 85,000.00'],
  [85_000, '85K', '85 rb', '85,000 IDR', '85000.0', '8.5E+04', '８５０００', '84999.99999999999'],
  [22_500, '22,5K', '22.5k'],
  [1_250_000, '1.250.000', '1,250K', '1,25jt'],
  [0, '0'],
  ['low_price', '85', '85.00', '125'],
  ['bad_price', '$12', '85.000++', '-85000', '85000.50', '85.000,000', '8.50.00', '1.250jt'],
  ['bad_price', '85K/95K', '85000 95000', 'market price', 'NaN', 'Infinity', '1e999', new Date(0)],
]);

test('any price reads back from each way of grouping it', () => {
  const written = fc.tuple(
    fc.integer({ min: 500, max: 1e9 }),
    fc.constantFrom('en', 'id', 'fr'),
    fc.constantFrom(0, 2),
  );
  fc.assert(
    fc.property(written, ([price, locale, minimumFractionDigits]) => {
      assert.equal(readPrice(price.toLocaleString(locale, { minimumFractionDigits })), price);
    }),
    { seed: 8 },
  );
});

reads('dates', readDate, [
  [
    '2027-01-14',
    '2027-01-14',
    '2027/1/14',
    '20270114',
    '2027-01-14 14:00:00',
    '2027-01-14T00:00:00Z',
  ],
  [
    '2027-01-14',
    '14/01/2027',
    '14.1.27',
    '14-01-2027 2:00 PM',
    '14/01/2027 14.00',
    '2027-01-13T16:00:00Z',
  ],
  [
    '2027-01-14',
    '14-JAN-27',
    '14JAN27',
    'Jan 14, 2027',
    'Thursday, 14th January 2027',
    'Kamis, 14 Januari 2027',
  ],
  ['2027-01-14', '46401', '46401.58', new Date('2027-01-14T14:00:00Z')],
  ['2027-08-02', '2 Agustus 2027', '02/08/2027', '02.08.27'],
  ['2027-06-02', 'June 2, 2027'],
  ['mixed_dates', '01/14/2027'],
  ['bad_date', '30/02/2027', '2027-13-01', '14 Jan', '14/01/202', 'tomorrow', '14/14/2027', '12'],
]);

const tagsOf = (cell) => {
  const { tags, otherIngredients, settles, isDoubtful } = readList(cell);
  if (isDoubtful) return 'doubtful';
  return `${[...tags, ...otherIngredients].join(' ')}${settles.length > 0 ? '' : ' (unreviewed)'}`;
};

reads('a dish’s allergens', tagsOf, [
  [
    'contains_crustaceans contains_eggs',
    'Telur dan udang',
    'eggs / PRAWNS',
    'Contains: egg\nshrimp.',
    'contains_eggs|contains_crustaceans',
  ],
  ['contains_peanuts', 'Kacang tanah', 'peanut'],
  ['contains_nuts', 'kacang', 'nuts'],
  ['contains_crustaceans contains_molluscs', 'shellfish'],
  [
    'contains_milk may_contain_sesame may_contain_soy',
    'dairy; may contain sesame, soy',
    'milk (traces of soy and sesame)',
  ],
  ['may_contain_peanuts may_contain_tree_nuts', 'may contain nuts'],
  ['', 'None', 'tidak ada'],
  ['gluten_free vegan (unreviewed)', 'Vegan, gluten-free'],
  ['vegan (unreviewed)', 'nut free & vegan'],
  ['contains_eggs', 'nut free/egg'],
  ['contains_pork (unreviewed)', 'babi'],
  ['contains_tree_nuts', 'Brazil nuts'],
  ['contains_peanuts', 'peanut butter', 'peanuts, no egg', 'peanuts; free from egg, soy'],
  ['contains_sulphites', 'sulphur'],
  ['may_contain_tree_nuts', 'May contain other tree nuts'],
  ['contains_soy garlic', 'soy, garlic', 'kedelai dan bawang putih'],
  ['coconut (unreviewed)', 'coconut milk'],
  [
    'dairy_free (unreviewed)',
    'egg and dairy free',
    'egg- & dairy-free',
    'no egg or milk',
    'bebas susu dan telur',
  ],
  ['dairy_free gluten_free (unreviewed)', 'gluten/dairy free', 'bebas gluten dan susu', 'GF, DF'],
  [
    ' (unreviewed)',
    'egg free',
    'no nuts',
    'tanpa kacang',
    'does not contain nuts',
    'lactose free',
    'wheat free',
    'nut free / egg free',
    '-',
  ],
  ['contains_eggs gluten_free', 'contains egg, gluten free', 'gluten free, egg', 'egg, GF'],
  [
    'doubtful',
    'none, egg',
    'none?',
    'GF?',
    '?',
    'none*',
    'nuts ✗',
    'yes',
    'may contain',
    'milk, TBC',
  ],
  [
    'doubtful',
    'soy, durian',
    'egg, soy...',
    'egg…',
    'not gluten free',
    'GF on request',
    'GF (on request)',
    'ask chef',
    '#N/A',
  ],
  [
    'doubtful',
    'egg, dairy free',
    'soy, egg and dairy free',
    'egg / dairy free / soy',
    'no nuts, soy',
    'contains egg and dairy free',
    'non vegan',
    'no gluten free',
  ],
]);

const NUTS = ['allergy_peanuts', 'allergy_tree_nuts'];

reads('a guest’s needs', (cell) => readNeeds(cell).needs, [
  [[...NUTS, 'vegan'], 'Nut allergy, vegan', 'alergi kacang; Vegan'],
  [['allergy_milk', 'no_pork'], 'tanpa babi, allergy_milk', 'pork, milk'],
  [NUTS, 'no nuts', 'nut-free', 'Severely allergic to all nuts', 'nuts, eggs are fine'],
  [['allergy_peanuts'], 'peanut allergy (severe)', 'anaphylaxis to peanuts carries a pen'],
  [['dairy_free'], 'lactose intolerant', 'no dairy', 'intoleransi laktosa'],
  [['gluten_free'], 'coeliac', 'Celiac disease', 'gluten intolerance'],
  [['other:strawberry'], 'strawberries', 'alergi stroberi'],
  [['other:lychee'], 'Lychee allergy'],
  [['vegetarian'], 'vegetarian (eats fish and eggs)'],
  [[], 'none', 'none known', 'kosher', 'not allergic to nuts', 'no nut allergy', 'not vegan'],
]);

test('a cell of needs is kept as the note unless ticks say it all', () => {
  for (const cell of [
    'peanut allergy (severe)',
    'kosher',
    'egg, coeliac',
    'no nuts',
    'strawberries',
  ])
    assert.equal(readNeeds(cell).note, cell);
  for (const cell of ['none known', 'No known allergies', 'peanuts, vegan', 'egg allergy'])
    assert.equal(readNeeds(cell).note, undefined, cell);
});

function namesIn(fullName) {
  const { one, several, isLikely } = readingsOf({ fullName });
  const readings = [!isLikely && one, several].filter(Boolean);
  return readings.map((people) => people.map(({ name }) => name).join(' + ')).join(' or ');
}

reads('one name or several', namesIn, [
  [
    'Ana Reyes + Bo Holm + Cai Tan',
    'Ana Reyes, Bo Holm, Cai Tan',
    'Ana Reyes, Bo Holm and Cai Tan',
  ],
  ['Ana Reyes + Bo Holm', 'Ana Reyes & Bo Holm', 'REYES,ANA; HOLM,BO'],
  ['Bo Holm Ana Reyes or Ana Reyes + Bo Holm', 'Ana Reyes, Bo Holm'],
  ['Anna Maria Van der Berg', 'Van der Berg, Anna Maria'],
  ['Maria Jose Garcia Lopez', 'GARCIA LOPEZ,MARIA JOSE', 'Garcia Lopez, Maria Jose, Mrs'],
  ['Robert Hall, Jr.', 'Robert Hall, Jr.', 'HALL,ROBERT,Jr.', 'Mr Robert Hall, Jr.'],
  ['Budi Santoso, S.E.', 'Budi Santoso, S.E.'],
  ['Budi Santoso, S.Kom, M.M.', 'Budi Santoso, S.Kom, M.M.'],
  ['Smith', 'Mr & Mrs Smith'],
  ['John Doe + Jane Doe', 'John and Jane Doe', 'DOE,JOHN & JANE', 'Mr John & Mrs Jane Doe'],
  ['John Doe + Jane Smith', 'Doe, John and Smith, Jane', 'DOE,JOHN,Mr & SMITH,JANE,Mrs'],
  ['Joost van der Berg + Anna van der Berg', 'Joost & Anna van der Berg'],
  ['Budi & Sari or Budi + Sari', 'Budi & Sari'],
  ['Mary Dan Lee or Mary + Lee', 'Mary Dan Lee'],
  ['Ana Reyes and family', 'Ana Reyes and family'],
  ['ბერიძე', 'ბერიძე', 'ბერიძე'.toUpperCase()],
]);

reads('names', toPerson, [
  [
    { name: 'Ngozi Adeyemi', lastName: 'Adeyemi' },
    { fullName: 'ADEYEMI,NGOZI,Mrs.' },
    { fullName: 'Adeyemi, Dr Ngozi' },
    { firstName: 'ngozi', lastName: 'ADEYEMI' },
    { fullName: 'Ngozi Adeyemi', lastName: 'Adeyemi' },
    { fullName: 'Ngozi', lastName: 'Adeyemi' },
  ],
  [{ name: 'Joost Van den Bos', lastName: 'Van den Bos' }, { fullName: 'VAN DEN BOS,JOOST' }],
  [{ name: 'Aoife O’Neill-Ryan', lastName: 'O’Neill-Ryan' }, { fullName: 'O’NEILL-RYAN,AOIFE' }],
  [
    { name: 'Suparman', lastName: 'Suparman' },
    { fullName: 'SUPARMAN,,Mr.' },
    { fullName: 'Bapak Suparman' },
    { lastName: 'Suparman' },
    { firstName: 'Suparman' },
  ],
  [{ name: 'Wang Fang', lastName: 'Wang Fang' }, { fullName: 'Wang Fang' }],
]);

reads('statuses', readStatus, [
  ['booked', 'Confirmed', 'GCC', 'DUE IN', 'ok'],
  ['in_house', 'In-House', 'in_house', 'CKIN', 'Due out', 'Currently hosting'],
  ['checked_out', 'Checked Out', 'Past guest'],
  ['cancelled', 'Canceled', 'No-show', 'Batal', 'cancelled by guest', 'cancelled_by_guest'],
  ['waitlisted', 'Waitlist'],
  ['unknown_status', 'Maybe', 'not cancelled'],
]);

reads('villas', villaKey, [
  ['12', '12', '0012', 'Villa 12', 'VILA No. 12', '12.0', '#12'],
  ['b7', 'B-07', 'Villa b7'],
  ['1-2', '1-2', '1.2'],
  ['100', '0100'],
]);

reads('references', readCode, [
  ['5510023987', '5510023987', '5510023987.0', '5,510,023,987', "'5510023987", '="5510023987"'],
  ['5510023987', '5.510023987E+09'],
  ['12E45', '12E45'],
  ['lost_digits', '5.51E+12'],
]);
