import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { ALLERGENS } from '@concierge/rules/dietary/needs';
import { resortDate, shiftDate, toInstant } from '@concierge/rules/resortTime';

import { createClient } from '../server/test/support/clients.js';
import { concierge } from '../server/test/support/commands.js';
import { line, placeOrder } from '../server/test/support/orders.js';
import { ids } from '../server/test/support/sampleResort.js';
import { buttonWith, expect, heading, look, press, shown, tab, tick } from './support/index.js';
import { PASSWORD, signInStaff, test } from './support/newResort.js';
import { changeDish, fillCart, kitchenCard, openBoard, ordersOf } from './support/orders.js';
import { signIn } from './support/signIn.js';

const MENU = [
  'Outlet,Section,Name,Price',
  'Kitchen,Mains,Gado-gado,70000',
  'Kitchen,Mains,Grilled snapper,120000',
  'Kitchen,Iced,Jus mangga,45000',
  'Kitchen,Iced,Latte,40000',
  'Kitchen,Hot,Latte,40000',
];
const ticked = (allergen) => ALLERGENS.map((each) => (each === allergen ? '✓' : '')).join();
const TICKS = [
  `Section,Dish,${ALLERGENS.join().replaceAll('_', ' ')}`,
  `Mains,Gado-gado,${ticked('peanuts')}`,
  `Mains,Grilled snapper,${ticked('fish')}`,
  `Iced,Jus mangga,${ticked('sulphites')}`,
  `Iced,Latte,${ticked('milk')}`,
  `Hot,Latte,${ticked('milk')}`,
];

async function importMenu({ place }, rows) {
  const file = join(place.dataDir, 'menu.csv');
  await writeFile(file, rows.join('\n'));
  expect(await concierge(place, ['import', 'menu', file])).toMatchObject({ code: 0 });
}

/** Adds an outlet, a cook and a stay, and returns the stay's code. */
async function prepare({ url }) {
  const credentials = { username: 'dewi', password: PASSWORD };
  const { token } = (await createClient(url).post('/auth/session', credentials)).body;
  const add = async (kind, record) =>
    (await createClient(url, token).post(`/staff/${kind}`, record).expect(201)).body;
  const today = resortDate(Date.now(), '+08:00');

  await add('outlets', { name: 'Kitchen', open: '07:00', close: '07:00' });
  await add('members', {
    name: 'Made',
    username: 'made',
    password: PASSWORD,
    department: 'kitchen',
  });
  const stay = await add('reservations', {
    lastName: 'Okafor',
    villaId: (await add('villas', { number: '12' })).id,
    checkIn: today,
    checkOut: shiftDate(today, 3),
    status: 'in_house',
    guests: [{ name: 'Chidi Okafor' }],
  });
  return stay.code;
}

test('from init and a chef’s ticks, a peanut and a mango allergy reach the kitchen', async ({
  newResort,
}) => {
  test.slow();
  const code = await prepare(newResort);
  await importMenu(newResort, MENU);
  await importMenu(newResort, TICKS);
  const cook = await newResort.open({ size: 'tablet' });
  await signInStaff(cook, 'made');

  const guest = await newResort.open();
  await signIn(guest, code, 'Okafor');
  await press(guest, 'Tell the kitchen');
  await tick(guest, 'Peanuts');
  await press(guest, 'Another allergy');
  await press(guest, 'Mango');
  await press(guest, 'Save');

  await tab(guest, 'Order');
  await expect(shown(guest, /· Chidi$/)).toHaveText(['Peanuts · Chidi', 'Mango · Chidi']);
  await expect(shown(guest, 'Ask about allergens')).toHaveCount(0);
  const caution = shown(guest, 'aren’t reviewed for mango');
  await press(guest, 'Filter by diet');
  await expect(caution).toHaveCount(1);
  await look(guest, 'allergies-filter');
  await press(guest, 'Filter by diet');
  await shown(guest, 'Grilled snapper').click();
  await expect(caution).toHaveCount(1);
  await look(guest, 'allergies-sheet');
  await buttonWith(guest, 'Add · ').click();
  await buttonWith(guest, 'Add Latte').first().click();
  await fillCart(guest, 'Gado-gado', 'Jus mangga');
  await expect(caution).toHaveCount(1);
  await expect(shown(guest, 'Latte (Iced)')).toBeVisible();
  await look(guest, 'allergies-cart');

  await buttonWith(guest, 'Place order').click();
  await expect(shown(guest, 'is allergic to')).toHaveText(
    /^Gado-gado: Chidi is allergic to peanuts.\nJus mangga: Chidi is allergic to mango.\n\n/,
  );
  await press(guest, 'Order anyway');
  await expect(shown(guest, '1 × Latte (Iced)')).toBeVisible();
  for (const words of [
    'Chidi: peanut allergy, mango allergy',
    'Contains peanuts · Chidi · guest confirmed',
    'Lists mango · Chidi · guest confirmed',
    'Latte (Iced)',
  ]) {
    await expect(kitchenCard(cook)).toContainText(words);
  }
  await look(cook, 'allergies-card');
});

test('a trace that becomes an ingredient is asked about again, queued or placed', async ({
  startResort,
}) => {
  const resort = await startResort();
  const tagCoconut = (tag) => changeDish(resort, ids.coconut, { tags: [tag] });
  const tagLassi = (tag) => changeDish(resort, ids.lassi, { tags: [tag] });
  await tagCoconut('may_contain_peanuts');
  await tagLassi('may_contain_peanuts');
  const card = (await openBoard(resort)).getByRole('group', { name: '1 · Juice Bar' });
  const anna = await resort.open('anna', { path: '/order' });
  const news = shown(anna, 'now says it contains peanuts');

  await fillCart(anna, 'Young coconut', 'Mango lassi');
  await anna.context().setOffline(true);
  await buttonWith(anna, 'Place order').click();
  await expect(shown(anna, 'It may contain peanuts.')).toBeVisible();
  await press(anna, 'Order anyway');
  await tagCoconut('contains_peanuts');
  await anna.context().setOffline(false);
  await expect(news).toBeVisible();
  expect(await ordersOf(resort, 'anna')).toEqual([]);
  await press(anna, 'Review the allergy');
  await press(anna, 'Order anyway');
  await expect(heading(anna, 'Order placed')).toBeVisible();
  await press(anna, 'Back');
  await tab(anna, 'Home');

  await tagLassi('contains_peanuts');
  await expect(card).toContainText('Contains peanuts · Mia · not confirmed');
  await expect(news).toContainText('Mango lassi');
  await look(anna, 'allergies-home');
  await news.click();
  await expect(heading(anna, 'Order placed')).toBeVisible();
  await look(anna, 'allergies-asked-again');
  await press(anna, 'I still want it');
  await press(anna, 'Order anyway');
  await expect(news).toHaveCount(0);
  await expect(card).not.toContainText('not confirmed');
});

test('a card wraps an unbroken note, and names someone taken off the stay', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.as('anna');
  const dietaryNote = 'Allergies:kiwi,papaya,pineapple,mango';
  const dietaryUpdatedAt = toInstant(resort.clock.now());
  await anna.patch('/guest/dietary', { dietary: [], dietaryNote, dietaryUpdatedAt }).expect(200);
  await placeOrder(anna, [line('nasiGoreng', 1, [], { note: dietaryNote, forGuestId: ids.mia })]);
  const board = await openBoard(resort, 'kitchen', { viewport: { width: 1024, height: 768 } });
  const card = kitchenCard(board);

  const notes = card.getByText(dietaryNote);
  await expect(notes).toHaveCount(2);
  const overflows = await notes.evaluateAll((all) =>
    all.map(({ parentElement }) => parentElement.scrollWidth - parentElement.clientWidth),
  );
  expect(overflows).toEqual([0, 0]);

  const { party } = (await anna.get('/me')).body;
  const guests = party.filter(({ id }) => id !== ids.mia).map(({ id, name }) => ({ id, name }));
  await (
    await resort.as('front')
  )
    .patch(`/staff/reservations/${ids.mullerStay}`, { guests })
    .expect(200);
  await expect(card).toContainText('Mia Müller (peanut allergy): No longer on this stay');
  await look(board, 'allergies-left-stay');
});
