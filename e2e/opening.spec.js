import { readFile } from 'node:fs/promises';

import { resortDate, shiftDate } from '@concierge/rules/resortTime';

import { buttonWith, choose, expect, field, look, paperOf, press, shown } from './support/index.js';
import { PASSWORD, signInStaff, test } from './support/newResort.js';
import { fillCart, placeCart } from './support/orders.js';

const today = resortDate(Date.now(), '+08:00');

const MENU = [
  'Outlet,Name,Price,Allergens',
  'Beach Grill,Sate ayam,Rp 95.000,kacang tanah',
  'Beach Grill,Es kelapa,40K,none',
];
const ARRIVALS = [
  'Confirmation No;Guest Name;Room;Arrival;Departure',
  `88120;OKAFOR,CHIDI,Mr.;0012;${today};${shiftDate(today, 3)}`,
];

async function importFile(page, lines) {
  const choosing = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await choosing).setFiles({ name: 'export.csv', mimeType: 'text/csv', buffer });
  await press(page, 'Import');
  await expect(page.getByText('Imported', { exact: true })).toBeVisible();
}

async function saveAndGoHome(page, row) {
  await press(page, 'Save');
  await expect(buttonWith(page, row)).toBeVisible();
  await press(page, 'Back');
}

test('a manager opens a new resort through the screens alone', async ({ newResort }) => {
  test.slow();
  const admin = await newResort.open();
  await signInStaff(admin, 'dewi');
  await expect(admin.getByText('0 of 6')).toBeVisible();
  await look(admin, 'admin-first-day');

  await test.step('villas', async () => {
    await buttonWith(admin, 'Add your villas').click();
    await expect(admin.getByText('No villas yet')).toBeVisible();
    await look(admin, 'admin-no-villas');
    await press(admin, 'Add a villa');
    await field(admin, 'Villa number').fill('7');
    await press(admin, 'Save and add another');
    await expect(field(admin, 'Villa number')).toBeEmpty();
    await field(admin, 'Villa number').fill('12');
    await saveAndGoHome(admin, 'Villa 7');
  });

  await test.step('an outlet that is always open', async () => {
    await buttonWith(admin, '2. Add an outlet').click();
    await press(admin, 'Add an outlet');
    await field(admin, 'Name').fill('Beach Grill');
    await field(admin, 'Closes').fill('07:00');
    await saveAndGoHome(admin, 'Always open');
  });

  await test.step('a kitchen account', async () => {
    await buttonWith(admin, 'Give your team accounts').click();
    await press(admin, 'Add a staff member');
    await field(admin, 'Full name').fill('Made Wirawan');
    await field(admin, 'Username').fill('made');
    await field(admin, 'Password').fill(PASSWORD);
    await choose(admin, 'Department', 'Kitchen');
    await saveAndGoHome(admin, 'Made Wirawan');
  });

  await test.step('the menu and the arrivals', async () => {
    await buttonWith(admin, 'Add the menu').click();
    await press(admin, 'Import');
    await importFile(admin, MENU);
    await press(admin, 'Back');
    await expect(buttonWith(admin, 'Sate ayam')).toContainText('95,000 IDR');
    await press(admin, 'Back');
    await buttonWith(admin, 'Bring in the arrivals').click();
    await importFile(admin, ARRIVALS);
    await press(admin, 'Back');
    await expect(admin.getByText('5 of 6')).toBeVisible();
  });

  const tagCode = await test.step('a spot tag', async () => {
    await buttonWith(admin, 'Make spot tags').click();
    await press(admin, 'Add a spot');
    await field(admin, 'Spot name').fill('Sun bed 1');
    await field(admin, 'Area').fill('Beach');
    await press(admin, 'Save');
    await press(admin, 'Print tags');
    const printed = await paperOf(admin).locator('.code').textContent();
    await press(admin, 'Back');
    await expect(admin.getByText('Set up your resort')).toBeHidden();
    return printed;
  });

  await press(admin, 'Front desk');
  await buttonWith(admin, /Okafor/i).click();
  const code = await shown(admin, /^[A-Z2-9]{4}\s?[A-Z2-9]{4}$/).textContent();
  const cook = await newResort.open({ size: 'tablet' });
  await signInStaff(cook, 'made');

  await test.step('an imported guest orders to the spot', async () => {
    const guest = await newResort.open();
    await field(guest, 'Reservation code').fill(code);
    await field(guest, 'Last name').fill('Okafor');
    await press(guest, 'Sign in');
    await guest.getByRole('tab', { name: 'Order' }).click();
    await fillCart(guest, 'Sate ayam', 'Es kelapa');
    await guest.getByRole('radio', { name: 'A spot' }).click();
    await guest.getByLabel('Or enter the code on the tag').fill(tagCode);
    await press(guest, 'Deliver here');
    await placeCart(guest);
    await expect(cook.getByRole('group', { name: '1 · Beach Grill' })).toContainText('Sun bed 1');
  });

  await test.step('the desk exports the charge', async () => {
    await buttonWith(admin, 'Room charges').click();
    await buttonWith(admin, 'Export 1 charge').click();
    const saving = admin.waitForEvent('download');
    await press(admin, 'Export and mark as posted');
    expect(await readFile(await (await saving).path(), 'utf8')).toMatch(
      /"12","Okafor","88120",1,"order","1 × Sate ayam, 1 × Es kelapa",135000/i,
    );
    await expect(admin.getByText('Posted in export 1')).toBeVisible();
  });
});
