import { menuItemSchema } from '@concierge/rules/catalogue/records';
import { faultOf } from '@concierge/rules/faults';
import { describeError } from '../src/api/describeError';
import { i18n } from '../src/locales';
import { setGlossary } from '../src/stores/glossary';

const inEachLanguage = (failure) =>
  ['en', 'id'].map((language) => {
    i18n.changeLanguage(language);
    return describeError(failure);
  });

test('a refusal is as exact in Indonesian as in English', () => {
  const refusal = { status: 409, error: 'wrong_status', code: 'villa_set_dnd', number: '12' };
  expect(inEachLanguage(Object.assign(new Error(), refusal))).toEqual([
    'Villa 12 has just set Do Not Disturb',
    'Vila 12 baru saja memasang Jangan Ganggu',
  ]);
});

test.each([undefined, 'from_a_later_release'])('a refusal with the code %s still reads', (code) => {
  const message = 'This order has already been delivered';
  expect(inEachLanguage({ status: 409, error: 'wrong_status', message, code })).toEqual([
    message,
    'Statusnya sudah berubah.',
  ]);
});

test('a schema’s fault names tags in the reader’s language', () => {
  const { error } = menuItemSchema.shape.tags.safeParse(['vegan', 'contains_milk']);
  const [english, indonesian] = inEachLanguage(faultOf(error.issues[0]));
  expect(english).toMatch(/“Vegan” and “.*milk.*”/);
  expect(indonesian).toMatch(/“Vegan” sekaligus “.*susu.*”/);
});

test('a refusal names a dish and its choice in the guest’s language, and a person as they are', () => {
  setGlossary([
    ['Margarita', 'マルガリータ'],
    ['Size', 'サイズ'],
  ]);
  const name = 'Margarita';
  const dish = describeError({ code: 'choose_exactly', name, group: 'Size', min: 1 });
  const person = describeError({ code: 'already_on_stay', name });
  setGlossary();
  expect(dish).toMatch(/マルガリータ.*サイズ/);
  expect(person).toContain(name);
});
