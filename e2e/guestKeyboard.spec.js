import { placeOrder } from '../server/test/support/orders.js';
import { ids } from '../server/test/support/sampleResort.js';
import { spaResort } from '../server/test/support/spaResort.js';
import { confirmButton } from './support/bookings.js';
import { button, buttonWith, expect, field, heading, shown, test } from './support/index.js';
import { reachAndPress, reachAndType } from './support/keyboard.js';
import { ordersOf } from './support/orders.js';
import { NOT_RECOGNISED } from './support/scanner.js';

const radio = (page, name) => page.getByRole('radio', { name });
const tab = (page, name) => page.getByRole('tab', { name });

/** Runs in the page: reports each stop of the Tab key that has no ring, or is out of sight. */
function watchFocus() {
  addEventListener('keyup', ({ key }) => {
    const stop = document.activeElement;
    if (key !== 'Tab' || stop === document.body) return;
    const isField = stop.matches('input, textarea');
    const hasRing = isField
      ? getComputedStyle(stop.parentElement).boxShadow !== 'none'
      : getComputedStyle(stop).outlineWidth === '2px';
    // Where its first line starts, since a browser scrolls no further than a field's caret.
    const { x, y } = stop.getBoundingClientRect();
    // A control that has only just arrived lets the pointer through, so it can't be found that way.
    const isInSight =
      stop.matches('[data-arriving]') || stop.contains(document.elementFromPoint(x + 20, y + 20));
    const name = stop.ariaLabel ?? stop.textContent;
    if (!hasRing) window.reportFault(`No focus ring on “${name}”`);
    if (!isInSight) window.reportFault(`The focus is out of sight on “${name}”`);
  });
}

/** Anna's page, on the smallest screen, where the focus is most easily hidden. */
async function openByKeyboard(resort, faults, path) {
  const page = await resort.open('anna', { path, size: 'small' });
  await page.exposeFunction('reportFault', (fault) => faults.push(fault));
  await page.evaluate(watchFocus);
  return page;
}

test('a cart is changed and sent to a typed tag', async ({ startResort, faults }) => {
  const resort = await startResort();
  const anna = await openByKeyboard(resort, faults, '/order');
  await reachAndPress(button(anna, 'Add Chicken satay'));
  await reachAndPress(radio(anna, 'Peanut sauce'), 'Space');
  await reachAndPress(buttonWith(anna, /^Add · /));
  await reachAndPress(buttonWith(anna, 'View cart'));

  await reachAndPress(button(anna, 'More: Chicken satay'));
  await reachAndPress(buttonWith(anna, /^Chicken satay/));
  await reachAndType(field(anna, 'Note for the kitchen'), 'Well done');
  await reachAndPress(buttonWith(anna, /^Save · /));

  await reachAndPress(radio(anna, 'A spot'), 'Space');
  const code = field(anna, 'Or enter the code on the tag');
  await reachAndType(code, 'TAG14XQ\n');
  await expect(shown(anna, NOT_RECOGNISED)).toBeVisible();
  await expect(code).toBeFocused();
  await anna.keyboard.type('7');
  await expect(shown(anna, NOT_RECOGNISED)).toBeHidden();
  await anna.keyboard.press('Enter');
  await expect(shown(anna, /^Sun bed 14/)).toBeVisible();

  const place = buttonWith(anna, 'Place order');
  await reachAndPress(place);
  await reachAndPress(button(anna, 'Change my order'));
  await expect(place).toBeFocused();
  await anna.keyboard.press('Enter');
  await reachAndPress(button(anna, 'Order anyway'));
  await expect(heading(anna, 'Order placed')).toBeVisible();
  expect(await ordersOf(resort, 'anna')).toMatchObject([
    { spotId: ids.sunBed14, lines: [{ qty: 2, note: 'Well done' }] },
  ]);
});

test('an order is moved, cancelled and ordered again', async ({ startResort, faults }) => {
  const resort = await startResort();
  await placeOrder(await resort.as('anna'));
  const anna = await openByKeyboard(resort, faults, '/home');
  await reachAndPress(buttonWith(anna, 'Your order is placed'));
  await reachAndPress(button(anna, 'I’ve moved'));
  await reachAndType(field(anna, 'Or enter the code on the tag'), 'TAG3HM92\n');
  await expect(shown(anna, /^Sun bed 3 · Pool/)).toBeVisible();

  await reachAndPress(button(anna, 'Cancel order'));
  await reachAndPress(button(anna, 'Yes, cancel it'));
  await expect(heading(anna, 'Order cancelled')).toBeVisible();
  await reachAndPress(button(anna, 'Order again'));
  await expect(buttonWith(anna, 'Place order')).toContainText('210,000 IDR');
});

test('a child is added, with an allergy and a note', async ({ startResort, faults }) => {
  const anna = await openByKeyboard(await startResort(), faults, '/home');
  await reachAndPress(tab(anna, 'Profile'));
  await reachAndPress(button(anna, 'Add a child or companion'));
  await reachAndType(field(anna, 'Full name'), 'Leo Müller\n');
  await reachAndPress(anna.getByRole('checkbox', { name: 'Sesame' }), 'Space');
  await reachAndType(field(anna, 'Anything else?'), 'No kiwi');
  await reachAndPress(button(anna, 'Save'));
  await expect(buttonWith(anna, 'Leo Müller')).toContainText(/Sesame allergy.*No kiwi/);
});

test('a treatment is booked and cancelled', async ({ startResort, faults }) => {
  const anna = await openByKeyboard(await startResort(spaResort()), faults, '/home');
  await reachAndPress(button(anna, 'Spa'));
  await reachAndPress(buttonWith(anna, 'Facial'));
  await reachAndPress(button(anna, 'Female'), 'Space');
  await reachAndPress(buttonWith(anna, '15:30'));
  await reachAndType(field(anna, 'Anything we should know? (optional)'), 'Sensitive skin');
  await reachAndPress(confirmButton(anna));
  await expect(shown(anna, 'Tomorrow · 15:30–16:30')).toBeVisible();
  await expect(shown(anna, '“Sensitive skin”')).toBeVisible();

  await reachAndPress(button(anna, 'Cancel booking'));
  await reachAndPress(button(anna, 'Yes, cancel it'));
  await expect(shown(anna, 'Nothing planned yet')).toBeVisible();
});

test('a restock and a special request are sent', async ({ startResort, faults }) => {
  const anna = await openByKeyboard(await startResort(), faults, '/home');
  await reachAndPress(button(anna, 'Mini bar restock'));
  await reachAndType(field(anna, 'Note (optional)'), 'Tonic water');
  await reachAndPress(button(anna, 'Restock my mini bar'));
  await expect(shown(anna, 'Housekeeping has your request')).toBeVisible();
  await reachAndPress(button(anna, 'Back'));

  await reachAndPress(button(anna, 'Special request'));
  await reachAndType(field(anna, 'What can we do for you?'), 'A cot, please');
  await reachAndPress(button(anna, 'Send request'));
  await reachAndPress(buttonWith(anna, /Requested.*A cot, please/));
  await expect(heading(anna, 'Front of house')).toBeVisible();
});

test('the profile is changed, and the guest signs out', async ({ startResort, faults }) => {
  const anna = await openByKeyboard(await startResort(), faults, '/home');
  await reachAndPress(tab(anna, 'Profile'));
  await reachAndPress(buttonWith(anna, 'Contact details'));
  await reachAndType(field(anna, 'Phone'), '+49 170 1234567\n');
  await expect(buttonWith(anna, 'Contact details')).toContainText('+49 170 1234567');

  await reachAndPress(buttonWith(anna, 'Language'));
  await reachAndPress(radio(anna, 'English'), 'ArrowDown');
  await anna.keyboard.press('Enter');
  await expect(heading(anna, 'Profil')).toBeVisible();
  await reachAndPress(button(anna, 'Keluar'));
  await expect(field(anna, 'Kode reservasi')).toBeVisible();
});
