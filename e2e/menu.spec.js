import { at, ids, sampleResort } from '../server/test/support/sampleResort.js';
import {
  button,
  buttonWith,
  checkAccess,
  expect,
  heading,
  look,
  shown,
  tab,
  test,
} from './support/index.js';
import { changeDish, fillCart } from './support/orders.js';

const dishRow = (page, name) => buttonWith(page, new RegExp(`^${name}`));

const resortWithDishes = (count) => ({
  ...sampleResort(),
  menuItems: Array.from({ length: count }, (_, index) => ({
    outletId: ids.mainKitchen,
    name: `Dish ${index + 1}`,
    priceIdr: 50_000,
  })),
});

test('chips and search narrow the menu, whatever the case and accents', async ({ startResort }) => {
  const file = sampleResort();
  file.menuItems.push({ outletId: ids.restaurant, name: 'Crème brûlée', priceIdr: 85_000 });
  const anna = await (await startResort(file)).open('anna', { path: '/order' });
  await expect(shown(anna, 'Open until 18:00')).toBeVisible();
  await look(anna, 'menu');

  await buttonWith(anna, 'Restaurant').click();
  await expect(shown(anna, 'Opens at 18:00')).toBeVisible();
  await expect(dishRow(anna, 'Nasi goreng')).toBeHidden();
  await expect(buttonWith(anna, 'Add Grilled snapper')).toBeHidden();

  await buttonWith(anna, 'Search').click();
  await anna.getByLabel('Search the menu').fill('BRULEE creme');
  await expect(dishRow(anna, 'Grilled snapper')).toBeHidden();
  await expect(dishRow(anna, 'Crème brûlée')).toBeVisible();

  await anna.getByLabel('Search the menu').fill('pizza');
  await look(anna, 'menu-no-match');
  await buttonWith(anna, 'Show everything').click();
  await expect(dishRow(anna, 'Nasi goreng')).toBeVisible();
});

test('one chip hides the dishes that conflict, and keeps the unknown', async ({ startResort }) => {
  const file = sampleResort();
  file.reservations[0].guests[0].dietary = ['gluten_free'];
  const anna = await (await startResort(file)).open('anna', { path: '/order' });
  await expect(dishRow(anna, 'Nasi goreng')).toContainText('Gluten · Anna');

  await buttonWith(anna, 'Filter by diet').click();
  await expect(dishRow(anna, 'Nasi goreng')).toBeHidden();
  await expect(dishRow(anna, 'Green papaya salad')).toContainText('Ask about allergens');
});

test('prices and sold-out dishes reach an untouched menu', async ({ startResort }) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/order' });
  await expect(dishRow(anna, 'Nasi goreng')).toContainText('85,000 IDR');

  await changeDish(resort, ids.nasiGoreng, { priceIdr: 90_000 });
  await changeDish(resort, ids.coconut, { available: false });
  await expect(dishRow(anna, 'Nasi goreng')).toContainText('90,000 IDR');
  await expect(dishRow(anna, 'Young coconut')).toContainText('Sold out');
  await expect(buttonWith(anna, 'Add Young coconut')).toBeHidden();
});

test('a menu of 2,000 dishes draws only what is near the screen, covered or not', async ({
  startResort,
}) => {
  const ren = await (await startResort(resortWithDishes(2000))).open('ren', { path: '/order' });
  await dishRow(ren, 'Dish 1 ').hover();

  // The list only estimates the rows that it has not drawn, so its end moves once they are.
  await ren.mouse.wheel(0, 500_000);
  await expect(dishRow(ren, 'Dish 19\\d\\d').first()).toBeAttached();
  await ren.mouse.wheel(0, 500_000);
  await expect(dishRow(ren, 'Dish 2000')).toBeInViewport();
  expect(await buttonWith(ren, 'Add Dish').count()).toBeLessThan(60);

  await fillCart(ren, 'Dish 2000');
  await checkAccess(ren);
  expect(await ren.getByLabel('Add Dish').count()).toBeLessThan(60);
  await button(ren, 'Back').click();
  await expect(dishRow(ren, 'Dish 2000')).toBeInViewport();
});

test('the sheet asks for a required choice, and keeps a note when closed', async ({
  startResort,
}) => {
  const anna = await (await startResort()).open('anna', { path: '/order' });
  const sheet = anna.getByRole('dialog');

  await buttonWith(anna, 'Add Chicken satay').click();
  await buttonWith(sheet, 'Add · 95,000 IDR').click();
  await expect(sheet.getByRole('alert').getByText('Sauce · Choose 1')).toBeVisible();
  await sheet.getByRole('radio', { name: 'Peanut sauce' }).click();
  await expect(sheet).toContainText('Peanut sauce contains peanuts');
  await sheet.getByLabel('Note for the kitchen').fill('Sauce on the side');
  await look(anna, 'menu-dish');

  await anna.keyboard.press('Escape');
  await dishRow(anna, 'Chicken satay').click();
  await expect(sheet.getByLabel('Note for the kitchen')).toHaveValue('Sauce on the side');
  await expect(sheet.getByRole('radio', { name: 'Peanut sauce' })).toBeChecked();
});

test('choices make separate lines, which can be edited and survive a restart', async ({
  startResort,
}) => {
  const anna = await (await startResort()).open('anna', { path: '/order' });
  const sheet = anna.getByRole('dialog');

  await dishRow(anna, 'Nasi goreng').click();
  await sheet.getByRole('checkbox', { name: 'Fried egg' }).click();
  await buttonWith(sheet, 'More').click();
  await buttonWith(sheet, 'Add · 200,000 IDR').click();
  await fillCart(anna, 'Nasi goreng');
  await expect(anna.getByRole('group', { name: 'Nasi goreng' })).toHaveCount(2);
  await look(anna, 'cart');

  await anna.reload();
  await expect(buttonWith(anna, 'Place order')).toContainText('285,000 IDR');
  await buttonWith(anna, 'Fried egg').click();
  await sheet.getByRole('checkbox', { name: 'Fried egg' }).click();
  await buttonWith(sheet, 'Save · 170,000 IDR').click();
  await expect(anna.getByRole('group', { name: 'Nasi goreng' })).toContainText('3');

  for (let left = 3; left > 0; left--) await buttonWith(anna, 'Fewer').click();
  await expect(shown(anna, 'Your cart is empty')).toBeVisible();
  await expect(buttonWith(anna, 'Place order')).toBeDisabled();
  await look(anna, 'cart-empty');
});

test('the cart marks what has sold out or closed, and offers to remove it', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/order' });
  await fillCart(anna, 'Nasi goreng', 'Green papaya salad', 'Young coconut');

  await changeDish(resort, ids.papayaSalad, { available: false });
  await expect(buttonWith(anna, 'Remove it')).toBeVisible();
  resort.clock.set(at(0, '18:00'));
  await anna.reload();
  await expect(shown(anna, 'Green papaya salad, Young coconut')).toBeVisible();
  await expect(shown(anna, 'Not served at this hour')).toBeVisible();
  await expect(buttonWith(anna, 'Place order')).toBeDisabled();
  await look(anna, 'cart-blocked');

  await buttonWith(anna, 'Remove them').click();
  await expect(buttonWith(anna, 'Place order')).toContainText('85,000 IDR');
  await expect(buttonWith(anna, 'Place order')).toBeEnabled();
});

test('a chip starts its list from the top, and Tab follows the dishes in order', async ({
  startResort,
}) => {
  const ren = await (await startResort(resortWithDishes(60))).open('ren', { path: '/order' });
  await dishRow(ren, 'Dish 1 ').hover();
  await ren.mouse.wheel(0, 2500);
  await expect(dishRow(ren, 'Dish 1 ')).toBeHidden();
  await button(ren, 'Kitchen').click();
  await expect(dishRow(ren, 'Dish 1 ')).toBeInViewport();

  await button(ren, 'Add Dish 1').focus();
  for (let number = 2; number <= 25; number++) {
    await expect(dishRow(ren, `Dish ${number} `)).toBeAttached();
    await ren.keyboard.press('Tab');
    await ren.keyboard.press('Tab');
    await expect(button(ren, `Add Dish ${number}`)).toBeFocused();
  }
});

test('a chip draws only the top of its list, and refilled rows wait for the finger', async ({
  startResort,
}) => {
  const file = resortWithDishes(120);
  for (const dish of file.menuItems.slice(60)) dish.outletId = ids.juiceBar;
  const ren = await (await startResort(file)).open('ren', { path: '/order' });
  const drawnBy = (chip) =>
    button(ren, chip).evaluate(async (control) => {
      await new Promise((changed) => {
        new MutationObserver(changed).observe(document.body, {
          subtree: true,
          attributeFilter: ['aria-pressed'],
        });
        control.click();
      });
      const adds = [...document.querySelectorAll('[aria-label^="Add Dish"]')];
      return { first: adds[0].ariaLabel, takesTaps: adds.some((add) => !add.ariaDisabled) };
    });
  await expect(button(ren, 'Add Dish 1')).toBeEnabled();

  expect(await drawnBy('Juice Bar')).toEqual({ first: 'Add Dish 61', takesTaps: false });

  await dishRow(ren, 'Dish 61 ').hover();
  await ren.mouse.wheel(0, 2500);
  await expect(dishRow(ren, 'Dish 61 ')).toBeHidden();
  expect(await drawnBy('Kitchen')).toEqual({ first: 'Add Dish 1', takesTaps: false });
});

test('a refilled row has its own dish’s flag and count', async ({ startResort }) => {
  const file = resortWithDishes(2);
  file.menuItems[0].tags = ['contains_gluten'];
  file.menuItems[1].outletId = ids.juiceBar;
  file.reservations[0].guests[0].dietary = ['gluten_free'];
  const anna = await (await startResort(file)).open('anna', { path: '/order' });
  const add = (name) => buttonWith(anna, new RegExp(`^Add .*${name}`));

  await button(anna, 'Juice Bar').click();
  await expect(dishRow(anna, 'Dish 1')).toBeHidden();
  await add('Dish 2').click();
  await expect(add('Dish 2')).toHaveText('1');
  await expect(dishRow(anna, 'Dish 2')).not.toContainText('Gluten');

  await button(anna, 'Kitchen').click();
  await expect(dishRow(anna, 'Dish 1')).toContainText('Gluten · Anna');
  await expect(add('Dish 1')).not.toHaveText('1');
});

test('a menu that fails to load offers a retry, and an empty one points to the kitchen', async ({
  startResort,
}) => {
  const ren = await (await startResort(resortWithDishes(0))).open('ren', { path: '/profile' });
  await ren.route('**/menu', (route) => route.fulfill({ status: 503, json: {} }));
  await tab(ren, 'Order');
  await expect(button(ren, 'Try again')).toBeVisible();
  await look(ren, 'menu-error');
  await ren.unroute('**/menu');
  await button(ren, 'Try again').click();
  await expect(shown(ren, 'The menu is on its way')).toBeVisible();
  await look(ren, 'menu-empty');
  await button(ren, 'Message the kitchen').click();
  await expect(heading(ren, 'Kitchen')).toBeVisible();
});
