import { line, placeOrder } from '../server/test/support/orders.js';
import {
  button,
  buttonWith,
  expect,
  field,
  heading,
  look,
  shown,
  tab,
  test,
} from './support/index.js';

const radio = (page, name) => page.getByRole('radio', { name });

async function pressOn(locator, key) {
  await locator.focus();
  await locator.page().keyboard.press(key);
}

/** Tabs round in both directions, and counts the stops that match `selector`. */
async function stopsOn(page, selector, presses = 20) {
  let stops = 0;
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let press = 0; press < presses; press += 1) {
      await page.keyboard.press(key);
      stops += await page.locator(selector).count();
    }
  }
  return stops;
}

test('tabs, radios, switches and checkboxes answer to the usual keys', async ({ startResort }) => {
  const anna = await (await startResort()).open('anna');
  await expect(radio(anna, 'None')).toBeChecked();
  await pressOn(radio(anna, 'None'), 'ArrowRight');
  await expect(radio(anna, 'Do Not Disturb')).toBeChecked();
  await expect(radio(anna, 'Do Not Disturb')).toBeFocused();
  await pressOn(radio(anna, 'Clean my room'), 'Space');
  await expect(radio(anna, 'Clean my room')).toBeChecked();

  await pressOn(anna.getByRole('tab', { name: 'Home' }), 'ArrowLeft');
  await expect(anna.getByRole('tab', { name: 'Profile' })).toHaveCSS('outline-width', '2px');
  await anna.keyboard.press('Space');
  await expect(heading(anna, 'Profile')).toBeVisible();

  await pressOn(anna.getByRole('switch'), 'Space');
  await expect(anna.getByRole('switch')).not.toBeChecked();
  await anna.keyboard.press('Enter');
  await expect(anna.getByRole('switch')).toBeChecked();

  await pressOn(buttonWith(anna, 'Jonas Weber'), 'Enter');
  await pressOn(anna.getByRole('checkbox', { name: 'Vegan' }), 'Space');
  await expect(anna.getByRole('checkbox', { name: 'Vegan' })).toBeChecked();
});

test('a button dims while it is pressed, unless it is off', async ({ startResort }) => {
  const anna = await (await startResort()).open('anna', { path: '/order' });
  await buttonWith(anna, 'Nasi goreng').first().click();

  for (const [name, opacity] of [
    ['Fewer: Nasi goreng', '0.45'],
    ['More: Nasi goreng', '0.7'],
  ]) {
    await button(anna, name).hover();
    await anna.mouse.down();
    await expect(button(anna, name)).toHaveCSS('opacity', opacity);
    await anna.mouse.up();
  }
  await expect(button(anna, 'More: Nasi goreng')).toHaveCSS('opacity', '1');
  await expect(buttonWith(anna, '170,000')).toBeVisible();
});

test('focus never lands on a screen that was left', async ({ startResort }) => {
  const anna = await (await startResort()).open('anna');
  await tab(anna, 'Profile');
  await expect(heading(anna, 'Profile')).toBeVisible();
  expect(await stopsOn(anna, '[aria-hidden=true] :focus')).toBe(0);

  await buttonWith(anna, 'Room charges').click();
  await expect(heading(anna, 'Room charges')).toBeVisible();
  expect(await stopsOn(anna, '[aria-hidden=true] :focus, [role=tab]:focus', 5)).toBe(0);
});

test('sheets and dialogs hold the focus, close on Escape and give it back', async ({
  startResort,
}) => {
  const resort = await startResort();
  const anna = await resort.open('anna', { path: '/profile' });
  const dialog = anna.getByRole('dialog');

  async function expectModal(opener, firstFocus, name) {
    await pressOn(opener, 'Enter');
    await expect(button(dialog, firstFocus)).toBeFocused();
    await look(anna, name);
    expect(await stopsOn(anna, '[role=dialog] :focus', 6)).toBe(12);
    await anna.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
    await expect(opener).toBeFocused();
  }

  await expectModal(buttonWith(anna, 'Your party'), 'Close', 'sheet');
  await buttonWith(anna, 'Contact details').click();
  await field(anna, 'Email').fill('half@');
  await expectModal(button(anna, 'Back'), 'Keep editing', 'dialog');
  await expect(field(anna, 'Email')).toHaveValue('half@');
});

for (const [reducedMotion, moves] of [
  ['reduce', false],
  ['no-preference', true],
]) {
  test(`with motion set to ${reducedMotion}, things ${moves ? 'move' : 'keep still'}`, async ({
    startResort,
  }) => {
    const resort = await startResort();
    await placeOrder(await resort.as('anna'), [line('coconut')]);
    const anna = await resort.open('anna', { path: '/profile', reducedMotion });
    await buttonWith(anna, 'Your party').waitFor();
    await anna.evaluate(() => {
      window.movements = 0;
      // A spinner says that the app is still at work, so it turns for everyone.
      const count = ({ target }) => (window.movements += !target.closest('[role=progressbar]'));
      for (const type of ['animationstart', 'transitionstart'])
        document.addEventListener(type, count);
    });

    async function expectMovement() {
      await anna.evaluate(async () => {
        for (let frames = 0; frames < 3; frames += 1) await new Promise(requestAnimationFrame);
      });
      expect(await anna.evaluate(() => window.movements > 0)).toBe(moves);
      await anna.evaluate(() => (window.movements = 0));
    }

    await buttonWith(anna, 'Your party').click();
    await expect(anna.getByRole('dialog')).toBeVisible();
    await expectMovement();
    await anna.keyboard.press('Escape');

    await tab(anna, 'Home');
    await buttonWith(anna, 'Your order').click();
    await buttonWith(anna, 'Cancel order').click();
    await expect(shown(anna, 'On the way')).toBeVisible();
    await expect(anna.getByRole('dialog')).toBeVisible();
    await expectMovement();
  });
}
