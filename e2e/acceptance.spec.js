import { toSpot } from '../server/test/support/orders.js';
import { at } from '../server/test/support/sampleResort.js';
import { book, placesTaken } from '../server/test/support/spaResort.js';
import { chooseTime, confirmButton } from './support/bookings.js';
import { holdUpToCamera, withFakeCamera } from './support/fakeCamera.js';
import {
  button,
  buttonWith,
  checkAccess,
  expect,
  field,
  heading,
  look,
  shown,
  tab,
  test,
  tick,
} from './support/index.js';
import { bubbles, storedBodies, type } from './support/messages.js';
import { fillCart, kitchenCard, openBoard, ordersOf, placeCart } from './support/orders.js';
import { NOT_RECOGNISED, enterCode, openScanner } from './support/scanner.js';
import { NO_STAY, signIn } from './support/signIn.js';

test.use(withFakeCamera);

/** Holds back the pages' bookings until each has sent one, so that they reach the server together. */
async function holdUntilAllHaveSent(pages) {
  const held = [];
  for (const page of pages) {
    await page.route(
      ({ pathname }) => pathname === '/bookings',
      (route) => {
        if (route.request().method() !== 'POST') return route.fallback();
        if (held.push(route) === pages.length) held.forEach((each) => each.fallback());
      },
    );
  }
}

test('Acceptance 1: Valid sign-in', async ({ startResort }) => {
  const page = await (await startResort()).open(null);
  await expect(page.getByText('Pulau Senja Resort')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Email me a code' })).toHaveCount(0);
  await checkAccess(page);

  await signIn(page, 'k7mp-4xq2', 'mueller');
  await expect(page.getByText('Villa 12 · Check-out Sat 13 Mar')).toBeVisible();
});

test('Acceptance 2: Expired reservation', async ({ startResort }) => {
  const page = await (await startResort()).open(null);
  await signIn(page, 'E3DD7HJ4', 'Rossi');
  await expect(page.getByRole('alert')).toContainText(NO_STAY);
  await expect(field(page, 'Last name')).toHaveValue('Rossi');
  await look(page, 'sign-in-refused');
});

test('Acceptance 3: Villa order', async ({ startResort }) => {
  const resort = await startResort();
  const board = await resort.open('kitchen', { path: '/staff/board', size: 'tablet' });
  const anna = await resort.open('anna', { path: '/order' });
  const card = (outlet) => board.getByRole('group', { name: `1 · ${outlet}` });

  await fillCart(anna, 'Nasi goreng', 'Nasi goreng', 'Young coconut');
  await anna.getByRole('radio', { name: 'My villa' }).click();
  await expect(buttonWith(anna, 'Place order')).toContainText('210,000 IDR');
  await checkAccess(anna);
  await placeCart(anna);
  await expect(shown(anna, '210,000 IDR')).toBeVisible();
  await checkAccess(anna);

  const placed = board.getByRole('region', { name: 'Placed' });
  await expect(placed.getByRole('group', { name: '1 · Kitchen' })).toContainText('Villa 12');
  await expect(placed.getByRole('group', { name: '1 · Juice Bar' })).toContainText('Young coconut');
  expect(await ordersOf(resort, 'anna')).toMatchObject([{ status: 'placed', totalIdr: 210_000 }]);

  for (const [tap, step, headline] of [
    ['Accept', 'Accepted', 'Order accepted'],
    ['Start preparing', 'Preparing', 'Being prepared'],
    ['On the way', 'On the way', 'On its way to you'],
    ['Delivered', 'Delivered', 'Enjoy!'],
  ]) {
    await buttonWith(card('Juice Bar'), tap).click();
    await expect(anna.getByRole('group', { name: 'Juice Bar' })).toContainText(step);
    await expect(anna.getByRole('group', { name: 'Kitchen' })).not.toContainText(step);
    await buttonWith(card('Kitchen'), tap).click();
    await expect(heading(anna, headline)).toBeVisible();
    await expect(anna.getByRole('listitem').filter({ hasText: step })).toContainText(/12:0\d/);
  }
});

test('Acceptance 4: Tag scan', async ({ startResort }) => {
  const resort = await startResort();
  await holdUpToCamera(`${resort.url}/app/spot/TAG14XQ7`);
  const anna = await openScanner(resort);

  await expect(shown(anna, 'Sun bed 14')).toBeVisible();
  await expect(anna.getByRole('radio', { name: 'A spot' })).toBeChecked();
  await placeCart(anna);
  await expect(shown(anna, 'Sun bed 14 · Beach Club')).toBeVisible();
  expect(await ordersOf(resort, 'anna')).toMatchObject([toSpot('sunBed14')]);
});

test('Acceptance 5: Unknown tag', async ({ startResort }) => {
  const resort = await startResort();
  await holdUpToCamera(`${resort.url}/app/spot/NOSUCHTAG`);
  const anna = await openScanner(resort);

  await expect(shown(anna, NOT_RECOGNISED)).toBeVisible();
  await checkAccess(anna);
  await enterCode(anna, ' tag3hm92 ');
  await expect(shown(anna, 'Sun bed 3')).toBeVisible();
});

test('Acceptance 6: Simultaneous spa booking', async ({ startResort }) => {
  const resort = await startResort();
  const pages = await Promise.all(
    ['anna', 'ren'].map((who) => chooseTime(resort, who, '/spa', 'Balinese massage', '14:00')),
  );
  await holdUntilAllHaveSent(pages);

  await Promise.all(pages.map((page) => confirmButton(page).click()));

  const outcomes = pages.map((page) =>
    page.getByText(/^(Confirmed|That time was just taken)$/).innerText(),
  );
  expect((await Promise.all(outcomes)).sort()).toEqual(['Confirmed', 'That time was just taken']);
  for (const page of pages)
    await expect(page.getByRole('button', { name: '14:00', exact: true })).toBeHidden();
  expect(await placesTaken(resort, 'massageTomorrow')).toBe(1);
});

test('Acceptance 7: Room status toggle', async ({ startResort }) => {
  const resort = await startResort();
  await (await resort.as('anna')).patch('/villa/status', { roomStatus: 'dnd' }).expect(200);
  const anna = await resort.open('anna', { path: '/home' });
  const board = await resort.open('housekeeping', { path: '/staff/rooms', size: 'tablet' });
  const villa = board.getByRole('group', { name: 'Villa 12' });
  await expect(villa).toContainText('Do Not Disturb');
  await expect(anna.getByRole('radio', { name: 'Do Not Disturb' })).toBeChecked();

  await anna.getByRole('radio', { name: 'Clean my room' }).click();

  await expect(villa).toContainText('Clean my room', { timeout: 5000 });
  await expect(villa).not.toContainText('Do Not Disturb');
  await expect(anna.getByRole('radio', { name: 'Do Not Disturb' })).not.toBeChecked();
  await look(anna, 'room-status');

  await button(villa, 'Mark done').click();
  await expect(anna.getByRole('radio', { name: 'None' })).toBeChecked();
});

test('Acceptance 8: Single restock', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/home' });
  await button(anna, 'Mini bar restock').click();
  await anna.getByRole('textbox', { name: 'Note (optional)' }).fill('Extra sparkling water');
  await look(anna, 'restock');
  await button(anna, 'Restock my mini bar').click();
  await expect(anna.getByText('Housekeeping has your request')).toBeVisible();

  await button(anna, 'Back').click();
  await button(anna, 'Mini bar restock').click();

  await expect(anna.getByText('Extra sparkling water')).toBeVisible();
  await expect(button(anna, 'Restock my mini bar')).toHaveCount(0);
  expect(await resort.db.selectFrom('requests').select('id').execute()).toHaveLength(1);
  await look(anna, 'restock-open');
});

test('Acceptance 9: Offline message', async ({ startResort }) => {
  const resort = await startResort();
  const desk = await resort.open('front', { path: '/staff/inbox' });
  const anna = await resort.open('anna', { path: '/thread/front' });
  await expect(anna.getByText('Say hello to the team')).toBeVisible();
  await expect(desk.getByText('Nobody is waiting')).toBeVisible();
  await look(anna, 'thread-empty');
  await look(desk, 'inbox-empty');

  await anna.context().setOffline(true);
  await type(anna, 'Two more towels, please');
  await expect(anna.getByText('Not sent yet')).toBeVisible();
  await look(anna, 'thread-offline');
  expect(await storedBodies(resort)).toEqual([]);
  await anna.context().setOffline(false);

  await desk.getByRole('button', { name: /Anna Müller/ }).click();
  await expect(anna.getByText('Read', { exact: true })).toBeVisible();
  for (const page of [desk, anna])
    await expect(bubbles(page).getByText('Two more towels, please')).toHaveCount(1);
  expect(await storedBodies(resort)).toEqual(['Two more towels, please']);
});

test('Acceptance 10: Dietary update', async ({ startResort }) => {
  const resort = await startResort();
  const card = kitchenCard(await openBoard(resort));
  const phone = await resort.open('anna', { path: '/profile' });

  await button(phone, /^Anna Müller/).click();
  await tick(phone, 'Gluten free');
  await phone.getByLabel('Anything else?').fill('No <b>raw</b> kiwi, please');
  await look(phone, 'dietary-form-foot');
  await button(phone, 'Save').click();
  await expect(button(phone, /^Anna Müller/)).toContainText('Gluten free');
  await expect(shown(phone, 'Not with the kitchen yet')).toBeHidden();
  await look(phone, 'dietary-profile');

  await tab(phone, 'Order');
  await expect(button(phone, /^Nasi goreng/)).toContainText('Gluten · Anna');
  await expect(button(phone, /^Green papaya salad/)).toContainText('Ask about allergens');
  await expect(button(phone, /^Young coconut/)).toContainText('Gluten free');
  await look(phone, 'dietary-menu');
  await button(phone, 'Filter by diet').click();
  await expect(button(phone, /^Nasi goreng/)).toBeHidden();
  await button(phone, 'Filter by diet').click();

  await button(phone, 'Add Nasi goreng').click();
  await button(phone, /^View cart/).click();
  await button(phone, /^Place order/).click();
  await expect(card).toContainText(
    /Mia: peanut allergy.*Anna: “No <b>raw<\/\u200b?b> kiwi, please”.*Anna: gluten free.*Contains gluten · Anna/,
  );
});

test('Acceptance 11: Late cancellation', async ({ startResort }) => {
  const resort = await startResort();
  await book(await resort.as('anna'), 'massageTomorrow').expect(201);
  resort.clock.set(at(1, '13:00'));
  const anna = await resort.open('anna', { path: '/bookings' });

  await expect(anna.getByText('Today · 14:00–15:30')).toBeVisible();
  await buttonWith(anna, 'Cancel booking').click();

  await expect(anna.getByText('Please message the desk')).toBeVisible();
  expect(await placesTaken(resort, 'massageTomorrow')).toBe(1);
  await look(anna, 'bookings-late');
  await buttonWith(anna, 'Message the spa').click();
  await expect(anna).toHaveURL(/thread\/spa$/);
});
